import { z } from 'zod';

import { BET_TYPES } from './bet';
import { parseNote, parsePayout, type ParseResult, parseStake } from './validation';

/** Returns a schema that applies parseText. The message of its issue is the parser's reason. */
export function createTextSchema<Value>(parseText: (text: string) => ParseResult<Value, string>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.isValid) {
      context.addIssue(result.reason);
      return z.NEVER;
    }
    return result.value;
  });
}

export const betFormSchema = z.object({
  betType: z.enum(BET_TYPES),
  stakeYen: createTextSchema(parseStake),
  payoutYen: createTextSchema(parsePayout),
  note: createTextSchema(parseNote),
});

export type BetFormInput = z.input<typeof betFormSchema>;
