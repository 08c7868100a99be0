import { groupBy } from '@/domain/groupBy';
import { processInBatches, type ProgressReporter, scaleProgress } from '@/domain/progress';

import { compareBets, type ResultPair } from './compareBets';
import { createImportBet, type ImportBet } from './importRecords';
import { matchRaces, type Meetings } from './matchRaces';
import type { TicketFile } from './readFiles';

export interface ClassifiedRows {
  /** The rows that are no known bet, fully refunded ones included. */
  newRows: ImportBet[];
  duplicateRows: ImportBet[];
  resultPairs: ResultPair[];
}

function applyResult({ bet, after }: ResultPair): void {
  bet.refundYen += bet.stakeYen - after.stakeYen;
  bet.stakeYen = after.stakeYen;
  bet.payoutYen = after.payoutYen;
}

/**
 * Compares the tickets of file with the bets in meetings, and then adds the new ones to meetings.
 * Equal rows of one file are therefore separate tickets, and the next file is compared with them.
 */
export async function classifyRows(
  file: TicketFile,
  meetings: Meetings,
  areSameTickets: boolean,
  reportProgress: ProgressReporter,
): Promise<ClassifiedRows> {
  const races = await matchRaces(file, meetings, scaleProgress(reportProgress, 0, 0.4));
  const rows = file.tickets.map((ticket) => {
    const race = races.get(ticket.race);
    if (!race) {
      throw new Error(`file.races lacks the race of a ticket dated ${ticket.race.date}`);
    }
    return createImportBet(ticket, race, ticket.refundYen, null);
  });

  const duplicateRows: ImportBet[] = [];
  const resultPairs: ResultPair[] = [];
  const comparableRows = rows.filter((row) => row.race.bets.length > 0);
  const rowsByRace = [...groupBy(comparableRows, (row) => row.race)];
  await processInBatches(rowsByRace, scaleProgress(reportProgress, 0.4, 1), (batch) => {
    for (const [race, raceRows] of batch) {
      const comparison = compareBets(raceRows, race.bets);
      comparison.duplicateRows.forEach((row) => duplicateRows.push(row));
      comparison.resultPairs.forEach((pair) => resultPairs.push(pair));
    }
  });

  const appliedPairs = areSameTickets ? resultPairs : [];
  appliedPairs.forEach(applyResult);
  const pairedRows = new Set(duplicateRows.concat(appliedPairs.map(({ row }) => row)));
  const newRows = rows.filter((row) => !pairedRows.has(row));
  newRows.forEach((row) => row.race.bets.push(row));
  return { newRows, duplicateRows, resultPairs };
}
