import Papa from 'papaparse';

import type { BetDetails } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { getRacecourse } from '@/domain/masterData';
import { processInBatches, type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { Race } from '@/domain/race';
import { hasUnderivableClass } from '@/domain/raceCompletion';
import { formatSelection } from '@/domain/selection/formatSelection';
import {
  createRaceLookup,
  type RaceLookup,
  type StoredBet,
  type StoredRecords,
} from '@/domain/storedRecords';

import { BET_HEADERS, RACE_DETAIL_HEADERS } from './exportColumns';
import { FORMULA_PATTERN } from './formulaEscaping';

type Cell = string | number | null;

interface ColumnGroup {
  headers: string[];
  /** Takes some bets and their distinct races. The group is written when any of them needs it. */
  isNeeded: (bets: BetDetails[], races: Race[]) => boolean;
  getCells: (bet: BetDetails, race: Race) => Cell[];
}

const LINE_ENDING = '\r\n';

/** The optional columns in their order, which is released: add new ones at the end. */
const OPTIONAL_GROUPS: ColumnGroup[] = [
  {
    headers: RACE_DETAIL_HEADERS,
    isNeeded: (_bets, races) =>
      races.some((race) => race.source === 'custom' || race.isNumberConfirmed),
    getCells: (_bet, race) => [race.raceNumber, race.surface, race.distanceM, race.grade],
  },
  {
    headers: ['selection'],
    isNeeded: (bets) => bets.some((bet) => bet.selection !== null),
    getCells: ({ selection, betType }) => [selection && formatSelection(selection, betType)],
  },
  {
    headers: ['refunded_stake'],
    isNeeded: (bets) => bets.some((bet) => bet.refundYen > 0),
    getCells: ({ refundYen }) => [refundYen],
  },
  {
    headers: ['status'],
    isNeeded: (bets) => bets.some((bet) => bet.isPending),
    getCells: ({ isPending }) => [isPending ? 'pending' : null],
  },
  {
    headers: ['race_class'],
    isNeeded: (_bets, races) => races.some(hasUnderivableClass),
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

/** Runs in batches, because the check of a race's class loads the race cards of its year. */
async function listNeededGroups(
  bets: StoredBet[],
  getRace: RaceLookup,
  reportProgress: ProgressReporter,
): Promise<ColumnGroup[]> {
  let unneededGroups = OPTIONAL_GROUPS;
  await processInBatches(bets, reportProgress, (batch) => {
    const races = [...new Set(batch.map((bet) => bet.raceId))].map(getRace);
    unneededGroups = unneededGroups.filter(({ isNeeded }) => !isNeeded(batch, races));
  });
  return OPTIONAL_GROUPS.filter((group) => !unneededGroups.includes(group));
}

/** Returns the text of an export of bets, in their order, with names in language. */
export async function formatExportFile(
  { races, bets }: StoredRecords,
  language: Language,
  reportProgress: ProgressReporter,
): Promise<string> {
  const getRace = createRaceLookup(races);
  const groups = await listNeededGroups(bets, getRace, scaleProgress(reportProgress, 0, 0.3));
  const headers = [...BET_HEADERS, ...groups.flatMap((group) => group.headers)];
  const chunks = [Papa.BYTE_ORDER_MARK, formatLines([headers])];
  await processInBatches(bets, scaleProgress(reportProgress, 0.3, 1), (batch) => {
    chunks.push(
      formatLines(batch.map((bet) => getCells(bet, getRace(bet.raceId), groups, language))),
    );
  });
  return chunks.join('');
}
