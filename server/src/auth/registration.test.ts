import { createSoftwarePasskey } from '../../test/softwarePasskey';
import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const { startTestServer, getDatabase, setTime } = setUpServerFixture();
let client;
let passkey;

beforeEach(async () => {
  client = await startTestServer();
  passkey = createSoftwarePasskey();
});

describe('POST /auth/register/options', () => {
  it('requires a discoverable credential and user verification', async () => {
    const { authenticatorSelection } = await client.getRegistrationOptions();

    expect(authenticatorSelection).toEqual({
      requireResidentKey: true,
      residentKey: 'required',
      userVerification: 'required',
    });
  });

  it('labels the passkey with the date in Japan and a prefix of the user id', async () => {
    setTime('2027-01-08T15:00:00Z');

    const { user } = await client.getRegistrationOptions();

    expect(user.name).toMatch(/^Hanasa 2027\/1\/9 [\dA-F]{4}$/);
  });

  it('creates no user', async () => {
    await client.getRegistrationOptions();

    expect(await getDatabase().queryRows('SELECT id FROM users')).toEqual([]);
  });
});

describe('POST /auth/register/verify', () => {
  it('returns a session of 90 days', async () => {
    const { body } = await client.registerPasskey(passkey);

    expect(body).toEqual({
      userId: expect.stringMatching(/^[\da-f-]{36}$/),
      token: expect.stringMatching(/^[\w-]{43}$/),
      expiresAt: '2027-04-01T00:00:00.000Z',
    });
  });

  it('rejects a replayed challenge', async () => {
    const options = await client.getRegistrationOptions();
    await client.verifyRegistration(createSoftwarePasskey().createAttestation(options));

    const response = await client.verifyRegistration(passkey.createAttestation(options));

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('rejects a challenge after 5 minutes', async () => {
    const options = await client.getRegistrationOptions();
    setTime('2027-01-01T00:05:00Z');

    const response = await client.verifyRegistration(passkey.createAttestation(options));

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('rejects a login challenge', async () => {
    const { user } = await client.getRegistrationOptions();
    const { challenge } = await client.getLoginOptions();

    const response = await client.verifyRegistration(
      passkey.createAttestation({ user, challenge }),
    );

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it.each([
    ['a wrong origin', { origin: 'https://other.test' }, 'origin'],
    ['a wrong RP ID', { rpId: 'other.test' }, 'RP ID'],
    ['a ceremony without user verification', { isUserVerified: false }, 'User verification'],
    ['an unrequested attestation format', { attestationFormat: 'apple' }, 'format "apple"'],
  ])('rejects %s', async (_description, overrides, messagePart) => {
    const response = await client.registerPasskey(passkey, overrides);

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', messagePart));
  });

  it('rejects an id that differs from the attested credential id', async () => {
    const attestation = passkey.createAttestation(await client.getRegistrationOptions());

    const response = await client.verifyRegistration({ ...attestation, id: 'AAAA', rawId: 'AAAA' });

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', 'id is not'));
  });

  it('rejects an already registered credential', async () => {
    await client.registerPasskey(passkey);

    const response = await client.registerPasskey(passkey);

    expect(response).toMatchObject(createErrorMatcher(409, 'credential_exists'));
  });

  it('creates no second user for an already registered credential', async () => {
    const { body } = await client.registerPasskey(passkey);

    await client.registerPasskey(passkey);

    expect(await getDatabase().queryRows('SELECT id FROM users')).toEqual([{ id: body.userId }]);
  });

  it('accepts one of two concurrent verifications of a challenge', async () => {
    const options = await client.getRegistrationOptions();

    const responses = await Promise.all([
      client.verifyRegistration(passkey.createAttestation(options)),
      client.verifyRegistration(createSoftwarePasskey().createAttestation(options)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});
