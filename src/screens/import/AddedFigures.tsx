import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { getProfitColor } from '@/constants/theme';
import { formatProfit, MINUS_SIGN } from '@/domain/numberFormat';
import { type Amounts, calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The change in the account's totals. Refunds of logged bets can make the stake negative. */
export function AddedFigures({ amounts }: { amounts: Amounts }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const profitYen = calculateProfit(amounts);
  const stakeSign = amounts.stakeYen < 0 ? MINUS_SIGN : '';

  return (
    <FigureRow
      figures={[
        {
          label: t('common.figures.stake'),
          value: stakeSign + formatYen(Math.abs(amounts.stakeYen)),
        },
        { label: t('common.figures.payout'), value: formatYen(amounts.payoutYen) },
        {
          label: t('common.figures.profit'),
          value: formatProfit(profitYen),
          color: getProfitColor(profitYen),
        },
      ]}
    />
  );
}
