import { z } from 'zod';

import { BET_TYPES, type BetDetails, type BetType } from '@/domain/bet';
import { createTextSchema } from '@/domain/formSchemas';
import { isSelectionComplete } from '@/domain/selection/expandSelection';
import { readSelection } from '@/domain/selection/parseSelection';
import {
  MAX_SELECTION_TEXT_LENGTH,
  type Selection,
  TICKET_RULES,
} from '@/domain/selection/selection';
import {
  parseNote,
  parsePayout,
  parseRefund,
  type ParseResult,
  parseStake,
  parseText,
} from '@/domain/validation';

import { type EnteredSelection, getSelection } from './betFormInput';

function checkSelection(
  selection: Selection | null,
  betType: BetType,
): ParseResult<Selection | null, 'tooLong' | 'incomplete'> {
  if (selection?.method === 'text') {
    const text = parseText(selection.text, MAX_SELECTION_TEXT_LENGTH);
    return text.isValid ? { isValid: true, value: readSelection(text.value, betType) } : text;
  }
  const rules = TICKET_RULES[betType];
  return selection && rules && !isSelectionComplete(selection, rules)
    ? { isValid: false, reason: 'incomplete' }
    : { isValid: true, value: selection };
}

/** Parses a BetFormInput. The message of each issue is a reason code, which its field translates. */
export const betFormSchema = z
  .object({
    betType: z.enum(BET_TYPES),
    enteredSelection: z.custom<EnteredSelection | null>(),
    unitStakeYen: z.number().nullable(),
    stakeText: createTextSchema(parseStake),
    isStakeCarriedOver: z.boolean(),
    payoutText: createTextSchema(parsePayout),
    refundText: createTextSchema(parseRefund).nullable(),
    pendingOverride: z.boolean().nullable(),
    note: createTextSchema(parseNote),
  })
  .transform((fields, context): Omit<BetDetails, 'isPending'> => {
    const { betType, stakeText: grossStakeYen, payoutText: payoutYen, note } = fields;
    const refundYen = fields.refundText ?? 0;
    const stakeYen = grossStakeYen - refundYen;
    const selection = checkSelection(getSelection(fields), betType);

    function rejectField(name: keyof typeof fields, reason: string): never {
      context.addIssue({ code: 'custom', path: [name], message: reason });
      return z.NEVER;
    }

    if (!selection.isValid) {
      return rejectField('enteredSelection', selection.reason);
    }
    if (stakeYen < 0) {
      return rejectField('refundText', 'aboveStake');
    }
    if (stakeYen === 0 && payoutYen > 0) {
      return rejectField('payoutText', 'fullyRefunded');
    }
    return { betType, selection: selection.value, stakeYen, refundYen, payoutYen, note };
  });

export type BetFormOutput = z.output<typeof betFormSchema>;
