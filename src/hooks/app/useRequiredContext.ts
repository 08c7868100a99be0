import { type Context, use } from 'react';

/** Returns the value of context, and throws when its provider is not an ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`Missing context value: expected ${providerName} as an ancestor`);
  }
  return value;
}
