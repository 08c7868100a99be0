import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeatmapGrid } from '@/components/charts/HeatmapGrid';
import { HeatmapLegend } from '@/components/charts/HeatmapLegend';
import type { HeatmapMetric } from '@/components/charts/heatmapMetrics';
import { useSelection } from '@/components/charts/useSelection';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import type { HeatmapReport } from '@/database/analysisReports';
import {
  findDefaultCell,
  getCellKey,
  getHeatmapPage,
  type HeatmapCell,
} from '@/domain/analysis/heatmap';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { ChartHeader } from '@/screens/analysis/ChartHeader';
import { getReturnRateValues } from '@/screens/analysis/pointValues';

import { CoursePager } from './CoursePager';
import { MetricToggle } from './MetricToggle';

interface HeatmapCardProps {
  report: HeatmapReport;
  defaultCell: HeatmapCell;
}

export function HeatmapCard({ report: { cells, rows }, defaultCell }: HeatmapCardProps) {
  const { t } = useTranslation();
  const { getCellLabel, formatTotals } = useAnalysisLabels();
  const [metric, setMetric] = useState<HeatmapMetric>('returnRate');
  const [pageIndex, setPageIndex] = useState(0);
  const selection = useSelection(cells, getCellKey, defaultCell);
  const page = getHeatmapPage(rows.length, pageIndex);
  const pageRows = rows.slice(page.startRowIndex, page.endRowIndex);
  const { courseId, distanceCategory } = selection.item;
  const title = getCellLabel(selection.item);
  const figures = formatTotals(selection.item);

  function selectPage(nextPageIndex: number) {
    const { startRowIndex } = getHeatmapPage(rows.length, nextPageIndex);
    setPageIndex(nextPageIndex);
    selection.selectItem(findDefaultCell(rows.slice(startRowIndex)));
  }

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
      <MetricToggle selectedMetric={metric} onSelect={setMetric} />
      <HeatmapGrid
        rows={pageRows}
        metric={metric}
        summary={t('analysis.heatmap.summary', { count: rows.length })}
        selection={selection}
      />
      <HeatmapLegend metric={metric} />
      {rows.length > pageRows.length && (
        <CoursePager page={page} courseCount={rows.length} onSelectPage={selectPage} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
