import { z } from 'zod';

const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);

export const registrationOptionsSchema = z.object({
  challenge: z.string().min(1),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal('public-key'), alg: z.int() })),
  timeout: z.int(),
  attestation: z.literal('none'),
  authenticatorSelection: z.object({
    requireResidentKey: z.boolean(),
    residentKey: requirementSchema,
    userVerification: requirementSchema,
  }),
});

export const loginOptionsSchema = z.object({
  challenge: z.string().min(1),
  rpId: z.string(),
  timeout: z.int(),
  userVerification: requirementSchema,
});

export const sessionSchema = z
  .object({
    // userId becomes part of a database file name, so it must not contain a path separator.
    userId: z.string().regex(/^[\w-]+$/),
    token: z.string().min(1),
    expiresAt: z.iso.datetime(),
  })
  .transform(({ expiresAt, ...session }) => ({ ...session, expiresAtMs: Date.parse(expiresAt) }));

export const errorResponseSchema = z.object({ error: z.object({ code: z.string() }) });
