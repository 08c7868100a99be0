import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, getProfitColor, radii, spacing } from '@/constants/theme';
import { formatProfit } from '@/domain/numberFormat';
import { type BetTotals, calculateProfit } from '@/domain/totals';

export function TodayProfit({ totals }: { totals: BetTotals }) {
  const { t } = useTranslation();
  const profitYen = calculateProfit(totals);
  const profitText = formatProfit(profitYen);
  const betCountText = t('common.betCount', { count: totals.betCount });

  return (
    <View
      accessible
      aria-label={`${t('home.today')} ${profitText}, ${betCountText}`}
      style={styles.pill}
    >
      <AppText variant="control">{t('home.today')}</AppText>
      <AppText variant="control" color={getProfitColor(profitYen)}>
        {profitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
