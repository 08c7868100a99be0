import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { AppText } from '@/components/ui/AppText';
import { getProfitColor, spacing } from '@/constants/theme';
import type { Ticket } from '@/csv/rows/ticketReader';
import { formatProfit } from '@/domain/numberFormat';
import { useFormatters } from '@/hooks/useFormatters';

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
    <View accessible style={styles.row}>
      <RaceBadge grade={race.grade} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={1} style={styles.text}>
            {race.name[language]}
          </AppText>
          <AppText variant="heading" color={getProfitColor(profitYen)}>
            {formatProfit(profitYen)}
          </AppText>
        </View>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
