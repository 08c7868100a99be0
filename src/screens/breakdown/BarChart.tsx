import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { AxesLayer } from '@/components/charts/AxesLayer';
import { ChartTouchArea } from '@/components/charts/ChartTouchArea';
import { ColumnLabels } from '@/components/charts/ColumnLabels';
import type { PointSelection } from '@/components/charts/usePointSelection';
import { getPlotProps } from '@/components/charts/victoryParts';
import { colors, getProfitColor } from '@/constants/theme';
import { type BarLayout, createBarLayout } from '@/domain/breakdown/barLayout';
import type { BreakdownGroup } from '@/domain/breakdown/breakdown';
import type { Size } from '@/domain/charts/geometry';
import { findTappedColumn } from '@/domain/charts/plot';
import { createTrianglesPath } from '@/domain/charts/svgPaths';
import { calculateProfit } from '@/domain/totals';
import { useLanguage } from '@/hooks/app/useLanguage';

interface BarChartProps {
  size: Size;
  groups: readonly BreakdownGroup[];
  labels: readonly string[];
  selection: PointSelection<BreakdownGroup>;
}

interface BarDatum {
  x: number;
  y: number;
}

const CORNER_RADIUS = 4;
const UNSELECTED_OPACITY = 0.6;
/** The distance from the top of a capped bar to the centre of its mark. */
const CAP_MARK_OFFSET = 7;

function Bars({ layout, selectedIndex }: { layout: BarLayout; selectedIndex: number }) {
  const { plot, bars, barWidth } = layout;
  const cappedPoints = bars.flatMap(({ isCapped }, index) =>
    isCapped ? { x: plot.scaleX(index), y: plot.box.top - CAP_MARK_OFFSET } : [],
  );

  function getCornerRadius({ datum }: { datum?: BarDatum }): number {
    return Math.min(CORNER_RADIUS, Math.abs(plot.scaleY(datum?.y ?? 0) - plot.scaleY(0)) / 2);
  }

  return (
    <>
      <VictoryBar
        {...getPlotProps(plot)}
        data={bars.map(({ plottedYen }, index) => ({ x: index, y: plottedYen }))}
        barWidth={barWidth}
        cornerRadius={{ top: getCornerRadius, bottom: getCornerRadius }}
        style={{
          data: {
            fill: ({ datum }: { datum?: BarDatum }) => getProfitColor(datum?.y ?? 0),
            fillOpacity: ({ datum }: { datum?: BarDatum }) =>
              datum?.x === selectedIndex ? 1 : UNSELECTED_OPACITY,
          },
        }}
      />
      {cappedPoints.length > 0 && (
        <Path d={createTrianglesPath(cappedPoints)} fill={colors.profit} />
      )}
    </>
  );
}

/** One bar for the profit of each of groups. A tap anywhere in a column selects its group. */
export function BarChart({ size, groups, labels, selection }: BarChartProps) {
  const language = useLanguage();
  const layout = useMemo(
    () => createBarLayout(groups.map(calculateProfit), size, language),
    [groups, size, language],
  );
  const { plot, labelsTop } = layout;
  const selectedIndex = groups.indexOf(selection.item);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<AxesLayer plot={plot} breakEvenValue={0} />}
      onTouch={(target) => selection.selectItem(findTappedColumn(plot, groups, target))}
    >
      <Bars layout={layout} selectedIndex={selectedIndex} />
      <ColumnLabels plot={plot} labels={labels} selectedIndex={selectedIndex} top={labelsTop} />
    </ChartTouchArea>
  );
}
