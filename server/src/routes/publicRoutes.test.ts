import { setUpServerFixture } from '../../test/testServer';

const { startTestServer } = setUpServerFixture();

it('reports that the server is healthy', async () => {
  const client = await startTestServer();

  const response = await client.sendRequest('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('associates the iOS app with the domain', async () => {
  const client = await startTestServer();

  const { body } = await client.sendRequest('/.well-known/apple-app-site-association');

  expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.test.hanasa'] } });
});

it('associates each Android signing certificate with the domain', async () => {
  const fingerprints = ['AA', 'BB'].map((byte) => Array(32).fill(byte).join(':'));
  const client = await startTestServer({ ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join() });

  const { body } = await client.sendRequest('/.well-known/assetlinks.json');

  expect(body).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'test.hanasa',
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ]);
});
