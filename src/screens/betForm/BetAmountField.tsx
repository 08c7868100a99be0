import { useController } from 'react-hook-form';

import { AmountField, type AmountFieldProps } from '@/components/AmountField';
import type { BetFormInput } from '@/domain/formSchemas';
import type { IntegerErrorReason, IntegerLimits } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';

type AmountFieldName = 'stakeYen' | 'payoutYen';

interface BetAmountFieldProps extends Omit<AmountFieldProps, 'value' | 'onChangeText'> {
  name: AmountFieldName;
  /** The limits that the error messages state. */
  limits: IntegerLimits;
}

export function BetAmountField({ name, limits, ...fieldProps }: BetAmountFieldProps) {
  const getErrorText = useAmountErrorText();
  const { field, fieldState } = useController<BetFormInput, AmountFieldName>({ name });
  const { ref, value, onChange } = field;
  const reason = fieldState.error?.message as IntegerErrorReason | undefined;

  return (
    <AmountField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={reason && getErrorText(reason, limits)}
      {...fieldProps}
    />
  );
}
