import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/AmountField';
import { FieldAction } from '@/components/ui/FieldAction';
import { isResultPending } from '@/domain/betForm/betFormInput';
import { type IntegerErrorReason, parsePayout, PAYOUT_LIMITS } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';

import { LiveProfit } from './LiveProfit';
import { PendingSwitch } from './PendingSwitch';
import { useBetField, useUpdateFields } from './useBetFields';
import { useNetStake } from './useNetStake';

/** A longer payout needs the whole field, so the profit moves below it. */
const MAX_INLINE_PAYOUT_LENGTH = '999,990'.length;

/** The payout, with the pending switch while it is 0 and the profit once it is more. */
export function PayoutField({ isRaceToday }: { isRaceToday: boolean }) {
  const { t } = useTranslation();
  const getErrorText = useAmountErrorText();
  const updateFields = useUpdateFields();
  const { fieldRef, value: payoutText, errorReason } = useBetField('payoutText');
  const pendingOverride = useBetField('pendingOverride').value;
  const hasRefundField = useBetField('refundText').value !== null;
  const stakeYen = useNetStake();
  const payout = parsePayout(payoutText);
  const payoutYen = payout.isValid ? payout.value : null;
  const isInline = payoutText.length <= MAX_INLINE_PAYOUT_LENGTH;

  const pendingSwitch = payoutYen === 0 && stakeYen !== 0 && (
    <PendingSwitch
      isOn={isResultPending({ payoutText, pendingOverride }, isRaceToday)}
      onChange={(isOn) => updateFields({ pendingOverride: isOn, payoutText: '' })}
    />
  );
  const liveProfit =
    payoutYen && stakeYen ? (
      <LiveProfit amounts={{ stakeYen, payoutYen }} isInline={isInline} />
    ) : null;

  return (
    <AmountField
      ref={fieldRef}
      label={t('common.figures.payout')}
      action={
        !hasRefundField && (
          <FieldAction
            label={t('betForm.refund.add')}
            onPress={() => updateFields({ refundText: '' })}
          />
        )
      }
      value={payoutText}
      onChangeText={(text) => updateFields({ payoutText: text })}
      errorMessage={
        errorReason === 'fullyRefunded'
          ? t('betForm.refund.payoutError')
          : errorReason && getErrorText(errorReason as IntegerErrorReason, PAYOUT_LIMITS)
      }
      trailing={pendingSwitch || (isInline && liveProfit)}
      footer={!isInline && liveProfit}
    />
  );
}
