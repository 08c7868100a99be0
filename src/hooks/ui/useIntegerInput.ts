import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { formatTypedInteger } from '@/domain/numberFormat';

export interface IntegerInputOptions {
  value: string;
  /** Receives the text with its digits regrouped: `1,0000` arrives as `10,000`. */
  onChangeText: (text: string) => void;
  /** While the input has the focus, value is only its placeholder, so the first key replaces it. */
  isReplacedByTyping?: boolean;
  placeholder?: string;
}

/**
 * Returns the props of a text input for an integer. The input shows exactly what was typed until it
 * loses the focus, because regrouping the digits would move the caret and drop leading zeros.
 */
export function useIntegerInput({
  value,
  onChangeText,
  isReplacedByTyping = false,
  placeholder,
}: IntegerInputOptions) {
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  const isPlaceholder = isReplacedByTyping && isFocused;
  // value differs from typedText after another control, such as a shortcut, has set it.
  const text = typedText !== null && formatTypedInteger(typedText) === value ? typedText : value;

  return {
    inputMode: 'numeric',
    value: isPlaceholder ? '' : text,
    placeholder: isPlaceholder ? value : placeholder,
    onChangeText: (newText: string) => {
      setTypedText(newText);
      onChangeText(formatTypedInteger(newText));
    },
    onFocus: () => setIsFocused(true),
    onBlur: () => {
      setIsFocused(false);
      setTypedText(null);
    },
  } satisfies TextInputProps;
}
