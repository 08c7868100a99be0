import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { type DateRange, type IsoDate, shiftDate } from '@/domain/dates';
import { STRIP_DAY_COUNT } from '@/domain/dayStrip';
import { useFormatters } from '@/hooks/useFormatters';
import { useRaceCounts } from '@/hooks/useRaces';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

interface DayStripProps {
  dateRange: DateRange;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** A week of days, with a dot for each race. */
export function DayStrip({ dateRange, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const raceCountsByDate = useRaceCounts(dateRange).data;
  const dates = Array.from({ length: STRIP_DAY_COUNT }, (_, index) =>
    shiftDate(dateRange.startDate, index),
  );

  function selectDate(date: IsoDate) {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <View role="radiogroup" style={styles.strip}>
      {dates.map((date) => {
        const raceCount = raceCountsByDate?.[date] ?? 0;
        const isSelected = date === selectedDate;
        const textColor = isSelected ? colors.inverseText : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            label={`${formatDate(date, 'weekdayMonthDay')}, ${t('common.raceCount', { count: raceCount })}`}
            onPress={() => selectDate(date)}
            hitSlop={3}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText variant="caption" color={textColor}>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="figure" color={textColor}>
              {formatDate(date, 'day')}
            </AppText>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(raceCount, MAX_DOT_COUNT) }, (_, index) => (
                <View key={index} style={styles.dot} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.selected },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE, marginTop: 3 },
  dot: { width: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.accent },
});
