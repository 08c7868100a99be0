import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconChevronsLeft from '@tabler/icons-react-native/IconChevronsLeft';
import IconChevronsRight from '@tabler/icons-react-native/IconChevronsRight';
import { addMonths } from 'date-fns/addMonths';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePickerContainer } from '@/components/datePicker/DatePickerContainer';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { type IsoDate, toIsoDate, toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { DatePickerProps } from '@/services/appServices';

import { MonthGrid } from './MonthGrid';

/** Stands in for the system date picker, which has no web build. */
export function BrowserDatePicker({
  title,
  isInline,
  onSelect,
  onClose,
  ...gridProps
}: DatePickerProps) {
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(() => startOfMonth(toLocalDate(gridProps.date)));
  const lastMonth = startOfMonth(toLocalDate(gridProps.maximumDate));

  function selectDate(date: IsoDate) {
    onSelect(date);
    onClose();
  }

  function getStepProps(monthCount: number) {
    return {
      variant: 'plain' as const,
      isDisabled: monthCount > 0 && month >= lastMonth,
      onPress: () => setMonth(min([addMonths(month, monthCount), lastMonth])),
    };
  }

  return (
    <DatePickerContainer title={title} isInline={isInline} onClose={onClose}>
      <View style={styles.header}>
        <IconButton label="Previous year" icon={IconChevronsLeft} {...getStepProps(-12)} />
        <IconButton label="Previous month" icon={IconChevronLeft} {...getStepProps(-1)} />
        <AppText variant="heading" align="center" style={styles.month}>
          {formatDate(toIsoDate(month), 'yearMonth')}
        </AppText>
        <IconButton label="Next month" icon={IconChevronRight} {...getStepProps(1)} />
        <IconButton label="Next year" icon={IconChevronsRight} {...getStepProps(12)} />
      </View>
      <MonthGrid month={month} onSelect={selectDate} {...gridProps} />
    </DatePickerContainer>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.gap },
  month: { flex: 1 },
});
