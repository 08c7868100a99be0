import { z } from 'zod';

/** WebAuthn's limit of 1,023 bytes, as base64url. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const bytesSchema = z.base64url().min(1);

const credentialSchema = z.object({
  id: bytesSchema.max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: bytesSchema,
  type: z.literal('public-key'),
  // iOS omits this field, and the server uses no extension.
  clientExtensionResults: z.object({}).default({}),
});

export const registrationCredentialSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: bytesSchema, attestationObject: bytesSchema }),
});

export const loginCredentialSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: bytesSchema,
    authenticatorData: bytesSchema,
    signature: bytesSchema,
    userHandle: bytesSchema,
  }),
});

export const clientDataSchema = z.object({ challenge: bytesSchema });
