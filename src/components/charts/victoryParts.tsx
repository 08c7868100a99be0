import { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** Victory supplies the coordinates, the axis's grid style, and the tick value as datum. */
interface GridLineProps {
  x1?: number;
  y1?: number;
  x2?: number;
  y2?: number;
  style?: { stroke: string };
  datum?: number;
  breakEvenValue?: number;
}

export const BREAK_EVEN_STROKE = { stroke: colors.placeholderText, strokeDasharray: '3 4' };

export function GridLine({ x1, y1, x2, y2, style, datum, breakEvenValue }: GridLineProps) {
  const stroke = datum === breakEvenValue ? BREAK_EVEN_STROKE : { stroke: style?.stroke };

  return <Line x1={x1} y1={y1} x2={x2} y2={y2} {...stroke} />;
}

/** Replaces a part of a Victory axis that the charts do not draw. */
export function Hidden() {
  return null;
}
