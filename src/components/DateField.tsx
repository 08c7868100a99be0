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
import { useIsVeryNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

interface DateFieldProps {
  label: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
  trailing?: ReactNode;
  /** Required inside a Sheet. See DatePickerProps. */
  isInline?: boolean;
}

/** Shows date, and opens the platform's date picker, which offers no future date. */
export function DateField({ label, date, onChange, trailing, isInline = false }: DateFieldProps) {
  const { DatePicker } = useServices();
  const today = useToday();
  const { formatDate } = useFormatters();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <FieldFrame style={styles.frame}>
        <Touchable
          label={`${label}: ${formatDate(date, 'full')}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.button}
        >
          <IconCalendar size={20} color={colors.text} />
          <AppText variant="heading" style={styles.date}>
            {formatDate(date, isVeryNarrow && trailing ? 'compactYearMonthDay' : 'full')}
          </AppText>
        </Touchable>
        {trailing}
      </FieldFrame>
      {isPickerOpen && (
        <DatePicker
          title={label}
          date={date}
          maximumDate={today}
          isInline={isInline}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 5 },
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { flex: 1, paddingVertical: spacing.xs },
});
