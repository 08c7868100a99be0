import { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Plot } from '@/domain/charts/plot';

/** Victory supplies these props: the ends of the line, and the tick value as datum. */
interface VictoryLineProps {
  x1?: number;
  y1?: number;
  x2?: number;
  y2?: number;
  datum?: number;
}

export const BREAK_EVEN_STROKE = { stroke: colors.placeholderText, strokeDasharray: '3 4' };

/** Returns the props with which a Victory component draws on plot, inside an existing Svg. */
export function getPlotProps({ size, box, xAxis, yAxis }: Plot) {
  return {
    ...size,
    standalone: false,
    padding: { ...box, right: size.width - box.right, bottom: size.height - box.bottom },
    domain: { x: xAxis.domain, y: yAxis.domain },
    scale: { x: xAxis.scaleType, y: yAxis.scaleType },
  };
}

export function GridLine({
  x1,
  y1,
  x2,
  y2,
  datum,
  breakEvenValue,
}: VictoryLineProps & { breakEvenValue: number }) {
  const stroke = datum === breakEvenValue ? BREAK_EVEN_STROKE : { stroke: colors.border };
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} {...stroke} />;
}

export function SpokeLine({ x1, y1, x2, y2 }: VictoryLineProps) {
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={colors.strongBorder} />;
}

/** Replaces a part of a Victory axis that the charts do not draw. */
export function HiddenPart() {
  return null;
}
