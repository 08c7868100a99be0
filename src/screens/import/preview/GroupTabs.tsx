import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/numberFormat';

import type { RowGroup, RowGroups } from './rowGroups';

const REQUIRED_GROUPS: RowGroup[] = ['valid', 'duplicate', 'invalid'];
const OPTIONAL_GROUPS: RowGroup[] = ['updated', 'refunded'];
/** In a narrower window, "Duplicates" needs more than a third of the row. */
const MIN_WIDTH_FOR_EQUAL_TABS = 375;

const GROUP_COLORS: Record<RowGroup, string> = {
  valid: colors.profit,
  duplicate: colors.warning,
  invalid: colors.loss,
  updated: colors.info,
  refunded: colors.text,
};

interface GroupTabsProps {
  groups: RowGroups;
  selectedGroup: RowGroup;
  onSelect: (group: RowGroup) => void;
}

/** The row count of each group. An optional group gets a compact tab, and only when it has rows. */
export function GroupTabs({ groups, selectedGroup, onSelect }: GroupTabsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_EQUAL_TABS;
  const optionalGroups = OPTIONAL_GROUPS.filter((group) => groups[group].length > 0);

  function selectGroup(group: RowGroup) {
    playSelectionHaptic();
    onSelect(group);
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {[...REQUIRED_GROUPS, ...optionalGroups].map((group) => {
        const label = t(`csv.groups.${group}.label`);
        const rowCount = groups[group].length;
        const isCompact = optionalGroups.includes(group);
        return (
          <Touchable
            key={group}
            role="tab"
            aria-selected={group === selectedGroup}
            label={`${label} ${formatInteger(rowCount)}`}
            onPress={() => selectGroup(group)}
            isDisabled={rowCount === 0}
            style={[styles.tab, isNarrow && styles.narrowTab, isCompact && styles.compactTab]}
          >
            <Card
              style={[
                styles.card,
                isCompact && styles.compactCard,
                group === selectedGroup && styles.selectedCard,
              ]}
            >
              <AppText
                variant={isCompact || isNarrow ? 'figure' : 'largeFigure'}
                color={rowCount > 0 ? GROUP_COLORS[group] : colors.secondaryText}
              >
                {formatInteger(rowCount)}
              </AppText>
              <AppText variant="control">{label}</AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A tab widens or wraps for a long count. A disabled tab is not dimmed: its 0 is information.
  tab: { flexGrow: 1, minWidth: '31.5%', opacity: 1 },
  narrowTab: { minWidth: '25%' },
  compactTab: { minWidth: '45%' },
  card: { padding: spacing.gap },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  selectedCard: { borderColor: colors.selected },
});
