import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

import { describeError } from '../src/errors';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const TIMEOUT_MS = 10_000;

export interface TestDatabase {
  url: string;
  queryRows: (sql: string) => Promise<QueryResultRow[]>;
  /** Polls until the SQL condition holds. Returns false after a timeout. */
  waitUntil: (condition: string) => Promise<boolean>;
  drop: () => Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL, by default the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();
  const name = `hanasa_test_${randomBytes(8).toString('hex')}`;
  try {
    await runSql(serverUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      `Cannot create a test database on PostgreSQL: ${describeError(error)}. ` +
        'Start the local server, or set DATABASE_URL to a server and a role with CREATEDB.',
    );
  }

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    queryRows: (sql) => runSql(url.href, sql),
    waitUntil: (condition) => waitUntil(url.href, condition),
    drop: async () => {
      await runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Connects as `psql postgres` does. Linux packages ask for a password except on their socket. */
function getLocalServerUrl(): string {
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const host = hasSocket ? encodeURIComponent(LINUX_SOCKET_DIRECTORY) : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}:5432/postgres`;
}

async function waitUntil(databaseUrl: string, condition: string): Promise<boolean> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const rows = await runSql(databaseUrl, `SELECT 1 WHERE ${condition}`);
    if (rows.length > 0) {
      return true;
    }
  }
  return false;
}

async function runSql(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query<QueryResultRow>(sql)).rows;
  } finally {
    await client.end();
  }
}
