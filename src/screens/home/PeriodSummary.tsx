import { useTranslation } from 'react-i18next';

import { ProfitSparkline } from '@/components/charts/ProfitSparkline';
import { FigureCard } from '@/components/ui/FigureCard';
import { getProfitColor } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import { formatRate } from '@/domain/numberFormat';
import { calculateProfit, calculateReturnRate, sumTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ProfitHeadline } from './ProfitHeadline';

export function PeriodSummary({ dailyTotals }: { dailyTotals: GroupTotals<'date'>[] }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const totals = sumTotals(dailyTotals);
  const profitYen = calculateProfit(totals);

  return (
    <>
      <ProfitHeadline profitYen={profitYen} betCount={totals.betCount} />
      {dailyTotals.length > 0 && <ProfitSparkline dailyTotals={dailyTotals} />}
      <FigureCard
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
    </>
  );
}
