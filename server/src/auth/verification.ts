import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';

import type { Config } from '../config';
import { ApiError, describeError } from '../errors';
import { clientDataSchema } from './credentialSchemas';

/** Returns the challenge that clientDataJSON claims to answer. */
export function readChallenge(clientDataJSON: string): string {
  try {
    return clientDataSchema.parse(decodeClientDataJSON(clientDataJSON)).challenge;
  } catch {
    throw new ApiError(
      'invalid_request',
      'body.response.clientDataJSON: expected JSON with a base64url challenge',
    );
  }
}

/** Returns the verification options that both ceremonies share. */
export function createExpectations(config: Config, challenge: string) {
  const iosOrigin = `https://${config.RP_ID}`;
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map(formatAndroidOrigin);
  return {
    expectedChallenge: challenge,
    expectedRPID: config.RP_ID,
    expectedOrigin: [iosOrigin, ...androidOrigins],
    requireUserVerification: true,
  };
}

function formatAndroidOrigin(fingerprint: string): string {
  const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
}

/**
 * Returns the result of verifyResponse if it is verified, and throws verification_failed otherwise.
 * SimpleWebAuthn throws for most failures, but returns `verified: false` for a bad signature.
 */
export async function runVerification<Result extends { verified: boolean }>(
  verifyResponse: () => Promise<Result>,
): Promise<Result & { verified: true }> {
  let result: Result;
  try {
    result = await verifyResponse();
  } catch (error) {
    throw new ApiError('verification_failed', describeError(error));
  }
  if (!result.verified) {
    throw new ApiError('verification_failed', 'The signature does not match the public key');
  }
  return { ...result, verified: result.verified };
}
