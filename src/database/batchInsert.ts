import type { SqlConnection, SqlValue } from './database';

const INSERT_BATCH_SIZE = 500;

export interface BatchStatement<Row> {
  /** valuesSql is `VALUES (?, ?), (?, ?), …`, with one tuple for each row of the batch. */
  createSql: (valuesSql: string) => string;
  getParams: (row: Row) => SqlValue[];
}

/** Runs a statement once for every INSERT_BATCH_SIZE rows, in order. */
export async function runInBatches<Row>(
  connection: SqlConnection,
  rows: readonly Row[],
  { createSql, getParams }: BatchStatement<Row>,
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const params = batch.flatMap(getParams);
    const tupleSql = `(${repeatSql('?', params.length / batch.length)})`;
    await connection.runAsync(createSql(`VALUES ${repeatSql(tupleSql, batch.length)}`), params);
  }
}

function repeatSql(sql: string, count: number): string {
  return Array<string>(count).fill(sql).join(',');
}
