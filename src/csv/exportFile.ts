import Papa from 'papaparse';

import type { IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { getRacecourse } from '@/domain/masterData';
import { processInBatches, type ProgressReporter } from '@/domain/progress';
import type { Race } from '@/domain/race';
import type { StoredBet, StoredRecords } from '@/domain/storedRecords';

import { FORMULA_PATTERN } from './formulaEscaping';

type Cell = string | number | null;

const BET_HEADERS = ['date', 'course', 'race_name', 'bet_type', 'stake', 'payout', 'note'];
/** Appended when a bet is on a custom race, whose details the master data cannot supply. */
export const RACE_DETAIL_HEADERS = ['race_number', 'surface', 'distance_m', 'grade'];

const LINE_ENDING = '\r\n';

export function getExportFileName(today: IsoDate): string {
  return `hanasa-${today}.csv`;
}

function formatLines(rows: Cell[][]): string {
  return (
    Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING
  );
}

function getCells(bet: StoredBet, race: Race, language: Language): Cell[] {
  return [
    race.date,
    getRacecourse(race.courseId).name[language],
    race.name[language],
    bet.betType,
    bet.stakeYen,
    bet.payoutYen,
    bet.note,
    race.raceNumber,
    race.surface,
    race.distanceM,
    race.grade,
  ];
}

/** Returns the text of an export of bets, in their order, with names in language. */
export async function formatExportFile(
  { races, bets }: StoredRecords,
  language: Language,
  reportProgress: ProgressReporter,
): Promise<string> {
  const racesById = new Map(races.map((race) => [race.id, race]));

  function getRace({ raceId }: StoredBet): Race {
    const race = racesById.get(raceId);
    if (!race) {
      throw new Error(`No element of races has raceId "${raceId}"`);
    }
    return race;
  }

  const hasCustomRace = bets.some((bet) => getRace(bet).source === 'custom');
  const headers = hasCustomRace ? [...BET_HEADERS, ...RACE_DETAIL_HEADERS] : BET_HEADERS;
  const chunks = [Papa.BYTE_ORDER_MARK, formatLines([headers])];
  await processInBatches(bets, reportProgress, (batch) => {
    const rows = batch.map((bet) => getCells(bet, getRace(bet), language).slice(0, headers.length));
    chunks.push(formatLines(rows));
  });
  return chunks.join('');
}
