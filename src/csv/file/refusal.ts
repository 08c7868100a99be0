import type { Column } from './columns';

/** The cause for which a whole file cannot be imported. */
export type Refusal =
  | { reason: 'unreadable' | 'workbook' | 'unknownEncoding' | 'empty' | 'noHeader' }
  | { reason: 'tooLarge'; maxSizeMb: number }
  | { reason: 'tooManyRows'; maxRowCount: number }
  | { reason: 'missingColumns' | 'repeatedColumn'; columns: Column[] }
  | { reason: 'unclosedQuote' | 'secondHeader'; rowNumber: number };

export type FileResult<Value> =
  { isValid: true; value: Value } | { isValid: false; refusal: Refusal };

export function refuseFile(refusal: Refusal): FileResult<never> {
  return { isValid: false, refusal };
}
