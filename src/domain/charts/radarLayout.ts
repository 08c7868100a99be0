import { pointRadial } from 'victory-vendor/d3-shape';

import { getGroupReturnRate } from '@/domain/analysis/ranking';
import { findMinBy } from '@/domain/extremes';
import { type Amounts, type BetTotals, calculateHitRate } from '@/domain/totals';

import { calculateDistance, type Circle, type Point, type Size } from './geometry';
import { estimateLabelWidth, LABEL_HEIGHT } from './labelMetrics';
import { isAboveRateCap, RATE_CAPS } from './rateAxis';

export type RadarMetric = 'returnRate' | 'hitRate';

export interface Spoke<Group> {
  group: Group;
  /** In radians, clockwise from the top. */
  angle: number;
  /** The distance of each rate from the centre, from 0 to 1 at the outer ring. */
  fractions: Record<RadarMetric, number>;
  isCapped: boolean;
  labelAnchor: 'start' | 'middle' | 'end';
  labelLines: (Point & { text: string })[];
}

export interface Ring {
  rate: number;
  fraction: number;
  /** On the ring, between the first two spokes. */
  labelPoint: Point;
}

export interface RadarLayout<Group> {
  size: Size;
  outerRing: Circle;
  spokes: Spoke<Group>[];
  rings: Ring[];
  hasPolygonRings: boolean;
}

export const MAX_HIT_RATE = 100;

const LARGEST_SCALE = { maxRate: RATE_CAPS.radar, ringRates: [100, 200, 300] };
const SCALES = [
  { maxRate: 100, ringRates: [50, 100] },
  { maxRate: 150, ringRates: [50, 100, 150] },
  { maxRate: 200, ringRates: [100, 200] },
  LARGEST_SCALE,
];

const LABEL_GAP = 10;
/** A polygon with fewer corners has too little space between its edges for the ring labels. */
const MIN_POLYGON_SPOKE_COUNT = 5;
/** Half the size of a ring's label, plus the radius of a selected dot. */
const RING_LABEL_CLEARANCE = { x: 19, y: 10 };
const CIRCLE_LABEL_ANGLE = Math.PI / 6;
/** Half the width of a ring's label, plus half the width of a bar on the first spoke. */
const MIN_CIRCLE_LABEL_OFFSET = 25;

/** Returns the smallest return-rate scale that holds every group, or else the largest. */
export function findRadarScale(groups: readonly Amounts[]) {
  const topRate = Math.max(...groups.map(getGroupReturnRate));
  return SCALES.find(({ maxRate }) => maxRate >= topRate) ?? LARGEST_SCALE;
}

/** Returns the point at angle whose distance from the centre is fraction of the radius. */
export function getPolarPoint({ x, y, radius }: Circle, angle: number, fraction: number): Point {
  const [offsetX, offsetY] = pointRadial(angle, radius * fraction);
  return { x: x + offsetX, y: y + offsetY };
}

function getLabelAnchor(turnFraction: number): Spoke<unknown>['labelAnchor'] {
  if (turnFraction === 0 || turnFraction === 0.5) {
    return 'middle';
  }
  return turnFraction < 0.5 ? 'start' : 'end';
}

function createLabelLines(outerRing: Circle, angle: number, lines: string[]) {
  const { x, y } = getPolarPoint(outerRing, angle, 1 + LABEL_GAP / outerRing.radius);
  const centerY = y - (Math.cos(angle) * lines.length * LABEL_HEIGHT) / 2;
  return lines.map((text, index) => ({
    text,
    x,
    y: centerY + (index - (lines.length - 1) / 2) * LABEL_HEIGHT,
  }));
}

/** Returns the largest ring that fits in size together with labels, one on each spoke. */
function fitOuterRing(labels: readonly string[], size: Size): Circle {
  const center = { x: size.width / 2, y: size.height / 2 };
  const radiusLimits = labels.map((label, index) => {
    const wordWidth = Math.max(...label.split(' ').map(estimateLabelWidth));
    return (center.x - wordWidth) / Math.abs(Math.sin((2 * Math.PI * index) / labels.length));
  });
  return {
    ...center,
    radius: Math.min(center.y - 1.5 * LABEL_HEIGHT, ...radiusLimits) - LABEL_GAP,
  };
}

/** Returns the middle of the polygon's first edge, which is nearer to the centre than its corners. */
function getPolygonLabelPoint(outerRing: Circle, fraction: number, spokeCount: number): Point {
  const angle = Math.PI / spokeCount;
  return getPolarPoint(outerRing, angle, fraction * Math.cos(angle));
}

function getCircleLabelPoint(outerRing: Circle, fraction: number): Point {
  const { x, y } = getPolarPoint(outerRing, CIRCLE_LABEL_ANGLE, fraction);
  return { x: Math.max(x, outerRing.x + MIN_CIRCLE_LABEL_OFFSET), y };
}

export function createRadarLayout<Group extends BetTotals>(
  groups: readonly Group[],
  size: Size,
  getLabel: (group: Group) => string,
): RadarLayout<Group> {
  const outerRing = fitOuterRing(groups.map(getLabel), size);
  const { maxRate, ringRates } = findRadarScale(groups);
  const hasPolygonRings = groups.length >= MIN_POLYGON_SPOKE_COUNT;

  const spokes = groups.map((group, index) => {
    const angle = (2 * Math.PI * index) / groups.length;
    const labelAnchor = getLabelAnchor(index / groups.length);
    // Labels beside the rings take one line a word, which leaves more width for the rings.
    const lines = labelAnchor === 'middle' ? [getLabel(group)] : getLabel(group).split(' ');
    return {
      group,
      angle,
      fractions: {
        returnRate: Math.min(getGroupReturnRate(group) / maxRate, 1),
        hitRate: (calculateHitRate(group) ?? 0) / MAX_HIT_RATE,
      },
      isCapped: isAboveRateCap(group, RATE_CAPS.radar),
      labelAnchor,
      labelLines: createLabelLines(outerRing, angle, lines),
    };
  });

  const rings = ringRates.map((rate) => ({
    rate,
    fraction: rate / maxRate,
    labelPoint: hasPolygonRings
      ? getPolygonLabelPoint(outerRing, rate / maxRate, groups.length)
      : getCircleLabelPoint(outerRing, rate / maxRate),
  }));
  return { size, outerRing, spokes, rings, hasPolygonRings };
}

/** Returns the outer ring, and the inner rings whose label no dot would cover. */
export function listLabelledRings({ outerRing, spokes, rings }: RadarLayout<unknown>): Ring[] {
  const dots = spokes.flatMap(({ angle, fractions }) =>
    Object.values(fractions).map((fraction) => getPolarPoint(outerRing, angle, fraction)),
  );
  const isCovered = ({ x, y }: Point) =>
    dots.some(
      (dot) =>
        Math.abs(dot.x - x) < RING_LABEL_CLEARANCE.x &&
        Math.abs(dot.y - y) < RING_LABEL_CLEARANCE.y,
    );
  return rings.filter(({ fraction, labelPoint }) => fraction === 1 || !isCovered(labelPoint));
}

/** Returns the group whose spoke points most nearly towards target. */
export function findTappedGroup<Group>(
  { outerRing, spokes }: RadarLayout<Group>,
  target: Point,
): Group | undefined {
  return findMinBy(spokes, ({ angle }) =>
    calculateDistance(getPolarPoint(outerRing, angle, 1), target),
  )?.group;
}
