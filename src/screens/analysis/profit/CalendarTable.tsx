import IconArrowsSort from '@tabler/icons-react-native/IconArrowsSort';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TotalsTable } from '@/components/analysis/TotalsTable';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { RangeTotals } from '@/domain/analysis/profitSeries';
import { sortByProfit } from '@/domain/analysis/ranking';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Lists years or months. One that the period cuts short is named by its dates. */
export function CalendarTable({
  title,
  groups,
}: {
  title: string;
  groups: readonly RangeTotals[];
}) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [isRanked, setIsRanked] = useState(false);
  const order = t(`analysis.profit.orders.${isRanked ? 'best' : 'newest'}`);

  return (
    <TotalsTable
      title={title}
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
      groups={isRanked ? sortByProfit(groups) : groups}
      describeGroup={({ dateRange }) => ({
        title: formatDateRange(dateRange),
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
