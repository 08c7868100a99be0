import { getCell, getFirstRow, getShortCell, MAX_CELL_LENGTH, type Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

import { type ColumnMapping, getFirstDataIndex } from './mapping';

export interface Column {
  index: number;
  /** Empty for a column that has none. */
  header: string;
  /** The first distinct values. */
  samples: string[];
  field: Field | null;
}

const SAMPLED_ROW_COUNT = 200;
const MAX_SAMPLE_COUNT = 3;

/** Returns the columns of table, except those with no header, no sample and no field. */
export function listColumns(table: Table, mapping: ColumnMapping): Column[] {
  const firstDataIndex = getFirstDataIndex(table, mapping);
  const sampledRows = table.rows.slice(firstDataIndex, firstDataIndex + SAMPLED_ROW_COUNT);
  const headerRow = mapping.hasHeader ? getFirstRow(table) : [];
  return mapping.fields
    .map((field, index) => {
      const cells = sampledRows.map((row) => getCell(row, index).slice(0, MAX_CELL_LENGTH));
      const samples = [...new Set(cells)].filter((cell) => cell !== '').slice(0, MAX_SAMPLE_COUNT);
      return { index, header: getShortCell(headerRow, index), samples, field };
    })
    .filter(({ header, samples, field }) => header !== '' || samples.length > 0 || field !== null);
}
