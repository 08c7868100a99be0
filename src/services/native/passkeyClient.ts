import { Passkey } from 'react-native-passkey';

import {
  type PasskeyClient,
  PasskeyError,
  type PasskeyErrorReason,
} from '@/services/passkeyClient';

/** The library rejects with a plain object whose `error` field holds a code. */
function getErrorReason(rejection: unknown): PasskeyErrorReason {
  const code = rejection instanceof Object && 'error' in rejection ? rejection.error : undefined;
  switch (code) {
    // iOS also reports this when the user closes a sheet that had no passkey to offer.
    case 'UserCancelled':
      return 'cancelled';
    case 'NoCredentials':
      return 'noCredentials';
    // NoCreateOption means that Android has no credential provider that can store a passkey.
    case 'NotSupported':
    case 'NoCreateOption':
      return 'unsupported';
    default:
      return 'failed';
  }
}

function throwPasskeyError(rejection: unknown): never {
  throw new PasskeyError(getErrorReason(rejection), { cause: rejection });
}

export const nativePasskeyClient: PasskeyClient = {
  isSupported: () => Passkey.isSupported(),
  // On iOS the library asks a security key for direct attestation, which the server may reject.
  create: (options) => Passkey.createPlatformKey(options).catch(throwPasskeyError),
  get: (options) => Passkey.get(options).catch(throwPasskeyError),
};
