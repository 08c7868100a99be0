import { z } from 'zod';

/** Each value of this request header has its own switches and accounts, for parallel tests. */
export const SCOPE_HEADER = 'stand-in-scope';

/** An omitted switch is off, so `{}` restores normal behaviour. */
export const switchesSchema = z.strictObject({
  /** Waits this long before handling a request. */
  delayMs: z.int().min(0).optional(),
  /** Answers with this status without handling the request. */
  failureStatus: z.literal([401, 503]).optional(),
  /** Handles the request, then closes the connection without a response. */
  shouldDropReply: z.boolean().optional(),
});

export type Switches = z.infer<typeof switchesSchema>;
