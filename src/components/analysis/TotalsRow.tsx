import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { joinDetails } from '@/components/ui/joinDetails';
import { Touchable } from '@/components/ui/Touchable';
import { getProfitColor, spacing } from '@/constants/theme';
import type { BetFilter } from '@/domain/bet';
import { type BetTotals, calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useShowBets } from '@/hooks/analysis/useShowBets';

export interface RowDescription {
  title: string;
  /** Selects the bets of the row within the shared period and filter. */
  filter: BetFilter;
  /** The title of the row's list of bets. Defaults to title. */
  filterLabel?: string;
  /** A rate to compare with, shown beside title. */
  reference?: string;
}

/** A group's profit, above its bet count, stake, hit rate and return rate. */
export function TotalsRow({
  totals,
  title,
  filter,
  filterLabel = title,
  reference,
}: RowDescription & { totals: BetTotals }) {
  const { t } = useTranslation();
  const figures = useAnalysisLabels().formatTotals(totals);
  const showBets = useShowBets();
  const label = t('analysis.table.rowLabel', { title, ...figures });

  return (
    <Touchable
      label={reference === undefined ? label : `${label}, ${reference}`}
      onPress={() => showBets({ label: filterLabel, filter })}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          {reference !== undefined && <AppText variant="caption">{reference}</AppText>}
        </View>
        <AppText variant="smallFigure" color={getProfitColor(calculateProfit(totals))}>
          {figures.profit}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" style={styles.details}>
          {joinDetails([figures.bets, figures.stake, t('analysis.table.hitRate', figures)])}
        </AppText>
        <AppText variant="caption">{figures.returnRate}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  details: { flex: 1 },
});
