import { useTranslation } from 'react-i18next';

import type { IntegerErrorReason, IntegerLimits } from '@/domain/validation';

import { useFormatters } from './useFormatters';

/** Returns a function that formats the error of an invalid amount, such as "Multiples of 100". */
export function useAmountErrorText() {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();

  return (reason: IntegerErrorReason, { min, max, step }: IntegerLimits): string =>
    t(`entry.errors.amount.${reason}`, { min: formatYen(min), max: formatYen(max), step });
}
