import { mapColumns } from '@/csv/columns/mapColumns';
import type { ColumnMapping } from '@/csv/columns/mapping';
import { readRows } from '@/csv/rows/readRows';
import { readTable } from '@/csv/table/readTable';
import { ignoreProgress } from '@/domain/progress';

import { type FileContent, TODAY } from './csvPipeline';

const DEFAULT_CELLS = {
  date: '2026-12-27',
  course: 'Nakayama',
  race_name: 'Arima Kinen',
  bet_type: 'win',
  stake: '1000',
  payout: '0',
};

export async function readFileError(content: FileContent) {
  const table = await readTable(Buffer.from(content), ignoreProgress);
  return table.isValid ? null : table.error;
}

export async function createTable(content: FileContent) {
  const table = await readTable(Buffer.from(content), ignoreProgress);
  if (!table.isValid) {
    throw new Error(`Unexpected file error: ${JSON.stringify(table.error)}`);
  }
  return table.value;
}

/** Reads content with the mapping of its headers, of which mappingChanges replaces parts. */
export async function readCsv(content: FileContent, mappingChanges: Partial<ColumnMapping> = {}) {
  const table = await createTable(content);
  return readRows(table, { ...mapColumns(table), ...mappingChanges }, TODAY, ignoreProgress);
}

/** Reads a file of one row. cells adds to or replaces DEFAULT_CELLS, and null removes a column. */
export function readCells(cells: Record<string, string | null>) {
  const columns = Object.entries({ ...DEFAULT_CELLS, ...cells }).filter(
    ([, text]) => text !== null,
  );
  return readCsv([0, 1].map((index) => columns.map((column) => column[index]).join()).join('\n'));
}
