import { randomUUID } from 'node:crypto';

import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type RegistrationResponseJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { cose, decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';

import { type Context, getCurrentTime } from '../context';
import { createAccount } from '../database/accounts';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, saveChallenge } from '../database/challenges';
import { createSession, type Session } from '../database/sessions';
import { ApiError } from '../errors';
import { createExpectations, readChallenge, runVerification } from './verification';

const SUPPORTED_ALGORITHM_IDS = [cose.COSEALG.ES256, cose.COSEALG.RS256];

export async function createRegistrationOptions(
  context: Context,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const pendingUserId = randomUUID();
  const label = formatPasskeyLabel(pendingUserId, getCurrentTime(context));
  const options = await generateRegistrationOptions({
    rpID: context.config.RP_ID,
    rpName: 'Hanasa',
    userID: Buffer.from(pendingUserId),
    userName: label,
    userDisplayName: label,
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: 'none',
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
  const { challenge } = options;
  await saveChallenge(context, { challenge, ceremony: 'registration', pendingUserId });
  return options;
}

export async function verifyRegistration(
  context: Context,
  attestation: RegistrationResponseJSON,
): Promise<Session> {
  const challenge = readChallenge(attestation.response.clientDataJSON);
  const { pendingUserId } = await consumeChallenge(context, 'registration', challenge);

  const { registrationInfo } = await runVerification(() => {
    assertAttestationFormat(attestation.response.attestationObject);
    return verifyRegistrationResponse({
      ...createExpectations(context.config, challenge),
      response: attestation,
      supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
    });
  });
  if (registrationInfo.credential.id !== attestation.id) {
    throw new ApiError('verification_failed', 'id is not the credential id in attestationObject');
  }

  await createAccount(context, pendingUserId, registrationInfo.credential);
  return createSession(context, pendingUserId);
}

/** Accounts have no name, so the passkey sheet tells them apart by creation date and id prefix. */
function formatPasskeyLabel(userId: string, createdAt: Date): string {
  const date = createdAt.toLocaleDateString('ja-JP', { timeZone: 'Asia/Tokyo' });
  return `Hanasa ${date} ${userId.slice(0, 4).toUpperCase()}`;
}

/**
 * A request for no attestation yields only "none" or "packed". To verify some other formats,
 * SimpleWebAuthn would download revocation lists from URLs in the client's certificates.
 */
function assertAttestationFormat(attestationObject: string): void {
  const format = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject)).get('fmt');
  if (format !== 'none' && format !== 'packed') {
    throw new Error(`Unexpected attestation format "${format}", expected "none" or "packed"`);
  }
}
