import type { Database, DatabaseDependencies, Operation, SqlConnection } from './database';

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite may have rolled back already. ROLLBACK then fails,
    // and its error must not replace the original one.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serializes all access to connection, so that no statement lands in another's transaction. */
export function createQueuedDatabase(
  connection: SqlConnection,
  { createUuid, getTimeMs }: DatabaseDependencies,
): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let closePromise: Promise<void> | undefined;

  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    if (closePromise) {
      return Promise.reject(new Error('Cannot run an operation: the database is closed'));
    }
    const result = queueTail.then(() => operation(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    createUuid,
    getTimeMs,
    runQuery: enqueueOperation,
    runTransaction: (operation) => enqueueOperation(() => runInTransaction(connection, operation)),
    close: () => {
      closePromise ??= enqueueOperation(() => connection.closeAsync());
      return closePromise;
    },
  };
}
