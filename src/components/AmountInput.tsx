import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { type IntegerInputOptions, useIntegerInput } from '@/hooks/ui/useIntegerInput';

type AmountInputProps = IntegerInputOptions & Omit<AppTextInputProps, 'onFocus' | 'onBlur'>;

/** A frameless input for an amount of yen. AmountField adds a label, a frame and an error. */
export function AmountInput(props: AmountInputProps) {
  return <AppTextInput {...props} {...useIntegerInput(props)} />;
}
