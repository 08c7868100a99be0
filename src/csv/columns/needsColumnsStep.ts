import type { Table } from '@/csv/table/table';

import { findDateOrderQuestion, isOrderChosen } from './dateOrders';
import {
  type ColumnMapping,
  listDefaultedFields,
  listIgnoredHeaders,
  listMissingFields,
} from './mapping';

/** Returns true when the user must check mapping. isRemembered means that they chose it before. */
export function needsColumnsStep(
  table: Table,
  mapping: ColumnMapping,
  isRemembered: boolean,
): boolean {
  const mayIgnoreMainField =
    listDefaultedFields(mapping).length > 0 && listIgnoredHeaders(table, mapping).length > 0;
  if (listMissingFields(mapping).length > 0 || (mayIgnoreMainField && !isRemembered)) {
    return true;
  }
  const question = findDateOrderQuestion(table, mapping);
  return question !== null && !isOrderChosen(question, mapping);
}
