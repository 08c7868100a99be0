import { useTranslation } from 'react-i18next';

import { FigureCard } from '@/components/ui/FigureCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { getProfitColor } from '@/constants/theme';
import { formatInteger, formatProfit, formatRate } from '@/domain/numberFormat';
import { type BetTotals, calculateHitRate, calculateProfit, sumTotals } from '@/domain/totals';

/** The totals of the whole filtered list. dailyTotals is undefined while it loads. */
export function BetListSummary({ dailyTotals }: { dailyTotals: BetTotals[] | undefined }) {
  const { t } = useTranslation();

  if (!dailyTotals) {
    return <Skeleton cards={[{ shape: 'figures', height: 69 }]} />;
  }
  const totals = sumTotals(dailyTotals);
  const profitYen = calculateProfit(totals);

  return (
    <FigureCard
      figures={[
        { label: t('common.figures.bets'), value: formatInteger(totals.betCount) },
        { label: t('common.figures.hitRate'), value: formatRate(calculateHitRate(totals)) },
        {
          label: t('common.figures.profit'),
          value: formatProfit(profitYen),
          color: getProfitColor(profitYen),
        },
      ]}
    />
  );
}
