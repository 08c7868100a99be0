import type { DateOrder } from '@/csv/cells/dateCell';
import { getFirstRow, getShortCell, type Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

import { listNormalizedHeaders } from './headers';

/** How to read a table. It is remembered as JSON, so its shape is part of the schema. */
export interface ColumnMapping {
  /** The field of each column, or null to ignore it. Only `note` can occur more than once. */
  fields: (Field | null)[];
  hasHeader: boolean;
  repeatsBlankCells: boolean;
  /** Applies only where the dates of the file leave their order unclear. */
  dateOrder: DateOrder | null;
}

/** The index of the first column of each field that a mapping has. */
export type FieldIndexes = Partial<Record<Field, number>>;

export function getFieldIndexes({ fields }: ColumnMapping): FieldIndexes {
  return Object.fromEntries(
    fields.flatMap((field) => (field ? [[field, fields.indexOf(field)] as const] : [])),
  );
}

/** Returns the column indexes of those of fields that have a column. */
export function listColumnIndexes(indexes: FieldIndexes, fields: readonly Field[]): number[] {
  return fields.flatMap((field) => indexes[field] ?? []);
}

/** Returns the index in table.rows of the first row below the header. */
export function getFirstDataIndex(table: Table, { hasHeader }: ColumnMapping): number {
  return table.firstRowIndex + (hasHeader ? 1 : 0);
}

/** Returns the required fields that mapping lacks. A profit can replace the payout. */
export function listMissingFields({ fields }: ColumnMapping): Field[] {
  const hasPayoutSubstitute =
    fields.includes('profit') || (fields.includes('payoutOrRefund') && fields.includes('outcome'));
  return (['date', 'stake', 'payout'] as const).filter(
    (field) => !fields.includes(field) && !(field === 'payout' && hasPayoutSubstitute),
  );
}

/** Returns the optional fields that mapping has no column for. Every row gets their default value. */
export function listDefaultedFields({ fields }: ColumnMapping): ('course' | 'race' | 'betType')[] {
  const hasColumn = {
    course: fields.includes('course'),
    race: fields.includes('raceName') || fields.includes('raceNumber'),
    betType: fields.includes('betType'),
  };
  return (['course', 'race', 'betType'] as const).filter((field) => !hasColumn[field]);
}

/** Returns the headers, as they are written, of the columns that mapping ignores. */
export function listIgnoredHeaders(table: Table, { fields, hasHeader }: ColumnMapping): string[] {
  const headerRow = hasHeader ? getFirstRow(table) : [];
  return fields
    .map((field, index) => (field ? '' : getShortCell(headerRow, index)))
    .filter((header) => header !== '');
}

/** Returns mapping with column columnIndex read as field, which its earlier column then loses. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: Field | null,
): ColumnMapping {
  const fields = mapping.fields.map((other) =>
    other === field && field !== 'note' ? null : other,
  );
  fields[columnIndex] = field;
  return { ...mapping, fields };
}

/**
 * Returns the preference key that tables with the same headers share. It is null for a table with
 * no header, and for an export, which is always read with the mapping of its headers.
 */
export function getMappingKey(table: Table): string | null {
  return table.hasHeader && !table.isExport
    ? `columnMapping:${JSON.stringify(listNormalizedHeaders(getFirstRow(table)))}`
    : null;
}
