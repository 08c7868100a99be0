/** A position in points from the top left corner of a chart. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Circle extends Point {
  radius: number;
}

export type Interval = [start: number, end: number];

/** Maps a data value to a coordinate. */
export type Scale = (value: number) => number;

/** A domain of zero length maps to the middle of range, because NaN in an SVG path can crash. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  if (domainStart === domainEnd) {
    return () => (rangeStart + rangeEnd) / 2;
  }
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isPointInBox({ x, y }: Point, box: Box): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function isBoxInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function hasBoxOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function hasCircleBoxOverlap(circle: Circle, box: Box): boolean {
  const distanceX = Math.max(box.left - circle.x, 0, circle.x - box.right);
  const distanceY = Math.max(box.top - circle.y, 0, circle.y - box.bottom);
  return Math.hypot(distanceX, distanceY) < circle.radius;
}

/** Returns the distance between the outlines of two circles, negative when they overlap. */
export function calculateCircleGap(first: Circle, second: Circle): number {
  return calculateDistance(first, second) - first.radius - second.radius;
}

export function isBoxOnLine({ top, bottom }: Box, lineY: number): boolean {
  return top < lineY && lineY < bottom;
}

/** Returns the parts of a horizontal line that are outside boxes, which must not overlap. */
export function splitLineAroundBoxes(
  [startX, endX]: Interval,
  lineY: number,
  boxes: readonly Box[],
): Interval[] {
  const crossedBoxes = boxes
    .filter((box) => isBoxOnLine(box, lineY))
    .sort((first, second) => first.left - second.left);
  const segments: Interval[] = [];
  let segmentStartX = startX;
  for (const box of crossedBoxes) {
    segments.push([segmentStartX, box.left]);
    segmentStartX = box.right;
  }
  segments.push([segmentStartX, endX]);
  return segments.filter(([left, right]) => left < right);
}
