import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BudgetMeter } from '@/components/budget/BudgetMeter';
import { ProfitSparkline } from '@/components/charts/ProfitSparkline';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FigureRow } from '@/components/ui/FigureRow';
import { getProfitColor, spacing } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import type { Budget } from '@/domain/budget';
import { formatRate } from '@/domain/numberFormat';
import { calculateProfit, calculateReturnRate, sumTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ProfitHeadline } from './ProfitHeadline';

interface PeriodSummaryProps {
  dailyTotals: GroupTotals<'date'>[];
  budget: Budget | null;
}

export function PeriodSummary({ dailyTotals, budget }: PeriodSummaryProps) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const totals = sumTotals(dailyTotals);
  const profitYen = calculateProfit(totals);

  return (
    <>
      <ProfitHeadline profitYen={profitYen} betCount={totals.betCount} />
      {dailyTotals.length > 0 && <ProfitSparkline dailyTotals={dailyTotals} />}
      <Card style={styles.card}>
        <FigureRow
          figures={[
            { label: t('common.figures.stake'), value: formatYen(totals.stakeYen) },
            { label: t('common.figures.payout'), value: formatYen(totals.payoutYen) },
            {
              label: t('common.figures.returnRate'),
              value: formatRate(calculateReturnRate(totals)),
              color: getProfitColor(profitYen),
            },
          ]}
        />
        {budget && (
          <>
            <Divider />
            <BudgetMeter budget={budget} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.gap },
});
