import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { getProfitColor } from '@/constants/theme';
import { formatProfit, formatRate } from '@/domain/numberFormat';
import { type BetTotals, calculateProfit, calculateReturnRate } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The stake, return rate and profit of a list or a month. */
export function TotalsFigures({ totals }: { totals: BetTotals }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const profitYen = calculateProfit(totals);

  return (
    <FigureRow
      figures={[
        { label: t('common.figures.stake'), value: formatYen(totals.stakeYen) },
        { label: t('common.figures.returnRate'), value: formatRate(calculateReturnRate(totals)) },
        {
          label: t('common.figures.profit'),
          value: formatProfit(profitYen),
          color: getProfitColor(profitYen),
        },
      ]}
    />
  );
}
