import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';
import { TEST_ENVIRONMENT } from '../test/testEnvironment';

const VALID_ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/hanasa' };

function readExampleEnvironment() {
  return parseEnv(readFileSync(path.join(__dirname, '../.env.example'), 'utf8'));
}

it.each([
  'DATABASE_URL',
  'RP_ID',
  'IOS_APP_ID',
  'ANDROID_PACKAGE_NAME',
  'ANDROID_CERTIFICATE_FINGERPRINTS',
])('names %s as missing in an empty environment', (name) => {
  expect(() => parseConfig({})).toThrow(`${name} is missing: expected`);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/hanasa'],
  ['RP_ID', 'https://hanasa.test'],
  ['RP_ID', 'hanasa.test:443'],
  ['RP_ID', '192.0.2.1'],
  ['IOS_APP_ID', 'test.hanasa'],
  ['ANDROID_PACKAGE_NAME', 'hanasa'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['REQUEST_TIMEOUT_MS', '0'],
  ['STATEMENT_TIMEOUT_MS', '4s'],
  ['LOG_LEVEL', 'verbose'],
])('names %s as invalid when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    `${name} is invalid: expected`,
  );
});

it('leaves the value of an invalid DATABASE_URL out of the message', () => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, DATABASE_URL: 'user:secret@host' })).toThrow(
    new Error(
      'Invalid environment (see server/.env.example):\n' +
        '  DATABASE_URL is invalid: expected a postgres:// URL',
    ),
  );
});

it('uses the default for an empty variable', () => {
  expect(parseConfig({ ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('splits a list at commas and trims its items', () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it('has a valid example of every variable in .env.example', () => {
  const example = readExampleEnvironment();

  expect(Object.keys(parseConfig(example)).sort()).toEqual(Object.keys(example).sort());
});

it('allows a request 15 s and a statement 4 s by default', () => {
  expect(parseConfig(VALID_ENVIRONMENT)).toMatchObject({
    REQUEST_TIMEOUT_MS: 15_000,
    STATEMENT_TIMEOUT_MS: 4000,
  });
});
