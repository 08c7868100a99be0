import { estimateLabelWidth, LABEL_HEIGHT } from '@/domain/charts/labelMetrics';
import { getColumnWidth, type Plot } from '@/domain/charts/plot';

import { ChartLabel } from './ChartLabel';

interface ColumnLabelsProps {
  /** Its xAxis comes from createColumnAxis. */
  plot: Plot;
  labels: readonly string[];
  selectedIndex: number;
  /** The top of the first line of labels. */
  top: number;
}

/** One label below each column. If two neighbours would touch, they all alternate between two lines. */
export function ColumnLabels({ plot, labels, selectedIndex, top }: ColumnLabelsProps) {
  const columnWidth = getColumnWidth(plot);
  const widths = labels.map(estimateLabelWidth);
  const hasOverlap = widths.some(
    (width, index) => index > 0 && (width + (widths[index - 1] ?? 0)) / 2 > columnWidth,
  );
  const lineCount = hasOverlap ? 2 : 1;

  return labels.map((label, index) => (
    <ChartLabel
      key={label}
      x={Math.min(plot.scaleX(index), plot.size.width - estimateLabelWidth(label) / 2)}
      y={top + ((index % lineCount) + 0.5) * LABEL_HEIGHT}
      text={label}
      isEmphasized={index === selectedIndex}
    />
  ));
}
