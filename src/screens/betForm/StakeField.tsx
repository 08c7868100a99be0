import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { addToStake, type BetFormInput, enterStake } from '@/domain/betForm/betFormInput';
import { formatInteger } from '@/domain/numberFormat';
import { type IntegerErrorReason, STAKE_LIMITS } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';

import { ClearButton } from './ClearButton';
import { useBetField, useUpdateFields } from './useBetFields';

const INCREMENTS_YEN = [100, 500, 1000, 10_000];

export function StakeField() {
  const { t } = useTranslation();
  const getErrorText = useAmountErrorText();
  const { getValues } = useFormContext<BetFormInput>();
  const updateFields = useUpdateFields();
  const { fieldRef, value, errorReason } = useBetField('stakeText');
  const isCarriedOver = useBetField('isStakeCarriedOver').value;

  return (
    <AmountField
      ref={fieldRef}
      label={t('common.figures.stake')}
      hint={isCarriedOver ? t('betForm.carriedOverStake') : undefined}
      value={value}
      onChangeText={(text) => updateFields(enterStake(text))}
      isReplacedByTyping={isCarriedOver}
      errorMessage={errorReason && getErrorText(errorReason as IntegerErrorReason, STAKE_LIMITS)}
      trailing={
        value !== '' && (
          <ClearButton
            label={t('betForm.clearStake')}
            onPress={() => updateFields(enterStake(''))}
          />
        )
      }
      footer={
        <View style={styles.shortcuts}>
          {INCREMENTS_YEN.map((incrementYen) => (
            <Chip
              key={incrementYen}
              label={`+${formatInteger(incrementYen)}`}
              onPress={() => updateFields(addToStake(getValues(), incrementYen))}
              style={styles.shortcut}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The margin keeps the chips clear of the touch target of "Add a refund".
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.xs },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
