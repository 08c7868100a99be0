import { Circle, Path } from 'react-native-svg';
import { VictoryPolarAxis } from 'victory-native';

import { colors } from '@/constants/theme';
import {
  getPolarPoint,
  getScaleLabelPoint,
  MAX_RADAR_RETURN_RATE,
  type RadarLayout,
} from '@/domain/charts/radarLayout';
import { BREAK_EVEN_RATE } from '@/domain/charts/rateAxis';
import { createPolygonPath } from '@/domain/charts/svgPaths';

import { ChartLabel } from './ChartLabel';
import { BREAK_EVEN_STROKE, HiddenPart, SpokeLine } from './victoryParts';

const RING_RATES = [BREAK_EVEN_RATE, 200, MAX_RADAR_RETURN_RATE];

function Ring({
  layout: { outerRing, spokes, isPolygon },
  rate,
}: {
  layout: RadarLayout<unknown>;
  rate: number;
}) {
  const fraction = rate / MAX_RADAR_RETURN_RATE;
  const stroke = rate === BREAK_EVEN_RATE ? BREAK_EVEN_STROKE : { stroke: colors.strongBorder };

  if (!isPolygon) {
    return (
      <Circle
        cx={outerRing.x}
        cy={outerRing.y}
        r={outerRing.radius * fraction}
        fill="none"
        {...stroke}
      />
    );
  }
  const corners = spokes.map(({ angle }) => getPolarPoint(outerRing, angle, fraction));
  return <Path d={createPolygonPath(corners)} fill="none" {...stroke} />;
}

export function RadarGrid({ layout }: { layout: RadarLayout<unknown> }) {
  const { x, y, radius } = layout.outerRing;

  return (
    <>
      <VictoryPolarAxis
        {...layout.size}
        standalone={false}
        padding={{ left: x - radius, right: x - radius, top: y - radius, bottom: y - radius }}
        // Victory's angles are in degrees, anticlockwise from the right.
        startAngle={90}
        endAngle={450}
        domain={{ x: [0, 2 * Math.PI] }}
        tickValues={layout.spokes.map(({ angle }) => angle)}
        style={{ grid: { stroke: colors.strongBorder } }}
        gridComponent={<SpokeLine />}
        circularAxisComponent={<HiddenPart />}
        tickComponent={<HiddenPart />}
        tickLabelComponent={<HiddenPart />}
      />
      {RING_RATES.map((rate) => (
        <Ring key={rate} layout={layout} rate={rate} />
      ))}
      <ChartLabel
        {...getScaleLabelPoint(layout)}
        text={`${MAX_RADAR_RETURN_RATE}%`}
        textAnchor="start"
      />
    </>
  );
}
