import { useTranslation } from 'react-i18next';

import { type Insight, InsightCard } from '@/components/analysis/InsightCard';
import type { ProfitReport } from '@/database/analysisReports';
import { getOutcome, MIN_COMPARISON_BET_COUNT } from '@/domain/analysis/ranking';
import { isCalendarPeriod } from '@/domain/period';
import { type BetTotals, calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface PreviousPeriodInsightProps {
  totals: BetTotals;
  previous: NonNullable<ProfitReport['previous']>;
}

/** Compares a month or a year with the same dates of the one before. */
export function PreviousPeriodInsight({ totals, previous }: PreviousPeriodInsightProps) {
  const { t } = useTranslation();
  const { formatYen, formatDateRange } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const { period } = usePeriod();
  const isInProgress = isCalendarPeriod(period) && period.startDate === undefined;
  const previousFigures = formatTotals(previous.totals);
  const differenceYen = calculateProfit(totals) - calculateProfit(previous.totals);
  const placeholders = {
    ...formatTotals(totals),
    amount: formatYen(Math.abs(differenceYen)),
    previousPeriod: isInProgress
      ? t(`analysis.profit.previous.sameDates.${period.kind}`)
      : formatDateRange(previous.dateRange),
    previousBets: previousFigures.bets,
    previousRate: previousFigures.returnRate,
    minBetCount: MIN_COMPARISON_BET_COUNT,
  };
  const insight: Insight =
    Math.min(totals.betCount, previous.totals.betCount) < MIN_COMPARISON_BET_COUNT
      ? {
          title: t('analysis.comparison.tooFewBets.title'),
          message: t('analysis.profit.previous.tooFewBets', placeholders),
        }
      : {
          title: t(`analysis.profit.previous.${getOutcome(differenceYen)}`, placeholders),
          message: t('analysis.profit.previous.rates', placeholders),
        };

  return <InsightCard insights={[insight]} />;
}
