import { useWatch } from 'react-hook-form';

import type { BetFormInput } from '@/domain/betForm/betFormInput';
import { parseRefund, parseStake } from '@/domain/validation';

/** Returns the form's stake less its refund, or null while either is invalid. */
export function useNetStake(): number | null {
  const [stakeText, refundText] = useWatch<BetFormInput, ['stakeText', 'refundText']>({
    name: ['stakeText', 'refundText'],
  });
  const stake = parseStake(stakeText);
  const refund = parseRefund(refundText ?? '');
  return stake.isValid && refund.isValid && refund.value <= stake.value
    ? stake.value - refund.value
    : null;
}
