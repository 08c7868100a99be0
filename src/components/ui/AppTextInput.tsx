import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, spacing, type TextVariant, typography } from '@/constants/theme';

export interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  variant: TextVariant;
  color?: string;
  align?: 'center' | 'right';
  ref?: Ref<TextInput>;
}

/** A frameless input in the app's type and colours. It fills the row that contains it. */
export function AppTextInput({
  variant,
  color = colors.text,
  align,
  ...inputProps
}: AppTextInputProps) {
  // On iOS, lineHeight moves the text of a single-line input off its vertical centre.
  const { lineHeight, ...font } = typography[variant];

  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholderText}
      selectionColor={colors.accent}
      style={[
        styles.input,
        font,
        { color, textAlign: align },
        inputProps.multiline && [styles.multiline, { lineHeight }],
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: 0 },
  multiline: { alignSelf: 'center', paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
