import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary colour for a caption, and to white otherwise. */
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps) {
  const defaultColor = variant === 'caption' ? colors.secondaryText : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
