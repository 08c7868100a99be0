import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeatmapReport } from '@/database/analysisReports';
import type { HeatmapCell } from '@/domain/analysis/heatmap';
import { sortByReturnRate } from '@/domain/analysis/ranking';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useHeatmapReport } from '@/hooks/analysis/useAnalysisReports';
import { ComparisonInsight } from '@/screens/analysis/ComparisonInsight';
import type { Insight } from '@/screens/analysis/InsightCard';
import { ReportView } from '@/screens/analysis/ReportView';
import { TotalsTable } from '@/screens/analysis/TotalsTable';

import { HeatmapCard } from './HeatmapCard';
import { MissingDistanceNotice } from './MissingDistanceNotice';

const HeatmapContent = memo(function HeatmapContent({ report }: { report: HeatmapReport }) {
  const { t } = useTranslation();
  const { getCellLabel, formatTotals } = useAnalysisLabels();
  const { defaultCell, withoutDistance } = report;

  function describeCell(rank: 'best' | 'worst', cell: HeatmapCell): Insight {
    return {
      title: t(`analysis.heatmap.insight.${rank}`, { cell: getCellLabel(cell) }),
      message: t('analysis.heatmap.insight.result', formatTotals(cell)),
    };
  }

  return (
    <>
      {defaultCell && <HeatmapCard report={report} defaultCell={defaultCell} />}
      {withoutDistance.raceCount > 0 && (
        <MissingDistanceNotice
          raceCount={withoutDistance.raceCount}
          betCount={withoutDistance.betCount}
          isHeatmapEmpty={!defaultCell}
        />
      )}
      {defaultCell && (
        <ComparisonInsight
          comparison={report.comparison}
          subject={t('analysis.heatmap.insight.subject')}
          describeDifference={(best, worst) => [
            describeCell('best', best),
            describeCell('worst', worst),
          ]}
        />
      )}
      <TotalsTable
        title={t('analysis.heatmap.distanceTable')}
        groups={sortByReturnRate(report.distances)}
        describeGroup={({ distanceCategory }) => ({
          title: t(`common.distanceCategories.${distanceCategory}`),
          filter: { distanceCategory },
        })}
      />
      <TotalsTable
        title={t('analysis.heatmap.surfaceTable')}
        groups={sortByReturnRate(report.surfaces)}
        describeGroup={({ surface }) => ({
          title: t(`common.surfaces.${surface}`),
          filter: { surface },
        })}
      />
    </>
  );
});

export function HeatmapView({ isVisible }: { isVisible: boolean }) {
  return (
    <ReportView
      query={useHeatmapReport(isVisible)}
      emptyIcon={IconLayoutGrid}
      content={HeatmapContent}
    />
  );
}
