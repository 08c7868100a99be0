import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { BetType } from '@/domain/bet';
import type { Selection } from '@/domain/selection/selection';
import { listSelectionRuns, type SelectionRun } from '@/domain/selection/selectionLayout';
import { useSelectionText } from '@/hooks/ui/useSelectionText';

/** With more numbers, chips would fill several lines, so the selection is shown as text. */
const MAX_CHIP_COUNT = 12;

interface SelectionLineProps {
  selection: Selection;
  betType: BetType;
}

/** Returns the numbers of runs, with their separators between them. */
function listTokens(runs: SelectionRun[]): (number | string)[] {
  return runs.flatMap(({ groups, separator }, runIndex) => [
    ...(runIndex > 0 ? ['/'] : []),
    ...groups.flatMap((group, groupIndex) => (groupIndex > 0 ? [separator, ...group] : group)),
  ]);
}

/** A ticket's method and horses, as number chips. */
export function SelectionLine({ selection, betType }: SelectionLineProps) {
  const { t } = useTranslation();
  const getSelectionText = useSelectionText();
  const text = getSelectionText(selection, betType);
  const runs = selection.method === 'text' ? [] : listSelectionRuns(selection, betType);
  const numberCount = runs.flatMap((run) => run.groups.flat()).length;

  if (selection.method === 'text' || numberCount > MAX_CHIP_COUNT) {
    return (
      <AppText variant="caption" numberOfLines={2}>
        {text}
      </AppText>
    );
  }

  return (
    <View accessible aria-label={text} style={styles.line}>
      {selection.method !== 'single' && (
        <AppText variant="caption">{t(`common.methods.${selection.method}`)}</AppText>
      )}
      {/* The numbers wrap to the next line together. */}
      <View style={styles.line}>
        {listTokens(runs).map((token, index) =>
          typeof token === 'number' ? (
            <AppText key={index} variant="caption" color={colors.text} style={styles.chip}>
              {token}
            </AppText>
          ) : (
            <AppText key={index} variant="caption">
              {token}
            </AppText>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
  chip: {
    minWidth: 19,
    paddingHorizontal: 2,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.secondaryButton,
    fontWeight: '700',
    textAlign: 'center',
  },
});
