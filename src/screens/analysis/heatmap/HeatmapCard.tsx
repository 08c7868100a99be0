import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartHeader } from '@/components/analysis/ChartHeader';
import { getReturnRateValues } from '@/components/analysis/pointValues';
import { HeatmapGrid } from '@/components/charts/HeatmapGrid';
import { HeatmapLegend } from '@/components/charts/HeatmapLegend';
import type { HeatmapMetric } from '@/components/charts/heatmapMetrics';
import { usePointSelection } from '@/components/charts/usePointSelection';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, spacing } from '@/constants/theme';
import type { HeatmapReport } from '@/database/analysisReports';
import { findDefaultCell, getCellKey, type HeatmapCell } from '@/domain/analysis/heatmap';
import { findPage } from '@/domain/analysis/pages';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { CoursePager } from '@/screens/analysis/CoursePager';

interface HeatmapCardProps {
  report: HeatmapReport;
  defaultCell: HeatmapCell;
}

const METRICS: HeatmapMetric[] = ['returnRate', 'hitRate'];

/** With more rows, a tapped cell and the header that shows its values do not fit on one screen. */
const MAX_PAGE_ROW_COUNT = 6;

/** Shows the page that holds the selected cell, so that the header always names a visible one. */
export function HeatmapCard({ report: { cells, rows }, defaultCell }: HeatmapCardProps) {
  const { t } = useTranslation();
  const { getCellLabel, formatTotals } = useAnalysisLabels();
  const [metric, setMetric] = useState<HeatmapMetric>('returnRate');
  const selection = usePointSelection(cells, getCellKey, defaultCell);
  const { courseId, distanceCategory } = selection.item;
  const rowIndex = rows.findIndex((row) => row.courseId === courseId);
  const page = findPage(rows, rowIndex, MAX_PAGE_ROW_COUNT);
  const title = getCellLabel(selection.item);
  const figures = formatTotals(selection.item);

  return (
    <Card style={styles.card}>
      <ChartHeader
        values={{
          title,
          details: t(`analysis.heatmap.details.${metric}`, figures),
          scope: { label: title, filter: { courseId, distanceCategory } },
          ...getReturnRateValues(selection.item),
          ...(metric === 'hitRate' && { figure: figures.hitRate, figureColor: colors.text }),
        }}
      />
      <SegmentedControl
        label={t('analysis.heatmap.metric')}
        values={METRICS}
        selectedValue={metric}
        getLabel={(value) => t(`common.figures.${value}`)}
        onSelect={setMetric}
      />
      <HeatmapGrid
        page={page}
        metric={metric}
        summary={t('analysis.heatmap.summary', { count: rows.length })}
        selection={selection}
      />
      <CoursePager
        page={page}
        courseCount={rows.length}
        onSelectPage={(pageRows) => selection.selectItem(findDefaultCell(pageRows))}
      />
      <HeatmapLegend metric={metric} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
