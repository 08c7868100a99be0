import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';
import type { ResultPair } from '@/csv/preview/compareBets';
import { calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { TicketRow } from './TicketRow';

/** What happens to a logged bet when a row is the same ticket. */
export function ResultPairRow({ pair: { row, before, after } }: { pair: ResultPair }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();

  function describeAmount(figure: 'stake' | 'payout', beforeYen: number, afterYen: number) {
    const change = afterYen === beforeYen ? '' : ` → ${formatYen(afterYen)}`;
    return `${t(`common.figures.${figure}`)} ${formatYen(beforeYen)}${change}`;
  }

  const refundText =
    before.stakeYen === 0
      ? t('csv.refund', { amount: formatYen(row.stakeYen) })
      : t('csv.results.deleted', { amount: formatYen(before.stakeYen) });
  const amountsText =
    after.stakeYen === 0
      ? refundText
      : [
          describeAmount('stake', before.stakeYen, after.stakeYen),
          describeAmount('payout', before.payoutYen, after.payoutYen),
        ].join('\n');

  return (
    <TicketRow
      ticket={row}
      profitYen={calculateProfit(after)}
      amountsText={amountsText}
      amountsColor={colors.info}
    />
  );
}
