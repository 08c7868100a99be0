import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/appServices';

/** A text input in place of the native picker. Like that picker, it refuses a date after maximumDate. */
export function TestDatePicker({ maximumDate, onSelect, onCancel }: DatePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(date) => (date <= maximumDate ? onSelect(date) : onCancel())}
    />
  );
}
