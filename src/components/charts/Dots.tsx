import { Path } from 'react-native-svg';

import type { Point } from '@/domain/charts/geometry';
import { createDotsPath } from '@/domain/charts/svgPaths';

interface DotsProps {
  points: readonly Point[];
  color: string;
  diameter: number;
}

/** Any number of dots as one SVG node. */
export function Dots({ points, color, diameter }: DotsProps) {
  return (
    <Path
      d={createDotsPath(points)}
      fill="none"
      stroke={color}
      strokeWidth={diameter}
      strokeLinecap="round"
    />
  );
}
