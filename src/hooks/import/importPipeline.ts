/** The composition of the csv, import and database stages. The app, scripts and tests all call it. */
import { mapColumns } from '@/csv/columns/mapColumns';
import {
  type ColumnMapping,
  getMappingKey,
  listDefaultedFields,
  listIgnoredHeaders,
} from '@/csv/columns/mapping';
import { needsColumnsStep } from '@/csv/columns/needsColumnsStep';
import { readRows } from '@/csv/rows/readRows';
import type { FailedFile } from '@/csv/table/fileError';
import { readSourceFile, type SourceFile } from '@/csv/table/readTable';
import type { Table } from '@/csv/table/table';
import type { Database } from '@/database/database';
import { getRecordRevision } from '@/database/recordRevision';
import { readStoredRecords } from '@/database/storedRecords';
import type { DateRange, IsoDate } from '@/domain/dates';
import { type ProgressReporter, scaleProgress, splitProgress } from '@/domain/progress';
import type { StoredRecords } from '@/domain/storedRecords';
import type { ImportFile } from '@/import/importFile';
import {
  createImportPreview,
  type ImportAnswers,
  type ImportPreview,
} from '@/import/importPreview';

export interface OpenedFile extends Pick<ImportFile, 'id' | 'name'> {
  table: Table;
  mapping: ColumnMapping;
  /** Equal for files with the same headers. Null when the mapping is never remembered. */
  mappingKey: string | null;
  needsColumnsStep: boolean;
}

interface OpenedFiles {
  files: OpenedFile[];
  failedFiles: FailedFile[];
}

export interface ReadFile extends OpenedFile, ImportFile {
  ignoredHeaders: string[];
  defaultedFields: ReturnType<typeof listDefaultedFields>;
}

/** A preview, with everything that it was computed from. */
export interface ImportDraft {
  files: ReadFile[];
  /** The first and the last date of the valid rows, or null when there is none. */
  dateRange: DateRange | null;
  stored: StoredRecords;
  revision: number;
  answers: ImportAnswers;
  preview: ImportPreview;
}

/** rememberedMapping is the user's choice for these headers, if they have made one. */
export function createOpenedFile(
  { id, name, table }: Pick<OpenedFile, 'id' | 'name' | 'table'>,
  rememberedMapping: ColumnMapping | null,
): OpenedFile {
  const mapping = rememberedMapping ?? mapColumns(table);
  return {
    id,
    name,
    table,
    mapping,
    mappingKey: getMappingKey(table),
    needsColumnsStep: needsColumnsStep(table, mapping, rememberedMapping !== null),
  };
}

/** Reads the table of each of sourceFiles and maps its columns. One failure affects no other file. */
export async function openFiles(
  sourceFiles: readonly (SourceFile & { name: string })[],
  findMapping: (mappingKey: string) => Promise<ColumnMapping | null>,
  reportProgress: ProgressReporter,
): Promise<OpenedFiles> {
  const files: OpenedFile[] = [];
  const failedFiles: FailedFile[] = [];
  for (const [id, sourceFile] of sourceFiles.entries()) {
    const { name } = sourceFile;
    const reportFile = splitProgress(reportProgress, id, sourceFiles.length);
    const table = await readSourceFile(sourceFile, reportFile);
    if (table.isValid) {
      const mappingKey = getMappingKey(table.value);
      const mapping = mappingKey === null ? null : await findMapping(mappingKey);
      files.push(createOpenedFile({ id, name, table: table.value }, mapping));
    } else {
      failedFiles.push({ name, error: table.error });
    }
  }
  return { files, failedFiles };
}

/** Returns files after the user chose mapping for mappedFile. Files with its headers take it too. */
export function applyMapping(
  files: readonly OpenedFile[],
  mappedFile: OpenedFile,
  mapping: ColumnMapping,
): OpenedFile[] {
  return files.map((file) => {
    if (file.id === mappedFile.id) {
      return { ...file, mapping, needsColumnsStep: false };
    }
    const hasSameHeaders = file.mappingKey !== null && file.mappingKey === mappedFile.mappingKey;
    return hasSameHeaders && mapping.hasHeader ? createOpenedFile(file, mapping) : file;
  });
}

export async function readFiles(
  files: readonly OpenedFile[],
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<ReadFile[]> {
  const results: ReadFile[] = [];
  for (const [index, file] of files.entries()) {
    const { table, mapping } = file;
    const reportFile = splitProgress(reportProgress, index, files.length);
    results.push({
      ...file,
      ...(await readRows(table, mapping, today, reportFile)),
      ignoredHeaders: listIgnoredHeaders(table, mapping),
      defaultedFields: listDefaultedFields(mapping),
    });
  }
  return results;
}

function getDateRange(files: readonly ImportFile[]): DateRange | null {
  const dates = new Set(files.flatMap((file) => file.validRows.map((row) => row.race.date)));
  const sortedDates = [...dates].sort();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Previews files against the records that database holds for their dates. */
export async function createDraft(
  database: Database,
  files: ReadFile[],
  answers: ImportAnswers,
  reportProgress: ProgressReporter,
): Promise<ImportDraft> {
  // Read first, so that a write before the records are read also makes the draft stale.
  const revision = await getRecordRevision(database);
  const dateRange = getDateRange(files);
  const stored = dateRange
    ? await readStoredRecords(database, scaleProgress(reportProgress, 0, 0.5), dateRange)
    : { races: [], bets: [] };
  const reportPreview = scaleProgress(reportProgress, 0.5, 1);
  const preview = await createImportPreview(files, stored, answers, reportPreview);
  return { files, dateRange, stored, revision, answers, preview };
}

export async function answerDraft(
  draft: ImportDraft,
  answers: ImportAnswers,
  reportProgress: ProgressReporter,
): Promise<ImportDraft> {
  const preview = await createImportPreview(draft.files, draft.stored, answers, reportProgress);
  return { ...draft, answers, preview };
}
