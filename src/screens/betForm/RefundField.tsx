import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FieldAction } from '@/components/ui/FieldAction';
import { radii, spacing } from '@/constants/theme';
import type { BetFormInput } from '@/domain/betForm/betFormInput';
import { type IntegerErrorReason, REFUND_LIMITS } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ScrollTarget } from './ScrollTarget';
import { useBetField, useUpdateFields } from './useBetFields';
import { useNetStake } from './useNetStake';

/** Renders nothing until the bet has a refund. The form scrolls to a newly added, empty one. */
export function RefundField() {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const getErrorText = useAmountErrorText();
  const { getValues } = useFormContext<BetFormInput>();
  const updateFields = useUpdateFields();
  const { fieldRef, value, errorReason } = useBetField('refundText');
  const netStakeYen = useNetStake();

  if (value === null) {
    return null;
  }

  return (
    <ScrollTarget isEnabled={value === ''}>
      <AmountField
        ref={fieldRef}
        label={t('betForm.refund.label')}
        action={
          <FieldAction
            label={t('betForm.refund.remove')}
            onPress={() => updateFields({ refundText: null })}
          />
        }
        value={value}
        onChangeText={(refundText) => updateFields({ refundText })}
        errorMessage={
          errorReason === 'aboveStake'
            ? t('betForm.refund.aboveStake')
            : errorReason && getErrorText(errorReason as IntegerErrorReason, REFUND_LIMITS)
        }
        trailing={
          netStakeYen !== 0 && (
            <Chip
              label={t('betForm.refund.wholeStake')}
              onPress={() => updateFields({ refundText: getValues('stakeText') })}
              style={styles.wholeStakeChip}
            />
          )
        }
        footer={
          value !== '' &&
          netStakeYen !== null && (
            <AppText>
              {netStakeYen === 0
                ? t('betForm.refund.wholeEffect')
                : t('betForm.refund.partialEffect', { stake: formatYen(netStakeYen) })}
            </AppText>
          )
        }
      />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  wholeStakeChip: { marginRight: 5 - spacing.card, borderRadius: radii.field - 5 },
});
