import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/DateField';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/app/useToday';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { DayStrip } from './DayStrip';

interface DateSelectorProps {
  date: IsoDate;
  /** Undefined returns to today. */
  onChange: (date: IsoDate | undefined) => void;
}

/** The date field over the day strip. A press on a future day shows a notice and keeps date. */
export function DateSelector({ date, onChange }: DateSelectorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [pressedDate, setPressedDate] = useState<IsoDate>();

  function selectDate(newDate: IsoDate | undefined) {
    setPressedDate(newDate);
    if (newDate === undefined || newDate <= today) {
      onChange(newDate);
    }
  }

  return (
    <>
      <DateField
        label={t('entry.chooseRace.date')}
        date={date}
        onChange={selectDate}
        trailing={
          date !== today && (
            <Chip
              label={t('entry.chooseRace.today')}
              onPress={() => selectDate(undefined)}
              style={styles.todayChip}
            />
          )
        }
      />
      <DayStrip selectedDate={date} onSelect={selectDate} />
      {pressedDate !== undefined && pressedDate > today && (
        <Notice
          tone="info"
          message={t('entry.chooseRace.futureDay', {
            date: formatDate(pressedDate, 'weekdayMonthDay'),
          })}
          onClose={() => setPressedDate(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  todayChip: { borderRadius: 11 },
});
