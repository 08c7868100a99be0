import type { SecureStorage } from '@/services/appServices';
import {
  type LoginCredential,
  type PasskeyClient,
  PasskeyError,
  type PasskeyErrorReason,
} from '@/services/passkeyClient';
import { getUserHandle } from '@/services/session/orphanedRecords';
import { deriveUserId } from '@dev/authServer/userId';
import { getDemoCredentialId } from '@dev/demoAccount';

import { addPasskey, type FakePasskey, listPasskeys } from './passkeyStore';

/** Valid base64url. The stand-in server checks only the form of a credential. */
const CANNED_BYTES = 'ZmFrZQ';

export interface ChooserRequest {
  ceremony: 'create' | 'get';
  passkeys: FakePasskey[];
}

export type ChooserResult = FakePasskey | PasskeyErrorReason;

export type ShowChooser = (request: ChooserRequest) => Promise<ChooserResult>;

interface FakePasskeyClientOptions {
  secureStorage: SecureStorage;
  createUuid: () => string;
  showChooser: ShowChooser;
}

export function createLoginCredential(credentialId: string): LoginCredential {
  return {
    id: credentialId,
    response: {
      clientDataJSON: CANNED_BYTES,
      authenticatorData: CANNED_BYTES,
      signature: CANNED_BYTES,
      userHandle: getUserHandle(deriveUserId(credentialId)),
    },
  };
}

/** Returns canned credentials. showChooser replaces the system's passkey sheet. */
export function createFakePasskeyClient({
  secureStorage,
  createUuid,
  showChooser,
}: FakePasskeyClientOptions): PasskeyClient {
  async function choosePasskey(request: ChooserRequest): Promise<FakePasskey> {
    const result = await showChooser(request);
    if (typeof result === 'string') {
      throw new PasskeyError(result);
    }
    return result;
  }

  return {
    isSupported: () => true,

    async create({ user }) {
      const credentialId = createUuid();
      const passkeys = [{ credentialId, label: user.name }];
      await addPasskey(secureStorage, await choosePasskey({ ceremony: 'create', passkeys }));
      return {
        id: credentialId,
        rawId: credentialId,
        response: { clientDataJSON: CANNED_BYTES, attestationObject: CANNED_BYTES },
      };
    },

    async get({ allowCredentials }) {
      const passkeys = [
        ...(await listPasskeys(secureStorage)),
        {
          credentialId: await getDemoCredentialId({ secureStorage, createUuid }),
          label: 'Demo account',
        },
      ].filter(
        ({ credentialId }) => allowCredentials?.some(({ id }) => id === credentialId) ?? true,
      );
      const { credentialId } = await choosePasskey({ ceremony: 'get', passkeys });
      return createLoginCredential(credentialId);
    },
  };
}
