import fc from 'fast-check';

import { deleteBet } from '@/database/betWrites';
import type { Database } from '@/database/database';
import { BET_TYPES, type BetFilter } from '@/domain/bet';
import { shiftDate } from '@/domain/dates';
import { CRITERION_FIELDS, CRITERION_VALUES } from '@/domain/filterCriteria';
import { RACE_CLASSES, SURFACES } from '@/domain/race';
import { readSelection } from '@/domain/selection/parseSelection';

import { addTestBet, addTestRace, type TestBetOptions, type TestRaceOptions } from './testDatabase';

interface HistoryRace extends TestRaceOptions {
  bets: (TestBetOptions & { isDeleted: boolean })[];
}

const COURSE_IDS = ['tokyo', 'nakayama', 'oi', 'kochi', 'overseas', 'other'];

// The dates span a new year.
const anyDate = fc.nat(120).map((dayOffset) => shiftDate('2025-11-01', dayOffset));
const anyStakeYen = fc
  .oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 50_000 }))
  .map((unitCount) => unitCount * 100);
const anyPayoutYen = fc.integer({ min: 1, max: 100_000_000 }).map((unitCount) => unitCount * 10);

/** Lost, hit, pending, partly refunded and fully refunded. */
const anyAmounts = fc.oneof(
  fc.record({ stakeYen: anyStakeYen }),
  fc.record({ stakeYen: anyStakeYen, payoutYen: anyPayoutYen }),
  fc.record({ stakeYen: anyStakeYen, isPending: fc.constant(true) }),
  fc.record({ stakeYen: anyStakeYen, refundYen: anyStakeYen }),
  fc.record({ stakeYen: fc.constant(0), refundYen: anyStakeYen }),
);

const anyBet = fc
  .record({
    betType: fc.constantFrom(...BET_TYPES),
    selectionText: fc.constantFrom('', '3', '3-7', 'BOX 01；04；06', 'the grey one'),
    amounts: anyAmounts,
    isDeleted: fc.constantFrom(false, false, false, true),
  })
  .map(({ betType, selectionText, amounts, isDeleted }) => ({
    ...amounts,
    betType,
    selection: readSelection(selectionText, betType),
    isDeleted,
  }));

const anyRace: fc.Arbitrary<HistoryRace> = fc.record({
  date: anyDate,
  courseId: fc.constantFrom(...COURSE_IDS),
  raceNumber: fc.option(fc.integer({ min: 1, max: 8 }), { freq: 4 }),
  grade: fc.constantFrom(null, null, 'G3', 'Jpn1'),
  raceClass: fc.constantFrom(null, ...RACE_CLASSES),
  surface: fc.constantFrom(null, ...SURFACES),
  distanceM: fc.option(fc.integer({ min: 1000, max: 3000 }), { freq: 3 }),
  bets: fc.array(anyBet, { minLength: 1, maxLength: 4 }),
});

const anyDateRange = fc.tuple(anyDate, anyDate).map((dates) => {
  const [startDate, endDate] = dates.sort();
  return { startDate, endDate };
});

const anyCriterion = fc.constantFrom(...CRITERION_FIELDS).chain((field) => {
  const values = field === 'courseId' ? COURSE_IDS : CRITERION_VALUES[field];
  return fc.constantFrom(...values).map((value): [string, string] => [field, value]);
});

const anyFilter = fc
  .tuple(
    fc.option(anyDateRange, { nil: undefined, freq: 2 }),
    fc.array(anyCriterion, { maxLength: 2 }),
  )
  .map(([dateRange, criteria]): BetFilter => ({ ...Object.fromEntries(criteria), dateRange }));

async function replaceHistory(database: Database, races: HistoryRace[]): Promise<void> {
  await database.runTransaction((connection) =>
    connection.execAsync(`DELETE FROM bets; DELETE FROM races WHERE source = 'custom'`),
  );
  for (const race of races) {
    const { id: raceId } = await addTestRace(database, race);
    for (const bet of race.bets) {
      const betId = await addTestBet(database, { raceId, ...bet });
      if (bet.isDeleted) {
        await deleteBet(database, betId);
      }
    }
  }
}

/** Fills database with generated histories, and calls checkFilter with several filters on each. */
export function assertForAnyHistory(
  database: Database,
  checkFilter: (filter: BetFilter) => Promise<void>,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyRace, { maxLength: 24, size: 'max' }),
      fc.array(anyFilter, { minLength: 6, maxLength: 6 }),
      async (races, filters) => {
        await replaceHistory(database, races);
        for (const filter of filters) {
          await checkFilter(filter);
        }
      },
    ),
    { seed: 1, numRuns: 10 },
  );
}
