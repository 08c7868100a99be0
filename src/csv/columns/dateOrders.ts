import { type DateOrder, inferDateOrders, listDateReadings } from '@/csv/cells/dateCell';
import { type Table, toShortText } from '@/csv/table/table';
import type { IsoDate } from '@/domain/dates';

import { type ColumnMapping, getFieldIndexes, getFirstDataIndex } from './mapping';

/** A date of the file that reads differently in several orders. */
export interface DateOrderQuestion {
  dateText: string;
  readings: { order: DateOrder; date: IsoDate }[];
}

function listDateTexts(table: Table, mapping: ColumnMapping): string[] {
  const dateIndex = getFieldIndexes(mapping).date;
  const cells = table.rows
    .slice(getFirstDataIndex(table, mapping))
    .map((row) => (dateIndex === undefined ? '' : (row[dateIndex] ?? '')));
  return [...new Set(cells)].map(toShortText);
}

/** Returns the orders in which the dates of table may be written: one, unless that is unclear. */
export function listDateOrders(table: Table, mapping: ColumnMapping): readonly DateOrder[] {
  const orders = inferDateOrders(listDateTexts(table, mapping));
  return mapping.dateOrder && orders.includes(mapping.dateOrder) ? [mapping.dateOrder] : orders;
}

/** Returns null when the dates of table settle their order. Ignores mapping.dateOrder. */
export function findDateOrderQuestion(
  table: Table,
  mapping: ColumnMapping,
): DateOrderQuestion | null {
  const dateTexts = listDateTexts(table, mapping);
  const orders = inferDateOrders(dateTexts);
  const questions = dateTexts.map((dateText) => ({
    dateText,
    readings: listDateReadings(dateText).filter(({ order }) => orders.includes(order)),
  }));
  return (
    questions.find(({ readings }) => new Set(readings.map(({ date }) => date)).size > 1) ?? null
  );
}

export function isOrderChosen({ readings }: DateOrderQuestion, mapping: ColumnMapping): boolean {
  return readings.some(({ order }) => order === mapping.dateOrder);
}
