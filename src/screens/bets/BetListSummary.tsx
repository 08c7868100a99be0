import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import { formatInteger, formatRate } from '@/domain/numberFormat';
import { type BetTotals, calculateHitRate } from '@/domain/totals';

import { TotalsFigures } from './TotalsFigures';

/** The totals of a whole list, beyond its loaded pages too. */
export function BetListSummary({ totals }: { totals: BetTotals }) {
  const { t } = useTranslation();
  const counts = [
    { label: t('common.figures.bets'), value: formatInteger(totals.betCount) },
    { label: t('common.figures.hitRate'), value: formatRate(calculateHitRate(totals)) },
  ];

  return (
    <Card style={styles.card}>
      <TotalsFigures totals={totals} />
      <Divider />
      <View style={styles.counts}>
        {counts.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label} ${value}`} style={styles.count}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="label">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.gap, paddingBottom: 10 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
