import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, getProfitColor, spacing } from '@/constants/theme';
import { formatProfit } from '@/domain/numberFormat';

/** The longest text that fits a 320 pt screen in the display size at the largest text size. */
const MAX_DISPLAY_LENGTH = '+9,999,999'.length;
const MAX_DISPLAY_SCALE = 1.2;

export function ProfitHeadline({ profitYen, betCount }: { profitYen: number; betCount: number }) {
  const { t } = useTranslation();
  const profitText = formatProfit(profitYen);
  const profitLabel = t('common.figures.profit');
  const betCountText = t('common.betCount', { count: betCount });

  return (
    <View accessible aria-label={`${profitLabel} ${profitText}, ${betCountText}`}>
      <AppText color={colors.secondaryText}>
        {betCount === 0 ? profitLabel : `${profitLabel} · ${betCountText}`}
      </AppText>
      <View style={styles.amount}>
        <AppText
          variant={profitText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          color={getProfitColor(profitYen)}
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
        >
          {profitText}
        </AppText>
        <AppText variant="heading" color={colors.secondaryText}>
          {t('home.currency')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
