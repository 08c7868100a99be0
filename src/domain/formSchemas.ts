import { z } from 'zod';

import { BET_TYPES } from './bet';
import { GRADES, SURFACES } from './race';
import {
  parseDistance,
  parseNote,
  parsePayout,
  parseRaceName,
  type ParseResult,
  parseStake,
} from './validation';

/** Returns a schema that applies parseText. The message of its issue is the parser's reason. */
function createTextSchema<Value>(parseText: (text: string) => ParseResult<Value, string>) {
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

export const raceFormSchema = z.object({
  date: z.iso.date(),
  courseId: z.string(),
  raceNumber: z.number().nullable(),
  typedName: createTextSchema(parseRaceName),
  surface: z.enum(SURFACES).nullable().pipe(z.enum(SURFACES)),
  distanceM: createTextSchema(parseDistance),
  grade: z.enum(GRADES).nullable(),
});

export type RaceFormInput = z.input<typeof raceFormSchema>;
export type RaceFormOutput = z.output<typeof raceFormSchema>;
