import { findMaxBy } from '@/domain/extremes';

import { listMultiples } from './axes';
import {
  type Box,
  calculateCircleGap,
  type Circle,
  hasBoxOverlap,
  hasCircleBoxOverlap,
  isBoxInside,
  isBoxOnLine,
} from './geometry';
import { LABEL_HEIGHT } from './labelMetrics';

export interface Placement extends Circle {
  /** Null when every position of the label would collide. */
  labelBox: Box | null;
}

interface PlacementArea {
  bounds: Box;
  breakEvenY: number;
}

const SEARCH_STEP = 8;
const MIN_GAP = 2;

/** Returns copies of circle across the width of bounds, nearest to circle first. */
function listCandidates(circle: Circle, bounds: Box): Circle[] {
  const { x, y, radius } = circle;
  return listMultiples(SEARCH_STEP, [bounds.left + radius - x, bounds.right - radius - x])
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .map((offset) => ({ x: x + offset, y, radius }));
}

/** Returns the positions below, above, right and left of circle, those on the break-even line last. */
function listLabelBoxes(
  { x, y, radius }: Circle,
  labelWidth: number,
  { bounds, breakEvenY }: PlacementArea,
): Box[] {
  const width = labelWidth + 2 * MIN_GAP;
  const offset = radius + MIN_GAP;
  const centeredLeft = Math.min(Math.max(x - width / 2, bounds.left), bounds.right - width);
  const boxes = [
    { left: centeredLeft, top: y + offset },
    { left: centeredLeft, top: y - offset - LABEL_HEIGHT },
    { left: x + offset, top: y - LABEL_HEIGHT / 2 },
    { left: x - offset - width, top: y - LABEL_HEIGHT / 2 },
  ].map(({ left, top }) => ({ left, top, right: left + width, bottom: top + LABEL_HEIGHT }));
  const isOnLine = (box: Box) => isBoxOnLine(box, breakEvenY);
  return [...boxes.filter((box) => !isOnLine(box)), ...boxes.filter(isOnLine)];
}

/**
 * Moves circle horizontally to the nearest position at which it and its label overlap none of
 * placements. Without such a position, it takes the least crowded one and has no label.
 */
export function findPlacement(
  circle: Circle,
  labelWidth: number,
  placements: readonly Placement[],
  area: PlacementArea,
): Placement {
  const neighbors = placements.filter(
    ({ y, radius }) =>
      Math.abs(y - circle.y) < radius + circle.radius + 2 * (LABEL_HEIGHT + MIN_GAP),
  );
  const labelBoxes = neighbors.flatMap(({ labelBox }) => labelBox ?? []);
  const candidates = listCandidates(circle, area.bounds).filter(
    (candidate) => !labelBoxes.some((box) => hasCircleBoxOverlap(candidate, box)),
  );
  const getClearance = (candidate: Circle) =>
    Math.min(...neighbors.map((neighbor) => calculateCircleGap(candidate, neighbor)));
  const isLabelBoxFree = (box: Box) =>
    isBoxInside(box, area.bounds) &&
    !labelBoxes.some((otherBox) => hasBoxOverlap(box, otherBox)) &&
    !neighbors.some((neighbor) => hasCircleBoxOverlap(neighbor, box));

  for (const candidate of candidates) {
    if (getClearance(candidate) < MIN_GAP) {
      continue;
    }
    const labelBox = listLabelBoxes(candidate, labelWidth, area).find(isLabelBoxFree);
    if (labelBox) {
      return { ...candidate, labelBox };
    }
  }
  return { ...(findMaxBy(candidates, getClearance) ?? circle), labelBox: null };
}
