import IconChartDots from '@tabler/icons-react-native/IconChartDots';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonInsight } from '@/components/analysis/ComparisonInsight';
import type { Insight } from '@/components/analysis/InsightCard';
import { ReportView } from '@/components/analysis/ReportView';
import { TotalsTable } from '@/components/analysis/TotalsTable';
import type { StakeBand } from '@/domain/analysis/stakeBands';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import {
  type EfficiencyViewReport,
  useEfficiencyReport,
} from '@/hooks/analysis/useAnalysisReports';

import { ScatterCard } from './ScatterCard';

const EfficiencyContent = memo(function EfficiencyContent({
  report,
}: {
  report: EfficiencyViewReport;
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
        measure="returnRate"
        comparison={report.comparison}
        subject={t('analysis.efficiency.insight.subject')}
        describeDifference={describeDifference}
      />
      <TotalsTable
        title={t('analysis.efficiency.table')}
        groups={report.stakeBands}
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
