import { createSoftwarePasskey } from '../../test/softwarePasskey';
import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const { startTestServer, setTime } = setUpServerFixture();
let client;
let passkey;
let userId;

beforeEach(async () => {
  client = await startTestServer();
  ({ passkey, userId } = await client.createAccount());
});

describe('POST /auth/login/options', () => {
  it('requires user verification and lists no credential', async () => {
    expect(await client.getLoginOptions()).toEqual({
      challenge: expect.stringMatching(/^[\w-]{43}$/),
      rpId: 'localhost',
      timeout: 300_000,
      userVerification: 'required',
    });
  });
});

describe('POST /auth/login/verify', () => {
  it('returns a session of 90 days for the owner of the passkey', async () => {
    const { body } = await client.signIn(passkey);

    expect(body).toMatchObject({ userId, expiresAt: '2027-04-01T00:00:00.000Z' });
  });

  it('accepts the origin of the configured Android signing certificate', async () => {
    const origin = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

    expect(await client.signIn(passkey, { origin })).toMatchObject({ status: 200 });
  });

  it.each([
    ['a wrong origin', { origin: 'https://other.test' }, 'origin'],
    ['another Android signing certificate', { origin: 'android:apk-key-hash:AAAA' }, 'origin'],
    ['a wrong RP ID', { rpId: 'other.test' }, 'RP ID'],
    ['a ceremony without user verification', { isUserVerified: false }, 'User verification'],
  ])('rejects %s', async (_description, overrides, messagePart) => {
    const response = await client.signIn(passkey, overrides);

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', messagePart));
  });

  it('rejects a signature made with another key', async () => {
    const options = await client.getLoginOptions();
    const assertion = passkey.createAssertion(options);
    const otherAssertion = createSoftwarePasskey().createAssertion(options);
    assertion.response.signature = otherAssertion.response.signature;

    const response = await client.verifyLogin(assertion);

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', 'signature'));
  });

  it("rejects another user's userHandle", async () => {
    const otherAccount = await client.createAccount();
    const assertion = passkey.createAssertion(await client.getLoginOptions());
    assertion.response.userHandle = Buffer.from(otherAccount.userId).toString('base64url');

    const response = await client.verifyLogin(assertion);

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', 'userHandle'));
  });

  it('rejects an unregistered credential', async () => {
    const unregisteredPasskey = createSoftwarePasskey();
    unregisteredPasskey.createAttestation(await client.getRegistrationOptions());

    const response = await client.signIn(unregisteredPasskey);

    expect(response).toMatchObject(createErrorMatcher(404, 'unknown_credential'));
  });
});

describe('a login challenge', () => {
  let assertion;

  beforeEach(async () => {
    assertion = passkey.createAssertion(await client.getLoginOptions());
  });

  it('is accepted just before 5 minutes have passed', async () => {
    setTime('2027-01-01T00:04:59Z');

    expect(await client.verifyLogin(assertion)).toMatchObject({ status: 200 });
  });

  it('is rejected after 5 minutes', async () => {
    setTime('2027-01-01T00:05:00Z');

    const response = await client.verifyLogin(assertion);

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('is rejected when it is replayed', async () => {
    await client.verifyLogin(assertion);

    const response = await client.verifyLogin(assertion);

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('is consumed by a failed verification', async () => {
    await client.verifyLogin({ ...assertion, rawId: 'AAAA' });

    const response = await client.verifyLogin(assertion);

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('cannot be replaced by a registration challenge', async () => {
    const options = await client.getRegistrationOptions();

    const response = await client.verifyLogin(passkey.createAssertion(options));

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_challenge'));
  });

  it('is accepted in one of two concurrent verifications', async () => {
    const responses = await Promise.all([
      client.verifyLogin(assertion),
      client.verifyLogin(assertion),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});

describe('the signature counter', () => {
  it.each([
    [0, 0],
    [9, 10],
    [9, 4_294_967_295],
  ])('may go from %d to %d', async (storedCounter, counter) => {
    await client.signIn(passkey, { counter: storedCounter });

    expect(await client.signIn(passkey, { counter })).toMatchObject({ status: 200 });
  });

  it.each([
    [10, 9],
    [10, 10],
    [10, 0],
  ])('may not go from %d to %d', async (storedCounter, counter) => {
    await client.signIn(passkey, { counter: storedCounter });

    const response = await client.signIn(passkey, { counter });

    expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed', 'counter'));
  });

  it('admits one of two concurrent sign-ins with the same value', async () => {
    const responses = await Promise.all([
      client.signIn(passkey, { counter: 1 }),
      client.signIn(passkey, { counter: 1 }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});
