import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type TextVariant,
  typography,
} from '@/constants/theme';

import { Field } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  textVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  textVariant = 'heading',
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // On iOS, lineHeight moves the text of a single-line input off its vertical centre.
  const { lineHeight, ...font } = typography[textVariant];

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholderText}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, font, inputProps.multiline && { lineHeight }]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.field,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.secondaryText },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.gap,
    paddingHorizontal: 0,
    color: colors.text,
  },
});
