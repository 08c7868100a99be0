import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { colors, type TextVariant } from '@/constants/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { FieldFrame } from './FieldFrame';
import { InlineLabel } from './InlineLabel';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'ref' | 'variant' | 'onFocus' | 'onBlur'> {
  onFocus?: () => void;
  onBlur?: () => void;
  textVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isCompact = false,
  hint,
  action,
  errorMessage,
  footer,
  ref,
  textVariant = 'heading',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      ref={ref}
      inputRef={inputRef}
      label={label}
      isCompact={isCompact}
      hint={hint}
      action={action}
      errorMessage={errorMessage}
      footer={footer}
    >
      <FieldFrame
        isCompact={isCompact}
        isInvalid={errorMessage !== undefined}
        style={isFocused && styles.focused}
      >
        {isCompact && <InlineLabel label={label} />}
        {leading}
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          variant={textVariant}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.secondaryText },
});
