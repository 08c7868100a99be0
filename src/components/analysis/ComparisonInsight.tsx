import { useTranslation } from 'react-i18next';

import { type Comparison, MIN_COMPARISON_BET_COUNT } from '@/domain/analysis/ranking';
import type { BetTotals } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';

import { type Insight, InsightCard } from './InsightCard';

interface ComparisonInsightProps<Group> {
  /** The figure by which comparison ranks its groups. */
  measure: 'profit' | 'returnRate';
  comparison: Comparison<Group>;
  /** What is compared, in the plural. */
  subject: string;
  describeDifference: (best: Group, worst: Group) => Insight[];
}

/** States the difference between the best and the worst group, or why there is none to state. */
export function ComparisonInsight<Group extends BetTotals>({
  measure,
  comparison,
  subject,
  describeDifference,
}: ComparisonInsightProps<Group>) {
  const { t } = useTranslation();
  const { formatTotals } = useAnalysisLabels();
  const placeholders = { subject, minBetCount: MIN_COMPARISON_BET_COUNT };

  if (comparison.kind === 'tooFewBets') {
    const title = t('analysis.comparison.tooFewBets.title');
    const message = t('analysis.comparison.tooFewBets.message', placeholders);
    return <InsightCard insights={[{ title, message }]} />;
  }
  if (comparison.kind === 'equal') {
    const title = t(`analysis.comparison.equal.${measure}.title`);
    const message = t(`analysis.comparison.equal.${measure}.message`, {
      ...placeholders,
      ...formatTotals(comparison.group),
    });
    return <InsightCard insights={[{ title, message }]} />;
  }
  return (
    <InsightCard
      insights={describeDifference(comparison.best, comparison.worst)}
      qualifier={
        comparison.hasExcludedOutlier ? t('analysis.comparison.qualifier', placeholders) : undefined
      }
    />
  );
}
