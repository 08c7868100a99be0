import { runInBatches } from '@/database/batchInsert';
import type { SqlConnection } from '@/database/database';
import { foldText } from '@/domain/textFolding';

/** Matches text with a character outside printable ASCII. Any other text is folded correctly. */
const NON_ASCII_GLOB = '*[^ -~]*';

async function refoldColumn(
  connection: SqlConnection,
  table: string,
  column: string,
): Promise<void> {
  const rows = await connection.getAllAsync<{ rowId: number; text: string }>(
    `SELECT rowid AS rowId, ${column} AS text FROM ${table} WHERE ${column} GLOB ?`,
    [NON_ASCII_GLOB],
  );
  const changedRows = rows.filter(({ text }) => foldText(text) !== text);
  await runInBatches(connection, changedRows, {
    createSql: (valuesSql) => `
      WITH refolded (row_id, text) AS (${valuesSql})
      UPDATE ${table} SET ${column} = refolded.text FROM refolded WHERE ${table}.rowid = row_id`,
    getParams: ({ rowId, text }) => [rowId, foldText(text)],
  });
}

/** Schema version 2. On iOS, version 1 stored half-width voiced kana decomposed in search text. */
export async function refoldText(connection: SqlConnection): Promise<void> {
  await refoldColumn(connection, 'races', 'folded_names');
  await refoldColumn(connection, 'bets', 'folded_note');
}
