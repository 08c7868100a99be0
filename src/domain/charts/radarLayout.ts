import { findMinBy } from '@/domain/extremes';
import { type BetTotals, calculateHitRate, calculateReturnRate } from '@/domain/totals';

import { calculateDistance, type Circle, type Point, type Size } from './geometry';
import { estimateLabelWidth, LABEL_HEIGHT } from './labelMetrics';

export interface Spoke<Group> {
  group: Group;
  /** In radians, clockwise from the top. */
  angle: number;
  endPoint: Point;
  returnRatePoint: Point;
  hitRatePoint: Point;
  labelAnchor: 'start' | 'middle' | 'end';
  labelLines: (Point & { text: string })[];
}

export interface RadarLayout<Group> {
  size: Size;
  outerRing: Circle;
  spokes: Spoke<Group>[];
  /** False with one or two spokes. */
  isPolygon: boolean;
}

/** A higher return rate is drawn on the outer ring. */
export const MAX_RADAR_RETURN_RATE = 300;
export const MAX_HIT_RATE = 100;

const LABEL_GAP = 10;
/** With fewer spokes, the edges are too steep for a label between the two outer rings. */
const MIN_SPOKE_COUNT_FOR_INNER_LABEL = 7;
const SCALE_LABEL_OFFSET = 7;

/** Returns the point at angle whose distance from the centre is fraction of the radius. */
export function getPolarPoint({ x, y, radius }: Circle, angle: number, fraction: number): Point {
  return { x: x + Math.sin(angle) * radius * fraction, y: y - Math.cos(angle) * radius * fraction };
}

function getLabelAnchor(turnFraction: number): Spoke<unknown>['labelAnchor'] {
  if (turnFraction === 0 || turnFraction === 0.5) {
    return 'middle';
  }
  return turnFraction < 0.5 ? 'start' : 'end';
}

function layOutLabelLines(outerRing: Circle, angle: number, lines: string[]) {
  const { x, y } = getPolarPoint(outerRing, angle, 1 + LABEL_GAP / outerRing.radius);
  const centerY = y - (Math.cos(angle) * lines.length * LABEL_HEIGHT) / 2;
  return lines.map((text, index) => ({
    text,
    x,
    y: centerY + (index - (lines.length - 1) / 2) * LABEL_HEIGHT,
  }));
}

export function createRadarLayout<Group extends BetTotals>(
  groups: readonly Group[],
  size: Size,
  getLabel: (group: Group) => string,
): RadarLayout<Group> {
  const sideWords = groups
    .filter((_, index) => getLabelAnchor(index / groups.length) !== 'middle')
    .flatMap((group) => getLabel(group).split(' '));
  const maxWordWidth = Math.max(0, ...sideWords.map(estimateLabelWidth));
  const center = { x: size.width / 2, y: size.height / 2 };
  const radius = Math.min(center.x - maxWordWidth, center.y - LABEL_HEIGHT - 2) - LABEL_GAP;
  const outerRing = { ...center, radius };

  const spokes = groups.map((group, index) => {
    const angle = (2 * Math.PI * index) / groups.length;
    const returnRate = Math.min(calculateReturnRate(group) ?? 0, MAX_RADAR_RETURN_RATE);
    const labelAnchor = getLabelAnchor(index / groups.length);
    // Labels beside the rings take one line a word, which leaves more width for the rings.
    const lines = labelAnchor === 'middle' ? [getLabel(group)] : getLabel(group).split(' ');
    return {
      group,
      angle,
      endPoint: getPolarPoint(outerRing, angle, 1),
      returnRatePoint: getPolarPoint(outerRing, angle, returnRate / MAX_RADAR_RETURN_RATE),
      hitRatePoint: getPolarPoint(outerRing, angle, (calculateHitRate(group) ?? 0) / MAX_HIT_RATE),
      labelAnchor,
      labelLines: layOutLabelLines(outerRing, angle, lines),
    };
  });
  return { size, outerRing, spokes, isPolygon: spokes.length >= 3 };
}

/** Returns the start of the label of the outer ring, at a position that no ring crosses. */
export function getScaleLabelPoint({ outerRing, spokes, isPolygon }: RadarLayout<unknown>): Point {
  if (spokes.length >= MIN_SPOKE_COUNT_FOR_INNER_LABEL) {
    const { x, y } = getPolarPoint(outerRing, 0, 5 / 6);
    return { x: x + SCALE_LABEL_OFFSET, y: y + SCALE_LABEL_OFFSET };
  }
  // The middle of a polygon's first edge is nearer to the centre than its corners.
  const angle = isPolygon ? Math.PI / spokes.length : Math.PI / 4;
  const { x, y } = getPolarPoint(outerRing, angle, isPolygon ? Math.cos(angle) : 1);
  return { x: x + SCALE_LABEL_OFFSET / 2, y: y - SCALE_LABEL_OFFSET };
}

/** Returns the group whose spoke points most nearly towards target. */
export function findTappedGroup<Group>(
  spokes: readonly Spoke<Group>[],
  target: Point,
): Group | undefined {
  return findMinBy(spokes, ({ endPoint }) => calculateDistance(endPoint, target))?.group;
}
