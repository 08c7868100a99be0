import { Passkey } from 'react-native-passkey';

import {
  type PasskeyClient,
  PasskeyError,
  type PasskeyErrorReason,
} from '@/services/passkeyClient';

/** The library's rejection is no Error: it is an object whose `error` field holds a code. */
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
  create: (options) => Passkey.create(options).catch(throwPasskeyError),
  get: (options) => Passkey.get(options).catch(throwPasskeyError),
};
