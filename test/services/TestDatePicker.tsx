import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/appServices';

/** A text input in place of the native picker. Like that picker, it rejects a date after maximumDate. */
export function TestDatePicker({ maximumDate, onSelect, onClose }: DatePickerProps) {
  function selectDate(date: string) {
    if (date <= maximumDate) {
      onSelect(date);
    }
    onClose();
  }

  return <TextInput aria-label="Date picker" onChangeText={selectDate} />;
}
