import type { TicketFile } from '@/csv/file/readFiles';
import { groupBy } from '@/domain/groupBy';
import { processInBatches, type ProgressReporter, scaleProgress } from '@/domain/progress';

import { compareBets, type ResultPair } from './compareBets';
import type { ImportBet, RacesByDate } from './importRecords';
import { matchRaces } from './matchRaces';

interface ClassifiedRows {
  /** The rows that are no known bet, fully refunded ones included. */
  newRows: ImportBet[];
  duplicateRows: ImportBet[];
  resultPairs: ResultPair[];
}

function applyResult({ row, bet, after }: ResultPair): void {
  bet.refundYen = Math.max(bet.refundYen, row.refundYen);
  bet.stakeYen = after.stakeYen;
  bet.payoutYen = after.payoutYen;
}

/** Compares rows with the bets of their races. With areSameTickets, those bets take their results. */
async function compareRows(
  rows: ImportBet[],
  areSameTickets: boolean,
  reportProgress: ProgressReporter,
): Promise<ClassifiedRows> {
  const duplicateRows: ImportBet[] = [];
  const resultPairs: ResultPair[] = [];
  const comparableRows = rows.filter((row) => row.race.bets.length > 0);
  if (comparableRows.length === 0) {
    return { newRows: rows, duplicateRows, resultPairs };
  }

  await processInBatches(
    [...groupBy(comparableRows, (row) => row.race)],
    reportProgress,
    (batch) => {
      for (const [race, raceRows] of batch) {
        const comparison = compareBets(raceRows, race.bets);
        comparison.duplicatePairs.forEach(({ row }) => duplicateRows.push(row));
        comparison.resultPairs.forEach((pair) => resultPairs.push(pair));
      }
    },
  );

  const appliedPairs = areSameTickets ? resultPairs : [];
  appliedPairs.forEach(applyResult);
  const pairedRows = new Set(duplicateRows.concat(appliedPairs.map(({ row }) => row)));
  return { newRows: rows.filter((row) => !pairedRows.has(row)), duplicateRows, resultPairs };
}

/**
 * Compares each of files with the bets in racesByDate and with the files before it. A file is never
 * compared with itself, so its equal rows are separate tickets.
 */
export async function classifyRows(
  files: readonly TicketFile[],
  racesByDate: RacesByDate,
  areSameTickets: boolean,
  reportProgress: ProgressReporter,
): Promise<ClassifiedRows> {
  const allRows: ClassifiedRows = { newRows: [], duplicateRows: [], resultPairs: [] };
  let previousNewRows: ImportBet[] = [];

  for (const [index, file] of files.entries()) {
    const reportFile = scaleProgress(
      reportProgress,
      index / files.length,
      (index + 1) / files.length,
    );
    previousNewRows.forEach((row) => row.race.bets.push(row));
    const rows = await matchRaces(file, racesByDate, scaleProgress(reportFile, 0, 0.4));
    const fileRows = await compareRows(rows, areSameTickets, scaleProgress(reportFile, 0.4, 1));

    allRows.newRows = allRows.newRows.concat(fileRows.newRows);
    allRows.duplicateRows = allRows.duplicateRows.concat(fileRows.duplicateRows);
    allRows.resultPairs = allRows.resultPairs.concat(fileRows.resultPairs);
    previousNewRows = fileRows.newRows;
  }
  return allRows;
}
