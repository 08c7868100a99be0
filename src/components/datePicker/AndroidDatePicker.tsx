import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toIsoDate, toLocalDate } from '@/domain/dates';
import type { DatePickerProps } from '@/services/appServices';

/**
 * Opens the system dialog once. The library's component would reopen it on every render of the
 * parent, which resets the user's selection.
 */
export function AndroidDatePicker({ date, maximumDate, onSelect, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(date),
      maximumDate: toLocalDate(maximumDate),
      onValueChange: (_event, localDate) => {
        onSelect(toIsoDate(localDate));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
