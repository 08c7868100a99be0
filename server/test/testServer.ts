import { createTestClient } from './testClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { TEST_ENVIRONMENT } from './testEnvironment';
import { parseConfig } from '../src/config';
import { type RunningServer, startServer } from '../src/server';

const INITIAL_TIME = '2027-01-01T00:00:00Z';

/**
 * Registers Jest hooks that give the test file its own database, and give each test an empty
 * schema and a clock stopped at INITIAL_TIME. The servers that one test starts share both.
 */
export function setUpServerFixture() {
  const servers: RunningServer[] = [];
  let database: TestDatabase | undefined;
  let timeMs: number;

  function getDatabase(): TestDatabase {
    if (!database) {
      throw new Error('The test database was not created');
    }
    return database;
  }

  function setTime(isoTime: string): void {
    timeMs = Date.parse(isoTime);
  }

  async function startTestServer(environment?: Record<string, string>) {
    const config = parseConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: getDatabase().url,
      LOG_LEVEL: 'silent',
      ...environment,
    });
    const server = await startServer(config, { getTimeMs: () => timeMs });
    servers.push(server);
    return createTestClient(server.url);
  }

  beforeAll(async () => {
    database = await createTestDatabase();
  });
  beforeEach(() => setTime(INITIAL_TIME));
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.close()));
    await database?.queryRows('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  });
  afterAll(() => database?.drop());

  return { startTestServer, getDatabase, setTime };
}

/** Returns the shape of an error response for `toMatchObject`. messagePart is a substring. */
export function createErrorMatcher(status: number, code: string, messagePart = '') {
  const message: unknown = expect.stringContaining(messagePart);
  return { status, body: { error: { code, message } } };
}
