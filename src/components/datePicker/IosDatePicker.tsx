import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { toIsoDate, toLocalDate } from '@/domain/dates';
import { useLanguage } from '@/hooks/app/useLanguage';
import type { DatePickerProps } from '@/services/appServices';

import { DatePickerContainer } from './DatePickerContainer';

/**
 * The system calendar. Changing the month also changes its value, so no change closes it: in a
 * sheet Done confirms, and inline each change is selected at once.
 */
export function IosDatePicker({
  title,
  date,
  maximumDate,
  isInline,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draftDate, setDraftDate] = useState(date);
  const changeDate = isInline ? onSelect : setDraftDate;

  function confirmDraftDate() {
    onSelect(draftDate);
    onClose();
  }

  return (
    <DatePickerContainer title={title} isInline={isInline} onClose={onClose}>
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display="inline"
        locale={language}
        themeVariant="dark"
        accentColor={colors.accent}
        value={toLocalDate(isInline ? date : draftDate)}
        maximumDate={toLocalDate(maximumDate)}
        onValueChange={(_event, localDate) => changeDate(toIsoDate(localDate))}
        style={styles.calendar}
      />
      {!isInline && <Button label={t('common.actions.done')} onPress={confirmDraftDate} />}
    </DatePickerContainer>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
