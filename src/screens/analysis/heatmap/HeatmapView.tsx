import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonInsight } from '@/components/analysis/ComparisonInsight';
import type { Insight } from '@/components/analysis/InsightCard';
import { ReportView } from '@/components/analysis/ReportView';
import { TotalsTable } from '@/components/analysis/TotalsTable';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeatmapReport } from '@/database/analysisReports';
import type { HeatmapCell } from '@/domain/analysis/heatmap';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useHeatmapReport } from '@/hooks/analysis/useAnalysisReports';

import { ExclusionsCard } from './ExclusionsCard';
import { HeatmapCard } from './HeatmapCard';

const HeatmapContent = memo(function HeatmapContent({ report }: { report: HeatmapReport }) {
  const { t } = useTranslation();
  const { getCellLabel, formatTotals } = useAnalysisLabels();
  const { defaultCell } = report;

  function describeCell(rank: 'best' | 'worst', cell: HeatmapCell): Insight {
    return {
      title: t(`analysis.heatmap.insight.${rank}`, { cell: getCellLabel(cell) }),
      message: t('analysis.heatmap.insight.result', formatTotals(cell)),
    };
  }

  return (
    <>
      {defaultCell ? (
        <HeatmapCard report={report} defaultCell={defaultCell} />
      ) : (
        <EmptyState
          icon={IconLayoutGrid}
          title={t('analysis.empty.title')}
          message={t('analysis.heatmap.noCells')}
        />
      )}
      <ExclusionsCard exclusions={report.exclusions} />
      {defaultCell && (
        <ComparisonInsight
          measure="returnRate"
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
        groups={report.distances}
        describeGroup={({ distanceCategory }) => ({
          title: t(`common.distanceCategories.${distanceCategory}`),
          filter: { distanceCategory },
        })}
      />
      <TotalsTable
        title={t('analysis.heatmap.surfaceTable')}
        groups={report.surfaces}
        describeGroup={({ surface }) => ({
          title: surface ? t(`common.surfaces.${surface}`) : t('analysis.heatmap.noSurface'),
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
