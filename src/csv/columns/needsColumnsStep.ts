import type { Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

import { findDateOrderQuestion, isOrderChosen } from './dateOrders';
import {
  type ColumnMapping,
  listDefaultedFields,
  listIgnoredHeaders,
  listMissingFields,
} from './mapping';

/** Returns the fields that have no column, when an ignored column may hold them. */
export function listUnassignedFields(table: Table, mapping: ColumnMapping): Field[] {
  const hasIgnoredColumn = listIgnoredHeaders(table, mapping).length > 0;
  const defaultedFields = hasIgnoredColumn ? listDefaultedFields(mapping) : [];
  return defaultedFields.map((field) => (field === 'race' ? 'raceName' : field));
}

/** Returns true when the user must check mapping. isRemembered means that they chose it before. */
export function needsColumnsStep(
  table: Table,
  mapping: ColumnMapping,
  isRemembered: boolean,
): boolean {
  const mayIgnoreMainField = listUnassignedFields(table, mapping).length > 0;
  if (listMissingFields(mapping).length > 0 || (mayIgnoreMainField && !isRemembered)) {
    return true;
  }
  const question = findDateOrderQuestion(table, mapping);
  return question !== null && !isOrderChosen(question, mapping);
}
