import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatExportFile } from '@/csv/exportFile';
import { readFiles } from '@/csv/file/readFiles';
import {
  createImportPreview,
  type ImportAnswers,
  INITIAL_ANSWERS,
} from '@/csv/preview/importPreview';
import type { Database } from '@/database/database';
import { writeImport } from '@/database/importWrites';
import { readStoredRecords } from '@/database/storedRecords';
import type { Language } from '@/domain/language';
import { ignoreProgress } from '@/domain/progress';

export type FileContent = string | Uint8Array;

const TODAY = '2027-01-10';

export const EXPORT_HEADER = 'date,course,race_name,bet_type,stake,payout,note';
export const JRA_HEADER =
  '日付,受付番号,通番,場名,曜日,レース,式別,馬／組番,購入金額,的中／返還,払戻単価,払戻金額,返還金額';

/** Returns a file with the seven columns of an export. */
export function createCsv(...lines: string[]): string {
  return [EXPORT_HEADER, ...lines].join('\r\n');
}

export function readSample(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/csv', fileName));
}

export function readContents(contents: FileContent[], today = TODAY) {
  const sourceFiles = contents.map((content, index) => {
    const bytes = Buffer.from(content);
    return {
      name: `file-${index + 1}.csv`,
      sizeBytes: bytes.length,
      readBytes: () => Promise.resolve(bytes),
    };
  });
  return readFiles(sourceFiles, today, ignoreProgress);
}

/** Returns the tickets and invalid rows of content, or its refusal. */
export async function readCsv(content: FileContent) {
  const { ticketFiles, refusedFiles } = await readContents([content]);
  const { tickets, invalidRows } = ticketFiles[0] ?? {};
  return { tickets, invalidRows, refusal: refusedFiles[0]?.refusal };
}

export async function previewCsv(
  database: Database,
  contents: FileContent | FileContent[],
  { today, ...answers }: Partial<ImportAnswers> & { today?: string } = {},
) {
  const { ticketFiles, refusedFiles, dateRange } = await readContents([contents].flat(), today);
  if (refusedFiles.length > 0) {
    throw new Error(`Unexpected refusedFiles: ${JSON.stringify(refusedFiles)}`);
  }
  const stored = await readStoredRecords(database, ignoreProgress, dateRange ?? undefined);
  return createImportPreview(
    ticketFiles,
    stored,
    { ...INITIAL_ANSWERS, ...answers },
    ignoreProgress,
  );
}

export async function importCsv(...[database, contents, answers]: Parameters<typeof previewCsv>) {
  const preview = await previewCsv(database, contents, answers);
  await writeImport(database, preview.changes, ignoreProgress);
  return preview;
}

export async function exportCsv(database: Database, language: Language = 'en'): Promise<string> {
  return formatExportFile(
    await readStoredRecords(database, ignoreProgress),
    language,
    ignoreProgress,
  );
}
