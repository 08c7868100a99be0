import { useTranslation } from 'react-i18next';

import { type Comparison, MIN_COMPARISON_BET_COUNT } from '@/domain/analysis/ranking';

import { type Insight, InsightCard } from './InsightCard';

interface ComparisonInsightProps<Group> {
  comparison: Comparison<Group>;
  /** What is compared, in the plural. */
  subject: string;
  describeDifference: (best: Group, worst: Group) => Insight[];
}

/** States the difference between the best and the worst group, or why there is none to state. */
export function ComparisonInsight<Group>({
  comparison,
  subject,
  describeDifference,
}: ComparisonInsightProps<Group>) {
  const { t } = useTranslation();
  const placeholders = { subject, minBetCount: MIN_COMPARISON_BET_COUNT };

  if (comparison.kind !== 'different') {
    const title = t(`analysis.comparison.${comparison.kind}.title`);
    const message = t(`analysis.comparison.${comparison.kind}.message`, placeholders);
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
