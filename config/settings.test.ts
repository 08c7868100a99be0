import { parseBuildSettings } from './settings';

const VALID_ENVIRONMENT = { API_URL: 'https://api.example.com', RP_ID: 'example.com' };

it('returns valid settings', () => {
  expect(parseBuildSettings(VALID_ENVIRONMENT)).toEqual({
    API_URL: 'https://api.example.com',
    RP_ID: 'example.com',
  });
});

it('removes a trailing slash from API_URL', () => {
  const settings = parseBuildSettings({ ...VALID_ENVIRONMENT, API_URL: 'https://example.com/' });

  expect(settings.API_URL).toBe('https://example.com');
});

it('treats an empty SENTRY_DSN as unset', () => {
  expect(parseBuildSettings({ ...VALID_ENVIRONMENT, SENTRY_DSN: '' }).SENTRY_DSN).toBeUndefined();
});

it.each([
  ['API_URL', undefined, /API_URL must be .* HTTPS address.*\(received nothing\)/],
  [
    'API_URL',
    'http://example.com',
    /API_URL must be .* HTTPS.*\(received "http:\/\/example.com"\)/,
  ],
  ['RP_ID', undefined, /RP_ID must be the passkey domain.*\(received nothing\)/],
  ['RP_ID', 'https://example.com', /RP_ID must be the passkey domain with no scheme/],
  ['SENTRY_DSN', 'abc', /SENTRY_DSN must be an HTTPS DSN, or empty \(received "abc"\)/],
])('rejects %s=%s with a message that names it', (name, value, expectedMessage) => {
  expect(() => parseBuildSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    expectedMessage,
  );
});
