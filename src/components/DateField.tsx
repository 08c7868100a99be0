import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface DateFieldProps {
  label: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
  trailing?: ReactNode;
}

/** Shows date, and opens the platform's date picker, which offers no future date. */
export function DateField({ label, date, onChange, trailing }: DateFieldProps) {
  const { DatePicker } = useServices();
  const today = useToday();
  const dateText = useFormatters().formatDate(date, 'full');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(selectedDate: IsoDate) {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <FieldFrame style={styles.frame}>
      <Touchable
        label={`${label}: ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <IconCalendar size={20} color={colors.text} />
        <AppText variant="heading" style={styles.date}>
          {dateText}
        </AppText>
      </Touchable>
      {trailing}
      {isPickerOpen && (
        <DatePicker
          title={label}
          date={date}
          maximumDate={today}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 5 },
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { flex: 1, paddingVertical: spacing.xs },
});
