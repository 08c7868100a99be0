import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getProfitColor, spacing } from '@/constants/theme';
import type { BetFormInput } from '@/domain/formSchemas';
import { formatProfit, formatRate } from '@/domain/numberFormat';
import { type Amounts, calculateProfit, calculateReturnRate } from '@/domain/totals';
import { parsePayout, parseStake, PAYOUT_LIMITS } from '@/domain/validation';

import { BetAmountField } from './BetAmountField';

/** A longer payout needs the whole field, so the profit moves below it. */
const MAX_INLINE_PAYOUT_LENGTH = '999,990'.length;

export function PayoutField() {
  const { t } = useTranslation();
  const [stakeText, payoutText] = useWatch<BetFormInput, ['stakeYen', 'payoutYen']>({
    name: ['stakeYen', 'payoutYen'],
  });
  const stake = parseStake(stakeText);
  const payout = parsePayout(payoutText);
  const isInline = payoutText.length <= MAX_INLINE_PAYOUT_LENGTH;
  const liveProfit = stake.isValid && payout.isValid && (
    <LiveProfit amounts={{ stakeYen: stake.value, payoutYen: payout.value }} isInline={isInline} />
  );

  return (
    <BetAmountField
      name="payoutYen"
      label={t('common.figures.payout')}
      limits={PAYOUT_LIMITS}
      trailing={isInline && liveProfit}
      shortcuts={!isInline && liveProfit}
    />
  );
}

function LiveProfit({ amounts, isInline }: { amounts: Amounts; isInline: boolean }) {
  const { t } = useTranslation();
  const profitYen = calculateProfit(amounts);
  const text = { profit: formatProfit(profitYen), rate: formatRate(calculateReturnRate(amounts)) };

  return (
    <View
      accessible
      aria-label={t('betForm.liveProfit', text)}
      style={isInline ? styles.column : styles.row}
    >
      <AppText variant="label" color={getProfitColor(profitYen)}>
        {text.profit}
      </AppText>
      <AppText variant="caption">{text.rate}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
