import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, getProfitColor } from '@/constants/theme';
import type { RaceTotals } from '@/database/totalsQueries';
import type { Size } from '@/domain/charts/geometry';
import type { Plot } from '@/domain/charts/plot';
import { BREAK_EVEN_RATE, isAboveRateCap, RATE_CAPS } from '@/domain/charts/rateAxis';
import {
  createScatterPlot,
  findNearestRace,
  getRacePoint,
  type ScatterAxes,
} from '@/domain/charts/scatterLayout';
import { createDotsPath, createTrianglesPath } from '@/domain/charts/svgPaths';
import { groupBy } from '@/domain/groupBy';
import { calculateProfit } from '@/domain/totals';

import { ChartTouchArea } from './ChartTouchArea';
import { PlotAxes } from './PlotAxes';
import { PointMarker } from './PointMarker';

interface ScatterChartProps {
  size: Size;
  axes: ScatterAxes;
  races: readonly RaceTotals[];
  selectedRace: RaceTotals;
  onTapRace: (race: RaceTotals | undefined) => void;
}

const DOT_OPACITY = 0.7;

function getDotDiameter(raceCount: number): number {
  if (raceCount <= 200) {
    return 8;
  }
  return raceCount <= 1000 ? 5 : 3;
}

/** Draws all dots of a colour as one path: VictoryScatter would mount a view for each race. */
const ScatterLayer = memo(function ScatterLayer({
  plot,
  races,
}: {
  plot: Plot;
  races: readonly RaceTotals[];
}) {
  const racesByMark = groupBy(races, (race) =>
    isAboveRateCap(race, RATE_CAPS.scatter) ? 'triangle' : getProfitColor(calculateProfit(race)),
  );

  return (
    <Svg {...plot.size}>
      <PlotAxes plot={plot} breakEvenValue={BREAK_EVEN_RATE} />
      {[...racesByMark].map(([mark, markRaces]) => {
        const points = markRaces.map((race) => getRacePoint(plot, race));
        return mark === 'triangle' ? (
          <Path key={mark} d={createTrianglesPath(points)} fill={colors.profit} />
        ) : (
          <Path
            key={mark}
            d={createDotsPath(points)}
            fill="none"
            stroke={mark}
            strokeOpacity={DOT_OPACITY}
            strokeWidth={getDotDiameter(races.length)}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});

export function ScatterChart({ size, axes, races, selectedRace, onTapRace }: ScatterChartProps) {
  const plot = useMemo(() => createScatterPlot(axes, size), [axes, size]);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<ScatterLayer plot={plot} races={races} />}
      onTouch={(target) => onTapRace(findNearestRace(plot, races, target))}
    >
      <PointMarker
        point={getRacePoint(plot, selectedRace)}
        color={getProfitColor(calculateProfit(selectedRace))}
        isCapped={isAboveRateCap(selectedRace, RATE_CAPS.scatter)}
      />
    </ChartTouchArea>
  );
}
