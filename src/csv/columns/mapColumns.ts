import { getFirstRow, type Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

import { HEADER_RULES, listNormalizedHeaders, MAIN_FIELD_GROUPS } from './headers';
import type { ColumnMapping } from './mapping';

const MAIN_FIELDS = MAIN_FIELD_GROUPS.flat();
const COUNT_HEADERS = ['点数', '組数', 'combinations', 'count'];
const TOTAL_HEADERS = [
  ...['合計', '合計額', '合計金額', '小計', '総額', '購入総額', '計'],
  ...['total', 'totalamount', 'totalstake'],
];

/** Beside a count of combinations and a total, the stake column may hold the stake of only one. */
function hasCompetingTotal(unreadHeaders: string[]): boolean {
  return (
    unreadHeaders.some((header) => COUNT_HEADERS.includes(header)) &&
    unreadHeaders.some((header) => TOTAL_HEADERS.includes(header))
  );
}

function mapHeaders(headers: string[]): (Field | null)[] {
  const fields: (Field | null)[] = headers.map(() => null);
  const competingFields = new Set<Field | null>();
  for (const rule of HEADER_RULES) {
    const [index, ...otherIndexes] = [...headers.keys()].filter(
      (candidate) => fields[candidate] === null && rule.headers.includes(headers[candidate] ?? ''),
    );
    if (index === undefined || fields.includes(rule.field)) {
      continue;
    }
    fields[index] = rule.field;
    if (otherIndexes.length > 0 && MAIN_FIELDS.includes(rule.field)) {
      competingFields.add(rule.field);
    }
  }
  if (hasCompetingTotal(headers.filter((_, index) => fields[index] === null))) {
    competingFields.add('stake');
  }
  // A mapped profit would satisfy listMissingFields, and the user would not choose the payout.
  if (competingFields.has('payout')) {
    competingFields.add('profit');
  }
  return fields.map((field) => (competingFields.has(field) ? null : field));
}

/** Reads each column as its header says. A main field that several headers name stays unmapped. */
export function mapColumns(table: Table): ColumnMapping {
  const headers = listNormalizedHeaders(getFirstRow(table));
  return {
    fields: table.hasHeader ? mapHeaders(headers) : headers.map(() => null),
    hasHeader: table.hasHeader,
    repeatsBlankCells: false,
    dateOrder: null,
  };
}
