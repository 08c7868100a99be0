import type { PropsWithChildren } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/services/appServices';

type DatePickerContainerProps = PropsWithChildren<
  Pick<DatePickerProps, 'title' | 'isInline' | 'onClose'>
>;

/** Puts a calendar in a sheet, unless isInline. */
export function DatePickerContainer({ isInline, ...sheetProps }: DatePickerContainerProps) {
  return isInline ? sheetProps.children : <Sheet isOpen {...sheetProps} />;
}
