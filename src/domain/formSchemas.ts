import { z } from 'zod';

import type { ParseResult } from './validation';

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
