import { Text, type TextAnchor } from 'react-native-svg';

import { colors, FONT_FAMILY } from '@/constants/theme';
import { LABEL_FONT_SIZE } from '@/domain/charts/labelMetrics';

/** Every prop is optional, because Victory supplies them when this is a tick label. */
interface ChartLabelProps {
  x?: number;
  /** The vertical centre of the text. */
  y?: number;
  text?: string;
  textAnchor?: TextAnchor;
  isSelected?: boolean;
}

const CENTER_TO_BASELINE = LABEL_FONT_SIZE * 0.36;

export function ChartLabel({ x, y = 0, text, textAnchor = 'middle', isSelected }: ChartLabelProps) {
  return (
    <Text
      x={x}
      y={y + CENTER_TO_BASELINE}
      textAnchor={textAnchor}
      fill={isSelected ? colors.text : colors.secondaryText}
      fontFamily={FONT_FAMILY}
      fontSize={LABEL_FONT_SIZE}
      fontWeight="600"
    >
      {text}
    </Text>
  );
}
