import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { sizes, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { listStripDates } from '@/domain/dayStrip';
import { useToday } from '@/hooks/app/useToday';
import { useMeetingCounts } from '@/hooks/races/useRaces';

import { DayButton } from './DayButton';

const MAX_DAY_COUNT = 7;
const DAY_GAP = spacing.xs;

interface DayStripProps {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

function countFittingDays(windowWidth: number): number {
  const stripWidth = windowWidth - 2 * spacing.screen;
  return Math.min(
    MAX_DAY_COUNT,
    Math.floor((stripWidth + DAY_GAP) / (sizes.touchTarget + DAY_GAP)),
  );
}

/** Up to a week of days. It moves only when selectedDate is at one of its ends or outside it. */
export function DayStrip({ selectedDate, onSelect }: DayStripProps) {
  const today = useToday();
  const dayCount = countFittingDays(useWindowDimensions().width);
  const [centerDate, setCenterDate] = useState(selectedDate);
  const dates = listStripDates(centerDate, today, dayCount);
  const meetingCountsByDate = useMeetingCounts(dates).data;

  if (selectedDate !== centerDate && !dates.slice(1, -1).includes(selectedDate)) {
    setCenterDate(selectedDate);
  }

  function selectDate(date: IsoDate) {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <View role="radiogroup" style={styles.strip}>
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          meetingCount={meetingCountsByDate?.[date] ?? 0}
          isFuture={date > today}
          isSelected={date === selectedDate}
          onPress={() => selectDate(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: DAY_GAP },
});
