import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { getProfitColor } from '@/constants/theme';
import { formatProfit, MINUS_SIGN } from '@/domain/numberFormat';
import { type Amounts, calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The change in the account's totals. A refund or a corrected payout can make one negative. */
export function AddedFigures({ amounts }: { amounts: Amounts }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const profitYen = calculateProfit(amounts);
  const formatChange = (changeYen: number) =>
    (changeYen < 0 ? MINUS_SIGN : '') + formatYen(Math.abs(changeYen));

  return (
    <FigureRow
      figures={[
        { label: t('common.figures.stake'), value: formatChange(amounts.stakeYen) },
        { label: t('common.figures.payout'), value: formatChange(amounts.payoutYen) },
        {
          label: t('common.figures.profit'),
          value: formatProfit(profitYen),
          color: getProfitColor(profitYen),
        },
      ]}
    />
  );
}
