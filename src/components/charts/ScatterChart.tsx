import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, colors, getProfitColor } from '@/constants/theme';
import type { RaceTotals } from '@/database/totalsQueries';
import type { Size } from '@/domain/charts/geometry';
import { BREAK_EVEN_RATE, isAboveRateAxis } from '@/domain/charts/rateAxis';
import {
  createScatterLayout,
  findTappedPoint,
  type ScatterLayout,
} from '@/domain/charts/scatterLayout';
import { createTrianglesPath } from '@/domain/charts/svgPaths';
import { groupBy } from '@/domain/groupBy';
import { calculateProfit } from '@/domain/totals';
import { useLanguage } from '@/hooks/app/useLanguage';

import { ChartTouchArea } from './ChartTouchArea';
import { Dots } from './Dots';
import { PlotAxes } from './PlotAxes';
import { PointMarker } from './PointMarker';
import type { Selection } from './useSelection';

interface ScatterChartProps {
  size: Size;
  races: readonly RaceTotals[];
  selection: Selection<RaceTotals>;
}

const DOT_OPACITY = 0.7;

function getDotDiameter(pointCount: number): number {
  if (pointCount <= 200) {
    return 8;
  }
  return pointCount <= 1000 ? 5 : 3;
}

const ScatterLayer = memo(function ScatterLayer({ plot, points }: ScatterLayout<RaceTotals>) {
  const cappedPoints = points.filter(({ race }) => isAboveRateAxis(race));
  const pointsByColor = groupBy(
    points.filter(({ race }) => !isAboveRateAxis(race)),
    ({ race }) => getProfitColor(calculateProfit(race)),
  );

  return (
    <Svg {...plot.size}>
      <PlotAxes plot={plot} breakEvenValue={BREAK_EVEN_RATE} />
      {[...pointsByColor].map(([color, colorPoints]) => (
        <Dots
          key={color}
          points={colorPoints}
          color={applyOpacity(color, DOT_OPACITY)}
          diameter={getDotDiameter(points.length)}
        />
      ))}
      {cappedPoints.length > 0 && (
        <Path d={createTrianglesPath(cappedPoints)} fill={colors.profit} />
      )}
    </Svg>
  );
});

export function ScatterChart({ size, races, selection }: ScatterChartProps) {
  const language = useLanguage();
  const { plot, points } = useMemo(
    () => createScatterLayout(races, size, language),
    [races, size, language],
  );
  const selectedPoint = points.find(({ race }) => race.raceKey === selection.item.raceKey);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<ScatterLayer plot={plot} points={points} />}
      onTouch={(target) =>
        selection.selectItem(findTappedPoint(points, target, selectedPoint)?.race)
      }
    >
      {selectedPoint && (
        <PointMarker
          point={selectedPoint}
          color={getProfitColor(calculateProfit(selection.item))}
          isCapped={isAboveRateAxis(selection.item)}
        />
      )}
    </ChartTouchArea>
  );
}
