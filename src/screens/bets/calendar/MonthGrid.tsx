import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { listMonthWeeks } from '@/domain/calendar';
import { type DateRange, isDateInRange, type IsoDate } from '@/domain/dates';
import type { DailyTotals } from '@/hooks/bets/useBetQueries';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { DayCell } from './DayCell';

interface MonthGridProps {
  monthRange: DateRange;
  /** The days that have bets. */
  days: DailyTotals[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ monthRange, days, selectedDate, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weeks = listMonthWeeks(monthRange.startDate);

  return (
    <View role="radiogroup" aria-label={t('bets.calendar.days')}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="caption" align="center" style={styles.column}>
            {formatDate(date, 'weekday').charAt(0)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {isDateInRange(date, monthRange) && (
                <DayCell
                  date={date}
                  totals={days.find((day) => day.date === date)}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
