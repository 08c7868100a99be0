import { VictoryAxis } from 'victory-native';

import { colors } from '@/constants/theme';
import type { Axis } from '@/domain/charts/axes';
import { LABEL_HEIGHT } from '@/domain/charts/labelMetrics';
import { type Plot, TICK_LABEL_GAP } from '@/domain/charts/plot';

import { ChartLabel } from './ChartLabel';
import { getPlotProps, GridLine, HiddenPart } from './victoryParts';

interface PlotAxesProps {
  plot: Plot;
  breakEvenValue: number;
}

function getTickProps({ ticks }: Axis) {
  return {
    tickValues: ticks.map(({ value }) => value),
    tickFormat: ticks.map(({ label }) => label),
  };
}

/** Tick labels and horizontal grid lines. The line at breakEvenValue is dashed. */
export function PlotAxes({ plot, breakEvenValue }: PlotAxesProps) {
  const { xAxis, yAxis } = plot;
  const sharedProps = {
    ...getPlotProps(plot),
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
        offsetX={sharedProps.padding.left}
        gridComponent={<GridLine breakEvenValue={breakEvenValue} />}
        // Victory renders gridComponent only when the grid style has a stroke.
        style={{ grid: { stroke: colors.border }, tickLabels: { padding: TICK_LABEL_GAP } }}
      />
      {xAxis.ticks.length > 0 && (
        <VictoryAxis
          {...sharedProps}
          {...getTickProps(xAxis)}
          orientation="bottom"
          offsetY={sharedProps.padding.bottom}
          gridComponent={<HiddenPart />}
          style={{ tickLabels: { padding: TICK_LABEL_GAP + LABEL_HEIGHT / 2 } }}
        />
      )}
    </>
  );
}
