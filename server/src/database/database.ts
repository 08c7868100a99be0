import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool, type QueryResult, type QueryResultRow } from 'pg';

import { ApiError } from '../errors';

/** Short enough that the app receives a 503 before its own 15 s timeout. */
export const DATABASE_TIMEOUT_MS = 5_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export interface Database {
  /** Runs one statement. Throws service_unavailable while PostgreSQL is down. */
  query: <Row extends QueryResultRow>(sql: string, values?: unknown[]) => Promise<QueryResult<Row>>;
  close: () => Promise<void>;
}

export function openDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, the loss of an idle connection would terminate the process.
  pool.on('error', ({ message }) => logger.warn(`Lost an idle database connection: ${message}`));

  return {
    query: async (sql, values) => {
      try {
        return await pool.query(sql, values);
      } catch (error) {
        throw isOutage(error)
          ? new ApiError('service_unavailable', 'The database is unavailable', { cause: error })
          : error;
      }
    },
    close: () => pool.end(),
  };
}

/** An error that PostgreSQL did not send itself is a network failure or a timeout. */
function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
}
