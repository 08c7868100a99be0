import { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { type Box, splitLineAroundBoxes } from '@/domain/charts/geometry';

/** Victory supplies these props: the ends of the line, and the tick value as datum. */
interface VictoryLineProps {
  x1?: number;
  y1?: number;
  x2?: number;
  y2?: number;
  datum?: number;
}

interface GridLineProps extends VictoryLineProps {
  breakEvenValue: number;
  /** The line leaves a gap at each of these boxes that it crosses. */
  labelBoxes: readonly Box[];
}

export const BREAK_EVEN_STROKE = { stroke: colors.placeholderText, strokeDasharray: '3 4' };

export function GridLine({
  x1 = 0,
  x2 = 0,
  y1: y = 0,
  datum,
  breakEvenValue,
  labelBoxes,
}: GridLineProps) {
  const stroke = datum === breakEvenValue ? BREAK_EVEN_STROKE : { stroke: colors.border };

  return splitLineAroundBoxes([x1, x2], y, labelBoxes).map(([left, right]) => (
    <Line key={left} x1={left} y1={y} x2={right} y2={y} {...stroke} />
  ));
}

export function SpokeLine({ x1, y1, x2, y2 }: VictoryLineProps) {
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={colors.strongBorder} />;
}

/** Replaces a part of a Victory axis that the charts do not draw. */
export function HiddenPart() {
  return null;
}
