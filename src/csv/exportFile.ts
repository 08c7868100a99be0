import Papa from 'papaparse';

import type { BetDetails } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { getRacecourse } from '@/domain/masterData';
import { processInBatches, type ProgressReporter } from '@/domain/progress';
import type { Race } from '@/domain/race';
import { hasUnderivableClass } from '@/domain/raceCompletion';
import { formatSelection } from '@/domain/selection/formatSelection';
import { createRaceLookup, type StoredRecords } from '@/domain/storedRecords';

import { BET_HEADERS, RACE_DETAIL_HEADERS } from './exportColumns';
import { FORMULA_PATTERN } from './formulaEscaping';

type Cell = string | number | null;

interface ColumnGroup {
  headers: string[];
  /** The group is written when this holds for at least one bet. */
  isNeeded: (bet: BetDetails, race: Race) => boolean;
  getCells: (bet: BetDetails, race: Race) => Cell[];
}

const LINE_ENDING = '\r\n';

/** The optional columns in their order, which is released: add new ones at the end. */
const OPTIONAL_GROUPS: ColumnGroup[] = [
  {
    headers: RACE_DETAIL_HEADERS,
    isNeeded: (_bet, race) => race.source === 'custom' || race.isNumberConfirmed,
    getCells: (_bet, race) => [race.raceNumber, race.surface, race.distanceM, race.grade],
  },
  {
    headers: ['selection'],
    isNeeded: ({ selection }) => selection !== null,
    getCells: ({ selection, betType }) => [selection && formatSelection(selection, betType)],
  },
  {
    headers: ['refunded_stake'],
    isNeeded: ({ refundYen }) => refundYen > 0,
    getCells: ({ refundYen }) => [refundYen],
  },
  {
    headers: ['status'],
    isNeeded: ({ isPending }) => isPending,
    getCells: ({ isPending }) => [isPending ? 'pending' : null],
  },
  {
    headers: ['race_class'],
    // Most bets are on races of a card, and reading that card for each would stall a large export.
    isNeeded: (_bet, race) => race.nameSource !== 'card' && hasUnderivableClass(race),
    getCells: (_bet, race) => [race.raceClass],
  },
];

export function getExportFileName(today: IsoDate): string {
  return `hanasa-${today}.csv`;
}

function formatLines(rows: Cell[][]): string {
  return (
    Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING
  );
}

function getCells(bet: BetDetails, race: Race, groups: ColumnGroup[], language: Language): Cell[] {
  const cells: Cell[] = [
    race.date,
    getRacecourse(race.courseId).name[language],
    race.name[language],
    bet.betType,
    bet.stakeYen,
    bet.payoutYen,
    bet.note,
  ];
  return cells.concat(...groups.map((group) => group.getCells(bet, race)));
}

/** Returns the text of an export of bets, in their order, with names in language. */
export async function formatExportFile(
  { races, bets }: StoredRecords,
  language: Language,
  reportProgress: ProgressReporter,
): Promise<string> {
  const getRace = createRaceLookup(races);
  const groups = OPTIONAL_GROUPS.filter(({ isNeeded }) =>
    bets.some((bet) => isNeeded(bet, getRace(bet.raceId))),
  );
  const headers = [...BET_HEADERS, ...groups.flatMap((group) => group.headers)];
  const chunks = [Papa.BYTE_ORDER_MARK, formatLines([headers])];
  await processInBatches(bets, reportProgress, (batch) => {
    chunks.push(
      formatLines(batch.map((bet) => getCells(bet, getRace(bet.raceId), groups, language))),
    );
  });
  return chunks.join('');
}
