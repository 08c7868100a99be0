import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool, type QueryResult, type QueryResultRow } from 'pg';

import type { Config } from '../config';
import { ApiError } from '../errors';

export const CONNECTION_TIMEOUT_MS = 4000;

/** How long after statement_timeout the pool waits for PostgreSQL to report the cancellation. */
const CANCELLATION_TIMEOUT_MS = 500;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export interface Database {
  /** Runs one statement. Throws service_unavailable while PostgreSQL is down. */
  query: <Row extends QueryResultRow>(sql: string, values?: unknown[]) => Promise<QueryResult<Row>>;
  close: () => Promise<void>;
}

export function openDatabase(config: Config, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: config.STATEMENT_TIMEOUT_MS,
    // query_timeout covers an unresponsive PostgreSQL. It does not cancel the statement.
    query_timeout: config.STATEMENT_TIMEOUT_MS + CANCELLATION_TIMEOUT_MS,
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
