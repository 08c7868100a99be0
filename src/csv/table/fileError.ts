/** The cause for which a whole file cannot be imported. */
export type FileError =
  | { reason: 'unreadable' | 'workbook' | 'image' | 'pdf' | 'damagedText' | 'empty' | 'notATable' }
  | { reason: 'tooLarge'; maxSizeMb: number }
  | { reason: 'tooManyRows'; maxRowCount: number }
  | { reason: 'unclosedQuote' | 'secondHeader'; rowNumber: number };

export type FileResult<Value> =
  { isValid: true; value: Value } | { isValid: false; error: FileError };

export interface FailedFile {
  name: string;
  error: FileError;
}

export function createErrorResult(error: FileError): FileResult<never> {
  return { isValid: false, error };
}
