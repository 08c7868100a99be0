import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatExportFile } from '@/csv/exportFile';
import type { Database } from '@/database/database';
import { applyImport } from '@/database/importWrites';
import { readStoredRecords } from '@/database/storedRecords';
import type { Language } from '@/domain/language';
import { ignoreProgress } from '@/domain/progress';
import {
  answerDraft,
  createDraft,
  type ImportDraft,
  openFiles,
  readFiles,
} from '@/hooks/import/importPipeline';
import { NO_ANSWERS } from '@/import/importPreview';
import type { Match, MatchAnswer } from '@/import/matching/match';
import type { RaceAnswers } from '@/import/races/raceQuestions';

export type FileContent = string | Uint8Array;

interface PreviewOptions {
  today?: string;
  raceNumbers?: RaceAnswers;
  /** Answers each question, and each duplicate and update. Undefined keeps the preselected answer. */
  answerMatch?: (match: Match, draft: ImportDraft) => MatchAnswer | undefined;
}

export const TODAY = '2027-01-10';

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

export async function readContents(contents: FileContent[], today = TODAY) {
  const sourceFiles = contents.map((content, index) => {
    const bytes = Buffer.from(content);
    return {
      name: `file-${index + 1}.csv`,
      sizeBytes: bytes.length,
      readBytes: () => Promise.resolve(bytes),
    };
  });
  const { files, failedFiles } = await openFiles(sourceFiles, async () => null, ignoreProgress);
  if (failedFiles.length > 0) {
    throw new Error(`Unexpected failedFiles: ${JSON.stringify(failedFiles)}`);
  }
  return readFiles(files, today, ignoreProgress);
}

/** Answers the matches of draft, and then any new matches that result from those answers. */
export async function answerMatches(
  draft: ImportDraft,
  answerMatch: NonNullable<PreviewOptions['answerMatch']>,
): Promise<ImportDraft> {
  const { answers, preview } = draft;
  const byMatchId = new Map(answers.matches.byMatchId);
  for (const match of [...preview.matchQuestions, ...preview.duplicates, ...preview.updates]) {
    if (!byMatchId.has(match.id)) {
      byMatchId.set(match.id, answerMatch(match, draft) ?? match.answer);
    }
  }
  if (byMatchId.size === answers.matches.byMatchId.size) {
    return draft;
  }
  const nextAnswers = { ...answers, matches: { ...answers.matches, byMatchId } };
  return answerMatches(await answerDraft(draft, nextAnswers, ignoreProgress), answerMatch);
}

/** Returns the preview of contents with their automatic mappings, and the draft that holds it. */
export async function previewCsv(
  database: Database,
  contents: FileContent | FileContent[],
  { today, raceNumbers = {}, answerMatch }: PreviewOptions = {},
) {
  const files = await readContents([contents].flat(), today);
  const answers = { ...NO_ANSWERS, races: raceNumbers };
  const initialDraft = await createDraft(database, files, answers, ignoreProgress);
  const draft = answerMatch ? await answerMatches(initialDraft, answerMatch) : initialDraft;
  return { ...draft.preview, files, revision: draft.revision };
}

export async function importCsv(...[database, contents, options]: Parameters<typeof previewCsv>) {
  const preview = await previewCsv(database, contents, options);
  const fileNames = preview.files.map((file) => file.name);
  await applyImport(database, { ...preview, fileNames }, ignoreProgress);
  return preview;
}

export async function exportCsv(database: Database, language: Language = 'en'): Promise<string> {
  return formatExportFile(
    await readStoredRecords(database, ignoreProgress),
    language,
    ignoreProgress,
  );
}
