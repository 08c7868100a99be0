export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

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
