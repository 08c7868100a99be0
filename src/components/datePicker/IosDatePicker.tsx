import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { toIsoDate, toLocalDate } from '@/domain/dates';
import { useLanguage } from '@/hooks/app/useLanguage';
import type { DatePickerProps } from '@/services/appServices';

/** The system calendar in a sheet. Changing the month also changes its value, so Done confirms. */
export function IosDatePicker({ title, date, maximumDate, onSelect, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display="inline"
        locale={language}
        themeVariant="dark"
        accentColor={colors.accent}
        value={toLocalDate(selectedDate)}
        maximumDate={toLocalDate(maximumDate)}
        onValueChange={(_event, localDate) => setSelectedDate(toIsoDate(localDate))}
        style={styles.calendar}
      />
      <Button label={t('common.actions.done')} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
