import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import type { BetFormInput } from '@/domain/formSchemas';
import { formatTypedInteger } from '@/domain/numberFormat';
import type { IntegerErrorReason, IntegerLimits } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';

type AmountFieldName = 'stakeYen' | 'payoutYen';

interface AmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'trailing' | 'shortcuts'
> {
  name: AmountFieldName;
  /** The limits that the error messages state. */
  limits: IntegerLimits;
}

export function AmountField({ name, limits, ...textFieldProps }: AmountFieldProps) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { field, fieldState } = useController<BetFormInput, AmountFieldName>({ name });
  const { ref, value, onChange } = field;
  const reason = fieldState.error?.message as IntegerErrorReason | undefined;
  const limitTexts = { min: formatYen(limits.min), max: formatYen(limits.max), step: limits.step };

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatTypedInteger(text))}
      errorMessage={reason && t(`entry.errors.amount.${reason}`, limitTexts)}
      inputMode="numeric"
      placeholder="0"
      textVariant="largeFigure"
      leading={
        <AppText aria-hidden variant="subtitle" color={colors.secondaryText}>
          ¥
        </AppText>
      }
      {...textFieldProps}
    />
  );
}
