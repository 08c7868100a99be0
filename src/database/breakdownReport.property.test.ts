import { DIMENSIONS } from '@/domain/breakdown/breakdown';
import { getRacecourse } from '@/domain/masterData';
import { sumTotals } from '@/domain/totals';
import { assertForAnyHistory } from '@test/database/anyHistory';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

import { loadBreakdown } from './breakdownReport';
import { getTotals } from './totalsQueries';

/** The value of a bet in each dimension, computed without SQL. */
const VALUE_GETTERS = {
  raceNumber: ({ race }) => race.raceNumber,
  raceClass: ({ race }) => race.grade ?? race.raceClass,
  surface: ({ race }) => race.surface,
  method: ({ selection }) => (selection && selection.method !== 'text' ? selection.method : null),
  organiser: ({ race }) => getRacecourse(race.courseId).organiser,
  weekday: ({ race }) => new Date(race.date).getUTCDay(),
};

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

describe.each(DIMENSIONS)('the breakdown by %s', (dimension) => {
  async function listRows(filter) {
    const breakdown = await loadBreakdown(database, dimension, filter);
    return breakdown ? [...breakdown.groups, breakdown.excludedGroup].filter(Boolean) : [];
  }

  async function listExpectedBets(filter, value) {
    const bets = await listAllBets(database, filter);
    return bets.filter((bet) => VALUE_GETTERS[dimension](bet) === value);
  }

  it("adds up to Home's totals, with the bets that it excludes", () =>
    assertForAnyHistory(database, async (filter) => {
      expect(sumTotals(await listRows(filter))).toEqual(await getTotals(database, filter));
    }));

  it("lists exactly a row's bets in its drill-down", () =>
    assertForAnyHistory(database, async (filter) => {
      for (const { value } of await listRows(filter)) {
        const listedBets = await listAllBets(database, { ...filter, [dimension]: value });

        expect(listedBets).toEqual(await listExpectedBets(filter, value));
      }
    }));

  it('gives a row the totals and races of its bets, apart from the fully refunded', () =>
    assertForAnyHistory(database, async (filter) => {
      for (const row of await listRows(filter)) {
        const bets = (await listExpectedBets(filter, row.value)).filter((bet) => bet.stakeYen > 0);

        expect(row).toMatchObject({
          ...sumTotals(
            bets.map((bet) => ({ ...bet, betCount: 1, hitCount: Math.sign(bet.payoutYen) })),
          ),
          raceCount: new Set(bets.map(({ race }) => race.id)).size,
        });
      }
    }));
});
