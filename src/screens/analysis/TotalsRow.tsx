import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getProfitColor, radii, spacing } from '@/constants/theme';
import { getGroupReturnRate } from '@/domain/analysis/ranking';
import type { BetFilter } from '@/domain/bet';
import { BREAK_EVEN_RATE } from '@/domain/charts/rateAxis';
import { type BetTotals, calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { useShowBets } from './useShowBets';

export interface RowDescription {
  title: string;
  /** Selects the bets of the row within the period. */
  filter: BetFilter;
  /** Names the filter in the Bets list. Defaults to title. */
  filterLabel?: string;
  /** A rate to compare with, shown below the return rate. */
  reference?: string;
}

const BAR_WIDTHS = { narrow: 40, regular: 64 };
/** Puts break-even in the middle of the bar. */
const MAX_BAR_RATE = 2 * BREAK_EVEN_RATE;
/** A longer rate takes the width of the bar, so that the title stays readable. */
const MAX_RATE_LENGTH_WITH_BAR = '99,999.9%'.length;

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
  const barWidth = BAR_WIDTHS[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const color = getProfitColor(calculateProfit(totals));
  const fillWidth = Math.min(getGroupReturnRate(totals) / MAX_BAR_RATE, 1) * barWidth;
  const hasBar = figures.returnRate.length <= MAX_RATE_LENGTH_WITH_BAR;
  const label = t('analysis.table.rowLabel', { title, ...figures });

  return (
    <Touchable
      label={reference === undefined ? label : `${label}, ${reference}`}
      onPress={() => showBets({ label: filterLabel, filter })}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={hasBar ? 2 : 1} style={styles.text}>
          {title}
        </AppText>
        {hasBar && (
          <View style={[styles.bar, { width: barWidth }]}>
            <View style={[styles.fill, { width: fillWidth, backgroundColor: color }]} />
            <View style={styles.breakEvenMark} />
          </View>
        )}
        <AppText variant="label" color={color} align="right" style={styles.rate}>
          {figures.returnRate}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" style={styles.text}>
          {t('analysis.table.details', figures)}
        </AppText>
        {reference !== undefined && <AppText variant="caption">{reference}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  bar: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.secondaryButton,
  },
  fill: { height: 6, borderRadius: radii.pill },
  breakEvenMark: {
    position: 'absolute',
    alignSelf: 'center',
    width: 1,
    height: 12,
    backgroundColor: colors.text,
  },
  rate: { flexShrink: 0, minWidth: 60, paddingLeft: spacing.xs },
});
