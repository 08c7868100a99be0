import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { RaceProfitLine } from '@/components/RaceProfitLine';
import { AppText } from '@/components/ui/AppText';
import { rowStyles } from '@/components/ui/rowStyles';
import type { Ticket } from '@/csv/rows/ticketReader';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface TicketRowProps {
  ticket: Ticket;
  profitYen: number;
  amountsText: string;
  amountsColor?: string;
}

/** A row of a file, under the name and grade of the race that it matched. */
export function TicketRow({ ticket, profitYen, amountsText, amountsColor }: TicketRowProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { race, betType, note } = ticket;
  const details = [formatDate(race.date, 'yearMonthDay'), t(`common.betTypes.${betType}`), note];

  return (
    <View accessible style={rowStyles.row}>
      <RaceBadge race={race} />
      <View style={rowStyles.text}>
        <RaceProfitLine raceName={race.name[language]} profitYen={profitYen} />
        <AppText variant="caption" numberOfLines={1}>
          {details.filter((detail) => detail !== '').join(' · ')}
        </AppText>
        <AppText variant="caption" color={amountsColor}>
          {amountsText}
        </AppText>
      </View>
    </View>
  );
}
