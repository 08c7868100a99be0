import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, getProfitColor, radii, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { type BetTotals, calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface DayHeaderProps {
  date: IsoDate;
  /** Undefined while the totals load, and for a day with no bets. */
  totals: BetTotals | undefined;
}

export function DayHeader({ date, totals }: DayHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const profitYen = totals && calculateProfit(totals);

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" style={styles.date}>
        {formatDate(date, 'full')}
      </AppText>
      {profitYen !== undefined && (
        <View
          accessible
          aria-label={t('bets.dayTotal', { profit: formatProfit(profitYen) })}
          style={styles.profit}
        >
          <AppText variant="label" color={getProfitColor(profitYen)}>
            {formatProfit(profitYen)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.gap, paddingBottom: 6 },
  date: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: 2 },
  // The backing keeps the contrast of the coloured figure at 4.5:1 over the rust corner.
  profit: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
