import { useEffect, useState } from 'react';

import type { ColumnMapping } from '@/csv/columns/mapping';
import { readRows } from '@/csv/rows/readRows';
import type { Table } from '@/csv/table/table';
import type { InvalidRow } from '@/domain/fileRows';
import { TaskCancelledError, useLongTask } from '@/hooks/app/useLongTask';
import { useToday } from '@/hooks/app/useToday';

interface RowCount {
  mapping: ColumnMapping;
  readableCount: number;
  totalCount: number;
  firstInvalidRow: InvalidRow | undefined;
}

/** Reads every row of table in the background. Returns null until mapping has been counted. */
export function useRowCount(table: Table, mapping: ColumnMapping): RowCount | null {
  const today = useToday();
  const { startTask } = useLongTask();
  const [rowCount, setRowCount] = useState<RowCount | null>(null);

  useEffect(() => {
    void readRows(table, mapping, today, startTask()).then(
      ({ validRows, invalidRows }) =>
        setRowCount({
          mapping,
          readableCount: validRows.length,
          totalCount: validRows.length + invalidRows.length,
          firstInvalidRow: invalidRows[0],
        }),
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) {
          throw error;
        }
      },
    );
  }, [table, mapping, today, startTask]);

  return rowCount?.mapping === mapping ? rowCount : null;
}
