import { createSoftwarePasskey } from '../../test/softwarePasskey';
import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const { startTestServer } = setUpServerFixture();
let client;

beforeEach(async () => {
  client = await startTestServer();
});

function encodeBase64Url(text) {
  return Buffer.from(text).toString('base64url');
}

describe.each(['/auth/register/verify', '/auth/login/verify'])('POST %s', (path) => {
  it.each([[null], [[]], [{}], [{ id: 1 }]])('rejects the body %j', async (body) => {
    const response = await client.postJson(path, body);

    expect(response).toMatchObject(createErrorMatcher(400, 'invalid_request'));
  });
});

it.each([
  ['userHandle', 'is missing', undefined],
  ['signature', 'is not base64url', 'not base64url'],
  ['clientDataJSON', 'is not JSON', encodeBase64Url('<html>')],
  ['clientDataJSON', 'has no challenge', encodeBase64Url('{}')],
  ['clientDataJSON', 'has a NUL in its challenge', encodeBase64Url('{"challenge":"\\u0000"}')],
])('names %s when it %s', async (fieldName, _description, value) => {
  const { passkey } = await client.createAccount();
  const assertion = passkey.createAssertion(await client.getLoginOptions());
  assertion.response[fieldName] = value;

  const response = await client.verifyLogin(assertion);

  expect(response).toMatchObject(
    createErrorMatcher(400, 'invalid_request', `body.response.${fieldName}`),
  );
});

it('rejects an attestationObject that is not CBOR', async () => {
  const options = await client.getRegistrationOptions();
  const attestation = createSoftwarePasskey().createAttestation(options);
  attestation.response.attestationObject = encodeBase64Url('not CBOR');

  const response = await client.verifyRegistration(attestation);

  expect(response).toMatchObject(createErrorMatcher(400, 'verification_failed'));
});
