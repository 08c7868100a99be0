import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner as runMigrations } from 'node-pg-migrate';

import { describeError } from '../errors';
import { CONNECTION_TIMEOUT_MS } from './database';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations in one transaction. An advisory lock serialises instances. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  try {
    await runMigrations({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger,
    });
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`, {
      cause: error,
    });
  }
}
