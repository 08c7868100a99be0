import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { type IntegerInputOptions, useIntegerInput } from '@/hooks/ui/useIntegerInput';

export type AmountFieldProps = IntegerInputOptions & Omit<TextFieldProps, 'onFocus' | 'onBlur'>;

/** A labelled form field for an amount of yen. */
export function AmountField({ isReplacedByTyping, placeholder = '0', ...props }: AmountFieldProps) {
  const inputProps = useIntegerInput({ ...props, isReplacedByTyping, placeholder });

  return (
    <TextField
      textVariant="largeFigure"
      leading={
        <AppText aria-hidden variant="subtitle" color={colors.secondaryText}>
          ¥
        </AppText>
      }
      {...props}
      {...inputProps}
    />
  );
}
