import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/dates';
import type { AppServices, Clock, FileExchange, SecureStorage } from '@/services/appServices';
import type { AuthApi } from '@/services/authApi';
import type { PasskeyClient } from '@/services/passkeyClient';
import { TEST_TIME_MS } from '@test/database/testDatabase';

import { createTestDatabaseFiles } from './testDatabaseFiles';
import { TestDatePicker } from './TestDatePicker';

export const TEST_USER_ID = 'user-1';

const SESSION_DURATION_MS = 90 * DAY_MS;

export function createTestSession(clock: Clock, userId = TEST_USER_ID) {
  return {
    userId,
    token: `token-of-${userId}`,
    expiresAtMs: clock.getTimeMs() + SESSION_DURATION_MS,
  };
}

function createSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    deleteItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

function createAuthApi(clock: Clock): AuthApi {
  const issueSession = () => Promise.resolve(createTestSession(clock));
  return {
    getRegistrationOptions: jest.fn().mockResolvedValue({ challenge: 'registration-challenge' }),
    verifyRegistration: jest.fn(issueSession),
    getLoginOptions: jest.fn().mockResolvedValue({ challenge: 'login-challenge' }),
    verifyLogin: jest.fn(issueSession),
    refreshSession: jest.fn(issueSession),
    revokeSession: jest.fn().mockResolvedValue(undefined),
    deleteAccount: jest.fn().mockResolvedValue(undefined),
  };
}

function createPasskeyClient(): PasskeyClient {
  return {
    isSupported: jest.fn(() => true),
    create: jest.fn().mockResolvedValue({ id: 'credential-1' }),
    get: jest.fn().mockResolvedValue({ id: 'credential-1', response: {} }),
  };
}

function createFileExchange(): FileExchange {
  return {
    pickFiles: jest.fn().mockResolvedValue([]),
    readBytes: jest.fn(),
    shareCsv: jest.fn().mockResolvedValue(undefined),
    clearCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
}

/**
 * Returns the services of a fresh install at TEST_TIME_MS. Every call succeeds until a test
 * changes its mock, as in `services.authApi.verifyLogin.mockRejectedValue(error)`.
 */
export function createTestServices() {
  const clock = { getTimeMs: jest.fn(() => TEST_TIME_MS) };
  return {
    passkeyClient: jest.mocked(createPasskeyClient()),
    authApi: jest.mocked(createAuthApi(clock)),
    secureStorage: createSecureStorage(),
    databaseFiles: createTestDatabaseFiles(),
    fileExchange: jest.mocked(createFileExchange()),
    DatePicker: TestDatePicker,
    networkStatus: { isOffline: jest.fn(() => Promise.resolve(false)) },
    crashReporter: { reportError: jest.fn(), recordScreen: jest.fn() },
    clock,
    createUuid: randomUUID,
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
