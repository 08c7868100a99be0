import type { StoredRecords } from '@/database/storedRecords';
import { groupBy } from '@/domain/groupBy';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';

import { type ClassifiedRows, classifyRows } from './classifyRows';
import type { ResultPair } from './compareBets';
import { collectChanges, type ImportChanges } from './importChanges';
import { copyStoredRecords, getMeetingKey, type ImportBet } from './importRecords';
import { applyRaceNumber } from './matchRaces';
import { listRaceQuestions, type RaceAnswers, type RaceQuestion } from './raceQuestions';
import type { TicketFile } from './readFiles';
import type { InvalidRow } from './readTickets';

export interface ImportAnswers {
  raceNumbers: RaceAnswers;
  /** Whether each of the resultPairs is one ticket, rather than two. */
  areSameTickets: boolean;
}

export interface ImportPreview {
  answers: ImportAnswers;
  raceQuestions: RaceQuestion[];
  resultPairs: ResultPair[];
  duplicateRows: ImportBet[];
  refundedRows: ImportBet[];
  invalidRows: (InvalidRow & { fileName: string })[];
  /** Its addedBets are the valid rows. */
  changes: ImportChanges;
}

export const INITIAL_ANSWERS: ImportAnswers = { raceNumbers: {}, areSameTickets: true };

function isFullyRefunded(row: ImportBet): boolean {
  return row.stakeYen === 0;
}

function hasStake(row: ImportBet): boolean {
  return row.stakeYen > 0;
}

/** Works out what importing files changes in stored, which must cover their dates. */
export async function createImportPreview(
  files: readonly TicketFile[],
  stored: StoredRecords,
  answers: ImportAnswers,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const meetings = groupBy(copyStoredRecords(stored), getMeetingKey);
  await reportProgress(0);
  const raceQuestions = listRaceQuestions(files, stored, answers.raceNumbers);
  raceQuestions.forEach((question) => applyRaceNumber(meetings, question));

  const fileRows: ClassifiedRows[] = [];
  for (const [index, file] of files.entries()) {
    const reportFile = scaleProgress(
      reportProgress,
      index / files.length,
      (index + 1) / files.length,
    );
    fileRows.push(await classifyRows(file, meetings, answers.areSameTickets, reportFile));
  }

  const newRows = fileRows.flatMap((rows) => rows.newRows);
  const duplicateRows = fileRows.flatMap((rows) => rows.duplicateRows);
  const resultPairs = fileRows.flatMap((rows) => rows.resultPairs);
  return {
    answers,
    raceQuestions,
    resultPairs,
    duplicateRows: duplicateRows.filter(hasStake),
    refundedRows: newRows.concat(duplicateRows).filter(isFullyRefunded),
    invalidRows: files.flatMap(({ name, invalidRows }) =>
      invalidRows.map((row) => ({ ...row, fileName: name })),
    ),
    changes: collectChanges(newRows.filter(hasStake), resultPairs, stored.revision),
  };
}
