import IconChartDots from '@tabler/icons-react-native/IconChartDots';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EfficiencyReport } from '@/database/analysisReports';
import { sortByReturnRate } from '@/domain/analysis/ranking';
import type { StakeBand } from '@/domain/analysis/stakeBands';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useEfficiencyReport } from '@/hooks/analysis/useAnalysisReports';
import { ComparisonInsight } from '@/screens/analysis/ComparisonInsight';
import type { Insight } from '@/screens/analysis/InsightCard';
import { ReportView } from '@/screens/analysis/ReportView';
import { TotalsTable } from '@/screens/analysis/TotalsTable';

import { ScatterCard } from './ScatterCard';

const EfficiencyContent = memo(function EfficiencyContent({
  report,
}: {
  report: EfficiencyReport;
}) {
  const { t } = useTranslation();
  const { getStakeRangeLabel, formatTotals } = useAnalysisLabels();

  function describeDifference(best: StakeBand, worst: StakeBand): Insight[] {
    const bestSide = best.stakeRange.minYen < worst.stakeRange.minYen ? 'smaller' : 'larger';
    const lines = [best, worst].map((side) =>
      t('analysis.efficiency.insight.side', {
        range: getStakeRangeLabel(side.stakeRange),
        ...formatTotals(side),
      }),
    );
    return [{ title: t(`analysis.efficiency.insight.${bestSide}`), message: lines.join('\n') }];
  }

  return (
    <>
      <ScatterCard report={report} />
      <ComparisonInsight
        comparison={report.comparison}
        subject={t('analysis.efficiency.insight.subject')}
        describeDifference={describeDifference}
      />
      <TotalsTable
        title={t('analysis.efficiency.table')}
        groups={sortByReturnRate(report.stakeBands)}
        describeGroup={({ stakeRange }) => ({
          title: getStakeRangeLabel(stakeRange),
          filter: { raceStakeRange: stakeRange },
          filterLabel: t('analysis.efficiency.scope', { range: getStakeRangeLabel(stakeRange) }),
        })}
      />
    </>
  );
});

export function EfficiencyView({ isVisible }: { isVisible: boolean }) {
  return (
    <ReportView
      query={useEfficiencyReport(isVisible)}
      emptyIcon={IconChartDots}
      content={EfficiencyContent}
    />
  );
}
