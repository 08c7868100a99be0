import { Fragment } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { VictoryPolarAxis } from 'victory-native';

import { colors } from '@/constants/theme';
import { estimateLabelWidth } from '@/domain/charts/labelMetrics';
import {
  getPolarPoint,
  listLabelledRings,
  type RadarLayout,
  type Ring,
} from '@/domain/charts/radarLayout';
import { BREAK_EVEN_RATE, formatTickRate } from '@/domain/charts/rateAxis';
import { createPolygonPath } from '@/domain/charts/svgPaths';

import { ChartLabel } from './ChartLabel';
import { BREAK_EVEN_STROKE, HiddenPart, SpokeLine } from './victoryParts';

interface RadarProps {
  layout: RadarLayout<unknown>;
}

const RING_LABEL = { fontSize: 10, height: 13 };

/** Returns the props with which a Victory component draws on layout: x in radians, y from 0 to 1. */
export function getPolarProps({ size, outerRing: { x, y, radius } }: RadarLayout<unknown>) {
  return {
    ...size,
    standalone: false,
    polar: true,
    padding: { left: x - radius, right: x - radius, top: y - radius, bottom: y - radius },
    domain: { x: [0, 2 * Math.PI] as [number, number], y: [0, 1] as [number, number] },
    // Victory's angles are in degrees, anticlockwise from the right. These run clockwise from the top.
    startAngle: 90,
    endAngle: -270,
  };
}

function RingOutline({ layout, ring: { rate, fraction } }: RadarProps & { ring: Ring }) {
  const { outerRing, spokes, hasPolygonRings } = layout;
  const stroke = rate === BREAK_EVEN_RATE ? BREAK_EVEN_STROKE : { stroke: colors.strongBorder };

  if (hasPolygonRings) {
    const corners = spokes.map(({ angle }) => getPolarPoint(outerRing, angle, fraction));
    return <Path d={createPolygonPath(corners)} fill="none" {...stroke} />;
  }
  const { x, y, radius } = outerRing;
  return <Circle cx={x} cy={y} r={radius * fraction} fill="none" {...stroke} />;
}

export function RadarGrid({ layout }: RadarProps) {
  return (
    <>
      <VictoryPolarAxis
        {...getPolarProps(layout)}
        tickValues={layout.spokes.map(({ angle }) => angle)}
        style={{ grid: { stroke: colors.strongBorder } }}
        gridComponent={<SpokeLine />}
        circularAxisComponent={<HiddenPart />}
        tickComponent={<HiddenPart />}
        tickLabelComponent={<HiddenPart />}
      />
      {layout.rings.map((ring) => (
        <RingOutline key={ring.rate} layout={layout} ring={ring} />
      ))}
    </>
  );
}

/** The return rate of each ring, on an opaque background that covers the ring's line. */
export function RingLabels({ layout, color }: RadarProps & { color: string }) {
  return listLabelledRings(layout).map(({ rate, labelPoint: { x, y } }) => {
    const text = formatTickRate(rate);
    const width = estimateLabelWidth(text);
    const { fontSize, height } = RING_LABEL;
    return (
      <Fragment key={rate}>
        <Rect
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={height / 2}
          fill={colors.sheet}
        />
        <ChartLabel x={x} y={y} text={text} fontSize={fontSize} color={color} />
      </Fragment>
    );
  });
}
