import { useMemo, useState } from 'react';

import { findDateOrderQuestion, isOrderChosen } from '@/csv/columns/dateOrders';
import { countMainFields } from '@/csv/columns/headers';
import { listColumns } from '@/csv/columns/listColumns';
import { mapColumns } from '@/csv/columns/mapColumns';
import { assignField, type ColumnMapping, listMissingFields } from '@/csv/columns/mapping';
import { listUnassignedFields } from '@/csv/columns/needsColumnsStep';
import { countRowsWithBlankCells } from '@/csv/rows/repeatBlankCells';
import { getFirstRow, MIN_COLUMN_COUNT, type Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

function describeMapping(table: Table, mapping: ColumnMapping) {
  const dateOrderQuestion = findDateOrderQuestion(table, mapping);
  return {
    columns: listColumns(table, mapping),
    /** The fields that the headers name, whatever the user has chosen since. */
    detectedFields: mapColumns(table).fields,
    missingFields: listMissingFields(mapping),
    unassignedFields: listUnassignedFields(table, mapping),
    dateOrderQuestion,
    lacksDateOrder: dateOrderQuestion !== null && !isOrderChosen(dateOrderQuestion, mapping),
    blankRowCount: countRowsWithBlankCells(table, mapping),
    isHeaderCertain: countMainFields(getFirstRow(table)) >= MIN_COLUMN_COUNT,
  };
}

/** Holds the mapping of table while the user edits it. */
export function useColumnMapping(table: Table, initialMapping: ColumnMapping) {
  const [mapping, setMapping] = useState(initialMapping);
  const description = useMemo(() => describeMapping(table, mapping), [table, mapping]);

  return {
    mapping,
    ...description,
    setField: (columnIndex: number, field: Field | null) =>
      setMapping(assignField(mapping, columnIndex, field)),
    setOptions: (options: Partial<Omit<ColumnMapping, 'fields'>>) =>
      setMapping({ ...mapping, ...options }),
  };
}
