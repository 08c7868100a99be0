import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';

import type { Context } from '../context';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, saveChallenge } from '../database/challenges';
import { getCredential, updateCounter } from '../database/credentials';
import { createSession, type Session } from '../database/sessions';
import { ApiError } from '../errors';
import { createExpectations, readChallenge, runVerification } from './verification';

export async function createLoginOptions(
  context: Context,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: context.config.RP_ID,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  const { challenge } = options;
  await saveChallenge(context, { challenge, ceremony: 'login', pendingUserId: null });
  return options;
}

export async function verifyLogin(
  context: Context,
  assertion: AuthenticationResponseJSON,
): Promise<Session> {
  const challenge = readChallenge(assertion.response.clientDataJSON);
  await consumeChallenge(context, 'login', challenge);

  const credential = await getCredential(context, assertion.id);
  // SimpleWebAuthn leaves this check to the caller.
  if (assertion.response.userHandle !== isoBase64URL.fromUTF8String(credential.userId)) {
    throw new ApiError('verification_failed', 'userHandle is not the owner of the credential');
  }

  const { authenticationInfo } = await runVerification(() =>
    verifyAuthenticationResponse({
      ...createExpectations(context.config, challenge),
      response: assertion,
      credential,
    }),
  );

  await updateCounter(context, credential.id, authenticationInfo.newCounter);
  return createSession(context, credential.userId);
}
