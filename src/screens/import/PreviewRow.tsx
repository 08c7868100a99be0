import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { describeInvalidRow } from './importMessages';
import { ResultPairRow } from './ResultPairRow';
import type { GroupRow } from './rowGroups';
import { TicketRow } from './TicketRow';

export function PreviewRow({ row, showsFileName }: { row: GroupRow; showsFileName: boolean }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();

  if ('reason' in row) {
    const position = t('csv.rowNumber', { rowNumber: row.rowNumber });
    const reason = describeInvalidRow(row, t);
    return (
      <ListRow
        title={row.raceText === '' ? position : `${position} · ${row.raceText}`}
        subtitle={showsFileName ? `${reason}\n${row.fileName}` : reason}
        leading={<IconBadge icon={IconAlertTriangle} color={colors.loss} />}
      />
    );
  }
  if ('after' in row) {
    return <ResultPairRow pair={row} />;
  }

  const amounts =
    row.stakeYen > 0 ? [`${formatYen(row.stakeYen)} → ${formatYen(row.payoutYen)}`] : [];
  const refund = row.refundYen > 0 ? [t('csv.refund', { amount: formatYen(row.refundYen) })] : [];
  return (
    <TicketRow
      ticket={row}
      profitYen={calculateProfit(row)}
      amountsText={[...amounts, ...refund].join(' · ')}
    />
  );
}
