import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectionLine } from '@/components/SelectionLine';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { InlineLabel } from '@/components/ui/InlineLabel';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { BetType } from '@/domain/bet';
import type { BetFormInput } from '@/domain/betForm/betFormInput';
import { countCombinations } from '@/domain/selection/expandSelection';
import type { HorseSelection } from '@/domain/selection/selection';
import { calculateUnitStake } from '@/domain/selection/unitStake';
import { parseYen } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useSelectionText } from '@/hooks/ui/useSelectionText';

import { ClearButton } from './ClearButton';

interface HorsesRowProps {
  label: string;
  selection: HorseSelection | null;
  betType: BetType;
  isInvalid: boolean;
  onPress: () => void;
  onClear: () => void;
}

/** Returns `6 × ¥200`, or `6 combinations` when count does not divide the stake into multiples of ¥100. */
function useCountText(count: number): string {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const stakeText = useWatch<BetFormInput, 'stakeText'>({ name: 'stakeText' });
  if (count === 0) {
    return t('betForm.horses.incomplete');
  }
  const unitStakeYen = calculateUnitStake(parseYen(stakeText) ?? 0, count);
  return unitStakeYen === null
    ? t('horses.combinationCount', { count })
    : t('betForm.horses.countAndStake', { count, stake: formatYen(unitStakeYen) });
}

export function HorsesRow({
  label,
  selection,
  betType,
  isInvalid,
  onPress,
  onClear,
}: HorsesRowProps) {
  const { t } = useTranslation();
  const getSelectionText = useSelectionText();
  const count = useMemo(
    () => (selection ? countCombinations(selection, betType) : 0),
    [selection, betType],
  );
  const countText = useCountText(count);

  if (selection === null) {
    const placeholder = t('betForm.horses.placeholder');
    return (
      <Touchable label={`${label}: ${placeholder}`} onPress={onPress}>
        <FieldFrame isCompact>
          <InlineLabel label={label} />
          <AppText color={colors.placeholderText} style={styles.placeholder}>
            {placeholder}
          </AppText>
          <IconChevronRight size={18} color={colors.secondaryText} />
        </FieldFrame>
      </Touchable>
    );
  }

  return (
    <FieldFrame isCompact isInvalid={isInvalid}>
      <Touchable
        label={`${label}: ${getSelectionText(selection, betType)}, ${countText}`}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.selection}>
          <SelectionLine selection={selection} betType={betType} />
        </View>
        <AppText variant="caption" color={count === 0 ? colors.warning : colors.secondaryText}>
          {countText}
        </AppText>
      </Touchable>
      <ClearButton label={t('betForm.horses.clear')} onPress={onClear} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  selection: { maxWidth: '100%' },
});
