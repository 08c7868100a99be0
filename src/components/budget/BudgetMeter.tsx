import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { Budget } from '@/domain/budget';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** What is left of a month's budget, or by how much it is exceeded, above a bar. */
export function BudgetMeter({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const { formatDate, formatYen } = useFormatters();
  const { limitYen, stakeYen, dateRange } = budget;
  const isExceeded = stakeYen > limitYen;
  const limitText = t('budget.limitOfMonth', {
    month: formatDate(dateRange.startDate, 'month'),
    limit: formatYen(limitYen),
  });
  const balanceText = t(isExceeded ? 'budget.exceeded' : 'budget.left', {
    amount: formatYen(Math.abs(limitYen - stakeYen)),
  });

  return (
    <View accessible aria-label={`${limitText}, ${balanceText}`} style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="caption">{limitText}</AppText>
        <AppText variant="label" color={isExceeded ? colors.warning : colors.text}>
          {balanceText}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${Math.min(100, (stakeYen * 100) / limitYen)}%` },
            isExceeded && styles.exceededBar,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.chip },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.info },
  exceededBar: { backgroundColor: colors.warning },
});
