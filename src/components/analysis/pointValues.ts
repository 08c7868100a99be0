import { getProfitColor } from '@/constants/theme';
import { formatRate } from '@/domain/numberFormat';
import { type BetTotals, calculateProfit, calculateReturnRate } from '@/domain/totals';
import type { BetScope } from '@/navigation/routes';

/** The exact values of a chart's selected point. */
export interface PointValues {
  title: string;
  details: string;
  /** A further line. A chart gives one for every point or none, so that it does not move. */
  amounts?: string;
  /** Shown beside amounts. */
  hint?: string;
  figure: string;
  figureColor: string;
  betCount: number;
  scope: BetScope;
}

export function getReturnRateValues(
  totals: BetTotals,
): Pick<PointValues, 'figure' | 'figureColor' | 'betCount'> {
  return {
    figure: formatRate(calculateReturnRate(totals)),
    figureColor: getProfitColor(calculateProfit(totals)),
    betCount: totals.betCount,
  };
}
