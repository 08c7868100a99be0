import { type NumberProp, Text, type TextAnchor } from 'react-native-svg';

import { colors, FONT_FAMILY } from '@/constants/theme';
import { LABEL_FONT_SIZE } from '@/domain/charts/labelMetrics';

/** Every prop is optional, because Victory supplies them when this is a tick label. */
interface ChartLabelProps {
  x?: NumberProp;
  /** The vertical centre of the text. */
  y?: number;
  text?: string;
  textAnchor?: TextAnchor;
  fontSize?: number;
  isEmphasized?: boolean;
  color?: string;
}

const CENTER_TO_BASELINE_EM = 0.36;

export function ChartLabel({
  x,
  y = 0,
  text,
  textAnchor = 'middle',
  fontSize = LABEL_FONT_SIZE,
  isEmphasized,
  color = isEmphasized ? colors.text : colors.secondaryText,
}: ChartLabelProps) {
  return (
    <Text
      x={x}
      y={y + fontSize * CENTER_TO_BASELINE_EM}
      textAnchor={textAnchor}
      fill={color}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight={isEmphasized ? '700' : '600'}
    >
      {text}
    </Text>
  );
}
