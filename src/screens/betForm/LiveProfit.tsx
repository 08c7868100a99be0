import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getProfitColor, spacing } from '@/constants/theme';
import { formatProfit, formatRate } from '@/domain/numberFormat';
import { type Amounts, calculateProfit, calculateReturnRate } from '@/domain/totals';

export function LiveProfit({ amounts, isInline }: { amounts: Amounts; isInline: boolean }) {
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
