import { area, line } from 'victory-vendor/d3-shape';

import type { Point } from './geometry';

/** Markers within one grid cell of this size look like one, so only one is drawn. */
const MARKER_CELL_SIZE = 3;
const MAX_GRID_COLUMN_COUNT = 10_000;

// A tenth of a point is finer than any screen, and keeps long paths short.
const getX = ({ x }: Point) => Math.round(x * 10) / 10;
const getY = ({ y }: Point) => Math.round(y * 10) / 10;

function formatPoint(point: Point): string {
  return `${getX(point)},${getY(point)}`;
}

export function createLinePath(points: readonly Point[]): string {
  return line(getX, getY)(points) ?? '';
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createLinePath(points)}Z`;
}

/** Returns the region between the line through points and the horizontal line at baselineY. */
export function createAreaPath(points: readonly Point[], baselineY: number): string {
  return area(getX, baselineY, getY)(points) ?? '';
}

/** Keeps both ends of a line, and the highest and lowest point in each column of width 1. */
export function downsampleLine(points: readonly Point[]): Point[] {
  const columns = new Map<number, { top: Point; bottom: Point }>();
  for (const point of points) {
    const columnX = Math.floor(point.x);
    const column = columns.get(columnX);
    if (!column) {
      columns.set(columnX, { top: point, bottom: point });
    } else if (point.y < column.top.y) {
      column.top = point;
    } else if (point.y > column.bottom.y) {
      column.bottom = point;
    }
  }
  return points.filter((point, index) => {
    const column = columns.get(Math.floor(point.x));
    const isEnd = index === 0 || index === points.length - 1;
    return isEnd || point === column?.top || point === column?.bottom;
  });
}

function downsampleMarkers(points: readonly Point[]): Point[] {
  const pointsByCell = new Map<number, Point>();
  for (const point of points) {
    const rowIndex = Math.round(point.y / MARKER_CELL_SIZE);
    const columnIndex = Math.round(point.x / MARKER_CELL_SIZE);
    pointsByCell.set(rowIndex * MAX_GRID_COLUMN_COUNT + columnIndex, point);
  }
  return [...pointsByCell.values()];
}

/** Returns one minimal segment for each point. A stroke with round caps draws them as dots. */
export function createDotsPath(points: readonly Point[]): string {
  return downsampleMarkers(points)
    .map((point) => `M${formatPoint(point)}h0.1`)
    .join('');
}

/** Returns one upward triangle centred on each point. */
export function createTrianglesPath(points: readonly Point[]): string {
  return downsampleMarkers(points)
    .map((point) => `M${formatPoint(point)}m0 -6l6 10h-12z`)
    .join('');
}
