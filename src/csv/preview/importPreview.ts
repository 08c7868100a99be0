import type { TicketFile } from '@/csv/file/readFiles';
import type { InvalidRow } from '@/csv/rows/readTickets';
import type { StoredRecords } from '@/database/storedRecords';
import { groupBy } from '@/domain/groupBy';
import type { ProgressReporter } from '@/domain/progress';

import { classifyRows } from './classifyRows';
import type { ResultPair } from './compareBets';
import { collectChanges, type ImportChanges } from './importChanges';
import { copyStoredRecords, type ImportBet } from './importRecords';
import { applyRaceAnswers } from './raceAnswers';
import { listRaceQuestions, type RaceAnswers, type RaceQuestion } from './raceQuestions';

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

/** Computes what importing files changes in stored, which must cover their dates. */
export async function createImportPreview(
  files: readonly TicketFile[],
  stored: StoredRecords,
  answers: ImportAnswers,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const storedRaces = copyStoredRecords(stored);
  const racesByDate = groupBy(storedRaces, (race) => race.date);
  await reportProgress(0);
  const raceQuestions = listRaceQuestions(files, stored, answers.raceNumbers);
  const corrections = applyRaceAnswers(racesByDate, raceQuestions);

  const { newRows, duplicateRows, resultPairs } = await classifyRows(
    files,
    racesByDate,
    answers.areSameTickets,
    reportProgress,
  );
  return {
    answers,
    raceQuestions,
    resultPairs,
    duplicateRows: duplicateRows.filter(hasStake),
    refundedRows: newRows.concat(duplicateRows).filter(isFullyRefunded),
    invalidRows: files.flatMap(({ name, invalidRows }) =>
      invalidRows.map((row) => ({ ...row, fileName: name })),
    ),
    changes: collectChanges({
      revision: stored.revision,
      storedRaces,
      corrections,
      newRows,
      resultPairs,
    }),
  };
}
