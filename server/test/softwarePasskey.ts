import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';

import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

import { TEST_ENVIRONMENT } from './testEnvironment';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;
const AAGUID = Buffer.alloc(16);

/** What a genuine synced passkey reports. A rejection test overrides one field. */
const DEFAULT_FIELDS = {
  origin: `https://${TEST_ENVIRONMENT.RP_ID}`,
  rpId: TEST_ENVIRONMENT.RP_ID,
  isUserVerified: true,
  counter: 0,
  attestationFormat: 'none',
};

type Fields = typeof DEFAULT_FIELDS;
type CborValue = Parameters<typeof isoCBOR.encode>[0];

export type FieldOverrides = Partial<Fields>;
export type SoftwarePasskey = ReturnType<typeof createSoftwarePasskey>;

/** Returns one ES256 passkey, which builds and signs responses as an authenticator does. */
export function createSoftwarePasskey() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  let userHandle = '';

  function createAttestation(
    options: { challenge: string; user: { id: string } },
    overrides?: FieldOverrides,
  ) {
    const fields = { ...DEFAULT_FIELDS, ...overrides };
    userHandle = options.user.id;
    const clientData = encodeClientData('webauthn.create', options.challenge, fields);
    const attestationObject = encodeCborMap([
      ['fmt', fields.attestationFormat],
      ['attStmt', new Map()],
      ['authData', encodeAuthenticatorData(fields, encodeCredential(credentialId, publicKey))],
    ]);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      attestationObject: attestationObject.toString('base64url'),
    };
    return { id, rawId: id, type: 'public-key', response };
  }

  function createAssertion(options: { challenge: string }, overrides?: FieldOverrides) {
    const fields = { ...DEFAULT_FIELDS, ...overrides };
    const clientData = encodeClientData('webauthn.get', options.challenge, fields);
    const authenticatorData = encodeAuthenticatorData(fields);
    const signedData = Buffer.concat([authenticatorData, calculateSha256(clientData)]);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, privateKey).toString('base64url'),
      userHandle,
    };
    return { id, rawId: id, type: 'public-key', response };
  }

  return { createAttestation, createAssertion };
}

function calculateSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeCborMap(entries: [string | number, CborValue][]): Buffer {
  return Buffer.from(isoCBOR.encode(new Map(entries)));
}

function encodeClientData(type: string, challenge: string, { origin }: Fields): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeUnsignedInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodeAuthenticatorData(fields: Fields, attestedCredential?: Buffer): Buffer {
  const flags =
    USER_PRESENT_FLAG |
    (fields.isUserVerified ? USER_VERIFIED_FLAG : 0) |
    (attestedCredential ? ATTESTED_CREDENTIAL_FLAG : 0);
  return Buffer.concat([
    calculateSha256(fields.rpId),
    encodeUnsignedInteger(flags, 1),
    encodeUnsignedInteger(fields.counter, 4),
    attestedCredential ?? Buffer.alloc(0),
  ]);
}

function encodeCredential(credentialId: Buffer, publicKey: KeyObject): Buffer {
  // The DER form of a P-256 key ends with its two 32-byte coordinates.
  const coordinates = publicKey.export({ type: 'spki', format: 'der' }).subarray(-64);
  const coseKey = encodeCborMap([
    [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
    [cose.COSEKEYS.alg, cose.COSEALG.ES256],
    [cose.COSEKEYS.crv, cose.COSECRV.P256],
    [cose.COSEKEYS.x, coordinates.subarray(0, 32)],
    [cose.COSEKEYS.y, coordinates.subarray(32)],
  ]);
  const idLength = encodeUnsignedInteger(credentialId.length, 2);
  return Buffer.concat([AAGUID, idLength, credentialId, coseKey]);
}
