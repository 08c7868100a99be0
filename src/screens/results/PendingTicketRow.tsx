import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountInput } from '@/components/AmountInput';
import { SelectionLine } from '@/components/SelectionLine';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import type { PayoutTexts } from '@/domain/settlement';
import { type IntegerErrorReason, parsePayout, PAYOUT_LIMITS } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useSelectionText } from '@/hooks/ui/useSelectionText';

/** At a fontScale of 1. A longer payout needs a row of its own. */
const MAX_INLINE_PAYOUT_LENGTH = '999,990'.length;

function validatePayout(text = ''): IntegerErrorReason | true {
  const payout = parsePayout(text);
  return payout.isValid || payout.reason;
}

/** A pending ticket, which opens its form, beside the field for its payout. */
export function PendingTicketRow({ bet, raceName }: { bet: Bet; raceName: string }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const getErrorText = useAmountErrorText();
  const getSelectionText = useSelectionText();
  const { clearErrors } = useFormContext<PayoutTexts>();
  const { field, fieldState } = useController<PayoutTexts>({
    name: bet.id,
    rules: { validate: validatePayout },
  });
  const { ref, value: payoutText = '', onChange } = field;
  const errorReason = fieldState.error?.message as IntegerErrorReason | undefined;
  const betType = t(`common.betTypes.${bet.betType}`);
  const stake = formatYen(bet.stakeYen);
  const selectionText = bet.selection && getSelectionText(bet.selection, bet.betType);
  const payoutLabel = t('results.payoutLabel', { race: raceName, betType });

  function handleChangeText(text: string) {
    onChange(text);
    clearErrors(bet.id);
  }

  return (
    <View style={styles.ticket}>
      <View style={styles.row}>
        <Touchable
          label={[betType, stake, selectionText].filter(Boolean).join(', ')}
          accessibilityHint={t('results.ticketHint')}
          onPress={() => navigation.navigate('BetForm', { race: bet.race, bet })}
          style={styles.description}
        >
          <View style={styles.title}>
            <AppText variant="label">{betType}</AppText>
            <AppText variant="caption">{stake}</AppText>
          </View>
          {bet.selection && <SelectionLine selection={bet.selection} betType={bet.betType} />}
          {bet.note !== '' && (
            <AppText variant="caption" color={colors.info} numberOfLines={1}>
              {bet.note}
            </AppText>
          )}
        </Touchable>
        <FieldFrame
          isCompact
          isInvalid={errorReason !== undefined}
          style={[
            styles.field,
            payoutText.length * fontScale > MAX_INLINE_PAYOUT_LENGTH && styles.wideField,
            payoutText !== '' && styles.filledField,
          ]}
        >
          <AppText aria-hidden variant="heading" color={colors.secondaryText}>
            ¥
          </AppText>
          <AmountInput
            ref={ref}
            aria-label={payoutLabel}
            accessibilityHint={selectionText ?? stake}
            value={payoutText}
            onChangeText={handleChangeText}
            placeholder={t('results.payoutPlaceholder')}
            variant={payoutText === '' ? 'body' : 'figure'}
            color={errorReason ? colors.errorText : colors.profit}
            align="right"
          />
        </FieldFrame>
      </View>
      {errorReason && (
        <FieldError fieldLabel={payoutLabel} message={getErrorText(errorReason, PAYOUT_LIMITS)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, justifyContent: 'center', gap: 2, minHeight: sizes.touchTarget },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  field: { gap: 0, width: 116, paddingHorizontal: spacing.gap },
  wideField: { width: '100%' },
  filledField: { borderColor: colors.profit },
});
