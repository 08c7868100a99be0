import { useTranslation } from 'react-i18next';

import type { HeatmapCell } from '@/domain/analysis/heatmap';
import type { StakeRange } from '@/domain/analysis/stakeBands';
import { getRacecourse } from '@/domain/masterData';
import { formatProfit, formatRate } from '@/domain/numberFormat';
import {
  type BetTotals,
  calculateHitRate,
  calculateProfit,
  calculateReturnRate,
} from '@/domain/totals';
import { STAKE_LIMITS } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Returns the functions that name a group of bets and format its totals in the UI language. */
export function useAnalysisLabels() {
  const { t } = useTranslation();
  const { language, formatYen } = useFormatters();

  function getCourseLabel(courseId: string): string {
    return getRacecourse(courseId).name[language];
  }

  function getCellLabel({ courseId, distanceCategory }: HeatmapCell): string {
    return t('analysis.heatmap.cell', {
      course: getCourseLabel(courseId),
      distance: t(`common.distanceCategories.${distanceCategory}`),
    });
  }

  function getStakeRangeLabel({ minYen, maxYen }: StakeRange): string {
    if (maxYen === undefined) {
      return t('analysis.efficiency.rangeFrom', { min: formatYen(minYen) });
    }
    return minYen === 0
      ? t('analysis.efficiency.rangeBelow', { limit: formatYen(maxYen + STAKE_LIMITS.step) })
      : t('analysis.efficiency.range', { min: formatYen(minYen), max: formatYen(maxYen) });
  }

  /** The keys of the result are the placeholders of the analysis translations. */
  function formatTotals(totals: BetTotals) {
    return {
      bets: t('common.betCount', { count: totals.betCount }),
      stake: formatYen(totals.stakeYen),
      payout: formatYen(totals.payoutYen),
      profit: formatProfit(calculateProfit(totals)),
      hitRate: formatRate(calculateHitRate(totals)),
      returnRate: formatRate(calculateReturnRate(totals)),
    };
  }

  return { getCourseLabel, getCellLabel, getStakeRangeLabel, formatTotals };
}
