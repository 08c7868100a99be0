import { VictoryAxis } from 'victory-native';

import { colors } from '@/constants/theme';
import type { Axis } from '@/domain/charts/axes';
import type { Box } from '@/domain/charts/geometry';
import { LABEL_HEIGHT } from '@/domain/charts/labelMetrics';
import { type Plot, TICK_LABEL_GAP } from '@/domain/charts/plot';

import { ChartLabel } from './ChartLabel';
import { GridLine, HiddenPart } from './victoryParts';

interface PlotAxesProps {
  plot: Plot;
  breakEvenValue: number;
  /** The labels inside the plot, which no grid line may cross. */
  labelBoxes?: readonly Box[];
}

function getTickProps({ ticks }: Axis) {
  return {
    tickValues: ticks.map(({ value }) => value),
    tickFormat: ticks.map(({ label }) => label),
  };
}

/** Tick labels and horizontal grid lines. The line at breakEvenValue is dashed. */
export function PlotAxes({ plot, breakEvenValue, labelBoxes = [] }: PlotAxesProps) {
  const { size, box, xAxis, yAxis } = plot;
  const padding = { ...box, right: size.width - box.right, bottom: size.height - box.bottom };
  const sharedProps = {
    ...size,
    padding,
    domain: { x: xAxis.domain, y: yAxis.domain },
    standalone: false,
    axisComponent: <HiddenPart />,
    tickComponent: <HiddenPart />,
    tickLabelComponent: <ChartLabel />,
  };

  return (
    <>
      <VictoryAxis
        {...sharedProps}
        {...getTickProps(yAxis)}
        dependentAxis
        orientation="left"
        offsetX={padding.left}
        gridComponent={<GridLine breakEvenValue={breakEvenValue} labelBoxes={labelBoxes} />}
        // Victory renders gridComponent only when the grid style has a stroke.
        style={{ grid: { stroke: colors.border }, tickLabels: { padding: TICK_LABEL_GAP } }}
      />
      {xAxis.ticks.length > 0 && (
        <VictoryAxis
          {...sharedProps}
          {...getTickProps(xAxis)}
          orientation="bottom"
          offsetY={padding.bottom}
          gridComponent={<HiddenPart />}
          style={{ tickLabels: { padding: TICK_LABEL_GAP + LABEL_HEIGHT / 2 } }}
        />
      )}
    </>
  );
}
