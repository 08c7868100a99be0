import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { Clock } from '@/services/appServices';

import { createErrorReply, type Reply } from './replies';
import { deriveUserId } from './userId';

const FIXED_CHALLENGE = Buffer.from('hanasa-stand-in-challenge').toString('base64url');
const RP_ID = 'localhost';
const CEREMONY_TIMEOUT_MS = 5 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const ES256_ALGORITHM_ID = -7;

/** `stand-in.<userId>.<nonce>`. A token names its user, so it stays valid after a restart. */
const TOKEN_PATTERN = /^stand-in\.([\w-]+)\.[\w-]+$/;

const fieldSchema = z.string().regex(/^[\w-]+$/);
const registrationSchema = z.object({
  id: fieldSchema,
  response: z.object({ clientDataJSON: fieldSchema, attestationObject: fieldSchema }),
});
const loginSchema = z.object({
  id: fieldSchema,
  response: z.object({
    clientDataJSON: fieldSchema,
    authenticatorData: fieldSchema,
    signature: fieldSchema,
  }),
});

const NO_CONTENT: Reply = { status: 204 };
const INVALID_SESSION = createErrorReply('invalid_session', 'The token is revoked or unknown');

export interface RouteRequest {
  token: string;
  body: unknown;
}

/** Handlers by `<method> <path>`. A handler throws a ZodError for a malformed body. */
type Routes = Record<string, (request: RouteRequest) => Reply>;

/** Returns the API's routes over a new in-memory state. It records only deletions and revocations. */
export function createRoutes(clock: Clock): Routes {
  const deletedUserIds = new Set<string>();
  const revokedTokens = new Set<string>();
  const deletionTokens = new Set<string>();

  function findUserId(token: string): string | null {
    const userId = TOKEN_PATTERN.exec(token)?.[1];
    return !userId || revokedTokens.has(token) || deletedUserIds.has(userId) ? null : userId;
  }

  function createSessionReply(userId: string, token: string): Reply {
    const expiresAt = new Date(clock.getTimeMs() + SESSION_LIFETIME_MS);
    return { status: 200, body: { userId, token, expiresAt } };
  }

  return {
    'POST /auth/register/options': createRegistrationOptionsReply,
    'POST /auth/register/verify': ({ body }) => {
      const userId = deriveUserId(registrationSchema.parse(body).id);
      deletedUserIds.delete(userId);
      return createSessionReply(userId, createToken(userId));
    },
    'POST /auth/login/options': createLoginOptionsReply,
    'POST /auth/login/verify': ({ body }) => {
      const userId = deriveUserId(loginSchema.parse(body).id);
      return deletedUserIds.has(userId)
        ? createErrorReply('unknown_credential', 'No account has this credential id')
        : createSessionReply(userId, createToken(userId));
    },
    'POST /auth/refresh': ({ token }) => {
      const userId = findUserId(token);
      return userId ? createSessionReply(userId, token) : INVALID_SESSION;
    },
    'POST /auth/logout': ({ token }) => {
      revokedTokens.add(token);
      return NO_CONTENT;
    },
    'DELETE /account': ({ token }) => {
      const userId = findUserId(token);
      if (userId) {
        deletedUserIds.add(userId);
        deletionTokens.add(token);
      }
      return deletionTokens.has(token) ? NO_CONTENT : INVALID_SESSION;
    },
  };
}

function createToken(userId: string): string {
  return `stand-in.${userId}.${randomUUID()}`;
}

function createRegistrationOptionsReply(): Reply {
  const userHandle = randomUUID();
  const name = `Hanasa ${userHandle.slice(0, 6).toUpperCase()}`;
  return {
    status: 200,
    body: {
      challenge: FIXED_CHALLENGE,
      rp: { id: RP_ID, name: 'Hanasa' },
      user: { id: Buffer.from(userHandle).toString('base64url'), name, displayName: name },
      pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM_ID }],
      timeout: CEREMONY_TIMEOUT_MS,
      attestation: 'none',
      authenticatorSelection: {
        requireResidentKey: true,
        residentKey: 'required',
        userVerification: 'required',
      },
    },
  };
}

function createLoginOptionsReply(): Reply {
  return {
    status: 200,
    body: {
      challenge: FIXED_CHALLENGE,
      rpId: RP_ID,
      timeout: CEREMONY_TIMEOUT_MS,
      userVerification: 'required',
    },
  };
}
