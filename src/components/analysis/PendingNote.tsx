import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import type { BetTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** States the count and stake of the pending bets in a report. */
export function PendingNote({ totals }: { totals: BetTotals }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();

  if (totals.betCount === 0) {
    return null;
  }
  return (
    <View style={styles.note}>
      <IconHourglass size={14} color={colors.warning} />
      <AppText variant="caption" style={styles.text}>
        {t('analysis.pending', { count: totals.betCount, stake: formatYen(totals.stakeYen) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
