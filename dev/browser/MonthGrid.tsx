import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { shiftDate, toIsoDate, toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { DatePickerProps } from '@/services/appServices';

const COLUMN_COUNT = 7;
/** Every month gets the rows of the longest one, so that the buttons above do not move. */
const ROW_COUNT = 6;

interface MonthGridProps extends Pick<DatePickerProps, 'date' | 'maximumDate' | 'onSelect'> {
  /** Local midnight on the first day of the month. */
  month: Date;
}

export function MonthGrid({ month, date, maximumDate, onSelect }: MonthGridProps) {
  const { formatDate } = useFormatters();
  const firstDate = toIsoDate(startOfWeek(month));
  const cellDates = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) =>
    shiftDate(firstDate, index),
  );

  return (
    <View style={styles.grid}>
      {cellDates.slice(0, COLUMN_COUNT).map((cellDate) => (
        <View key={cellDate} style={[styles.cell, styles.weekdayCell]}>
          <AppText variant="caption">{formatDate(cellDate, 'weekday')}</AppText>
        </View>
      ))}
      {cellDates.map((cellDate) => (
        <View key={cellDate} style={styles.cell}>
          {isSameMonth(toLocalDate(cellDate), month) && (
            <Touchable
              label={formatDate(cellDate, 'full')}
              isDisabled={cellDate > maximumDate}
              onPress={() => onSelect(cellDate)}
              style={[styles.day, cellDate === date && styles.selectedDay]}
            >
              <AppText
                variant="heading"
                color={cellDate === date ? colors.inverseText : colors.text}
              >
                {formatDate(cellDate, 'day')}
              </AppText>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gap },
  cell: { flexBasis: '14%', flexGrow: 1, alignItems: 'center', height: sizes.touchTarget },
  weekdayCell: { height: spacing.lg },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.accent },
});
