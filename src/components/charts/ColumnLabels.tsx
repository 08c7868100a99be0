import { getMinLabelSpacing } from '@/domain/charts/axes';
import { estimateLabelWidth, LABEL_HEIGHT } from '@/domain/charts/labelMetrics';
import type { Plot } from '@/domain/charts/plot';

import { ChartLabel } from './ChartLabel';

interface ColumnLabelsProps {
  /** Its xAxis comes from createColumnAxis. */
  plot: Plot;
  labels: readonly string[];
  selectedIndex: number;
  /** The top of the first line of labels. */
  top: number;
}

/** One label below each column. Labels that are wider than a column alternate between two lines. */
export function ColumnLabels({ plot, labels, selectedIndex, top }: ColumnLabelsProps) {
  const columnWidth = plot.scaleX(1) - plot.scaleX(0);
  const lineCount = getMinLabelSpacing(labels) > columnWidth ? 2 : 1;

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
