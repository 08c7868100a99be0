import type { SqlConnection, SqlValue } from '@/domain/sqlConnection';

export type { SqlConnection, SqlValue };

export interface DatabaseDependencies {
  createUuid: () => string;
  getTimeMs: () => number;
}

export type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** One account's database. All operations run one at a time, in call order. */
export interface Database extends DatabaseDependencies {
  runQuery: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Commits when operation resolves, and rolls back when it rejects. */
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Closes the connection after the operations that are already queued. */
  close: () => Promise<void>;
}
