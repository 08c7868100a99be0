import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BudgetMeter } from '@/components/budget/BudgetMeter';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FigureRow } from '@/components/ui/FigureRow';
import { spacing } from '@/constants/theme';
import { shiftDate } from '@/domain/dates';
import { getMonthRange } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import { useTotals } from '@/hooks/bets/useTotals';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The stakes of this month and the last, and what limitYen would leave of this one. */
export function BudgetPreview({ limitYen }: { limitYen: number | null }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const dateRange = getMonthRange(useToday());
  const thisMonth = useTotals({ dateRange }).data;
  const lastMonth = useTotals({
    dateRange: getMonthRange(shiftDate(dateRange.startDate, -1)),
  }).data;

  if (!thisMonth || !lastMonth) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          { label: t('budget.thisMonth'), value: formatYen(thisMonth.stakeYen) },
          { label: t('budget.lastMonth'), value: formatYen(lastMonth.stakeYen) },
        ]}
      />
      {limitYen !== null && (
        <>
          <Divider />
          <BudgetMeter budget={{ limitYen, dateRange, stakeYen: thisMonth.stakeYen }} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
