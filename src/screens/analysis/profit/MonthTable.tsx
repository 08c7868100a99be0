import IconArrowsSort from '@tabler/icons-react-native/IconArrowsSort';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { MonthTotals } from '@/domain/analysis/profitSeries';
import { sortByReturnRate } from '@/domain/analysis/ranking';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { TotalsTable } from '@/screens/analysis/TotalsTable';

export function MonthTable({ months }: { months: readonly MonthTotals[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isRanked, setIsRanked] = useState(false);
  const order = t(`analysis.profit.orders.${isRanked ? 'best' : 'newest'}`);

  return (
    <TotalsTable
      title={t('analysis.profit.table')}
      orderControl={
        <Touchable
          label={t('analysis.profit.changeOrder', { order })}
          onPress={() => setIsRanked(!isRanked)}
          style={styles.orderButton}
        >
          <IconArrowsSort size={14} color={colors.text} />
          <AppText variant="control">{order}</AppText>
        </Touchable>
      }
      groups={isRanked ? sortByReturnRate(months) : months}
      describeGroup={({ dateRange }) => ({
        title: formatDate(dateRange.startDate, 'yearMonth'),
        filter: { dateRange },
      })}
    />
  );
}

const styles = StyleSheet.create({
  orderButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.gap,
  },
});
