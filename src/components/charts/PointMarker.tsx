import { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Point } from '@/domain/charts/geometry';
import { createTrianglesPath } from '@/domain/charts/svgPaths';

interface PointMarkerProps {
  point: Point;
  color: string;
  /** Draws a triangle, for a value above the end of the axis. */
  isCapped?: boolean;
}

/** Marks the selected or last point of a chart. */
export function PointMarker({ point, color, isCapped = false }: PointMarkerProps) {
  const paint = { fill: color, stroke: colors.selected, strokeWidth: 2 };

  return isCapped ? (
    <Path d={createTrianglesPath([point])} strokeLinejoin="round" {...paint} />
  ) : (
    <Circle cx={point.x} cy={point.y} r={5} {...paint} />
  );
}
