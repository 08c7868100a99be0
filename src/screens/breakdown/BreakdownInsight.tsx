import { useTranslation } from 'react-i18next';

import { ComparisonInsight } from '@/components/analysis/ComparisonInsight';
import { type Insight, InsightCard } from '@/components/analysis/InsightCard';
import type { Comparison } from '@/domain/analysis/ranking';
import type { BreakdownGroup } from '@/domain/breakdown/breakdown';
import {
  assessGroupImpact,
  type GroupImpact,
  selectInsightGroup,
} from '@/domain/breakdown/groupImpact';
import type { BreakdownReport } from '@/domain/breakdown/raceStake';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { useGroupLabels } from './useGroupLabels';

/** Below this ratio, the sentence gives both stakes and no multiple. */
const MIN_STATED_STAKE_RATIO = 1.2;

interface BreakdownInsightProps {
  breakdown: BreakdownReport;
  comparison: Comparison<BreakdownGroup>;
}

/** Names the group that cost most, or earned most when none lost, and what it changed. */
export function BreakdownInsight({ breakdown, comparison }: BreakdownInsightProps) {
  const { dimension, groups } = breakdown;
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const { getTitle, getPhrase } = useGroupLabels(dimension);
  const subject = t(`breakdown.dimensions.${dimension}.subject`);
  const [firstGroup] = groups;

  function describeStakes({ raceStake, otherRaceStake }: GroupImpact): string | null {
    if (!raceStake || !otherRaceStake) {
      return null;
    }
    const ratio = raceStake.stakePerRaceYen / otherRaceStake.stakePerRaceYen;
    const sentence = ratio >= MIN_STATED_STAKE_RATIO ? 'stakeRatio' : 'stakes';
    return t(`breakdown.insight.${sentence}`, {
      stakePerRace: formatYen(raceStake.stakePerRaceYen),
      otherStakePerRace: formatYen(otherRaceStake.stakePerRaceYen),
      ratio: ratio.toFixed(1),
      others: t(`breakdown.dimensions.${dimension}.others`),
    });
  }

  function describeDifference(best: BreakdownGroup, worst: BreakdownGroup): Insight[] {
    const group = selectInsightGroup(best, worst);
    const impact = assessGroupImpact(breakdown, group);
    const outcome = calculateProfit(group) < 0 ? 'loss' : 'gain';
    const titles = impact.isTied ? 'tiedTitles' : 'titles';
    const rateSentence = t('breakdown.insight.withoutGroup', {
      bets: formatTotals(group).bets,
      remainingRate: formatTotals(impact.remainingTotals).returnRate,
      overallRate: formatTotals(impact.overallTotals).returnRate,
    });
    return [
      {
        title: t(`breakdown.insight.${titles}.${outcome}`, { phrase: getPhrase(group.value) }),
        message: [describeStakes(impact), rateSentence]
          .filter(Boolean)
          .join(t('breakdown.insight.sentenceSeparator')),
      },
    ];
  }

  if (firstGroup && groups.length === 1) {
    const title = t('breakdown.insight.oneGroup.title', { title: getTitle(firstGroup.value) });
    const message = t('breakdown.insight.oneGroup.message', formatTotals(firstGroup));
    return <InsightCard insights={[{ title, message }]} />;
  }
  return (
    <ComparisonInsight
      measure="profit"
      comparison={comparison}
      subject={subject}
      describeDifference={describeDifference}
    />
  );
}
