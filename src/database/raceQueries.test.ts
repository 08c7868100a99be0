import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

import { deleteBet } from './betWrites';
import {
  countMeetingsByDate,
  countRacesWithoutDistance,
  findLatestRaceDate,
  getRaceDay,
  listRacesOnDate,
  listRacesWithoutDistance,
  listRecentCourseIds,
} from './raceQueries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

describe('listRacesOnDate', () => {
  it('lists master and custom races by course and number, unnumbered last', async () => {
    await addTestRace(database, { raceNumber: null, name: 'Farewell Stakes' });
    await addTestRace(database, { raceNumber: 9 });
    await addTestRace(database, { raceNumber: 12, courseId: 'hanshin' });

    const races = await listRacesOnDate(database, '2026-12-27');

    expect(races.map((race) => race.name.en)).toEqual([
      'Hanshin 12R',
      'Nakayama 9R',
      'Arima Kinen',
      'Farewell Stakes',
    ]);
  });

  it('counts the bets of a race that are not deleted', async () => {
    await addTestBet(database);
    await addTestBet(database);
    await deleteBet(database, await addTestBet(database));

    expect(await listRacesOnDate(database, '2026-12-27')).toMatchObject([{ betCount: 2 }]);
  });
});

describe('getRaceDay', () => {
  async function addBetAt(date, courseId) {
    return addTestBet(database, { raceId: (await addTestRace(database, { date, courseId })).id });
  }

  async function listCourseIds(date) {
    return (await getRaceDay(database, date)).courseIds;
  }

  it.each([
    ['JRA meetings', '2027-01-09', ['nakayama', 'kyoto']],
    ['course of the highest grade first', '2026-05-03', ['kyoto', 'niigata', 'tokyo']],
    ['course of a NAR graded race', '2026-12-29', ['oi']],
  ])('lists the %s', async (_description, date, expected) => {
    expect(await listCourseIds(date)).toEqual(expected);
  });

  it('lists a course with a bet on that day', async () => {
    await addBetAt('2027-01-09', 'saga');

    expect(await listCourseIds('2027-01-09')).toEqual(['nakayama', 'kyoto', 'saga']);
  });

  it('lists a NAR course with a bet on that weekday four weeks before', async () => {
    await addBetAt('2026-12-12', 'kochi');

    expect(await listCourseIds('2027-01-09')).toEqual(['nakayama', 'kyoto', 'kochi']);
  });

  it.each([
    ['on another weekday', '2027-01-03', 'kochi'],
    ['five weeks before', '2026-12-05', 'kochi'],
    ['at a JRA course', '2026-12-26', 'hanshin'],
  ])('ignores a bet %s', async (_description, date, courseId) => {
    await addBetAt(date, courseId);

    expect(await listCourseIds('2027-01-09')).toEqual(['nakayama', 'kyoto']);
  });
});

describe('countMeetingsByDate', () => {
  it('counts the JRA meetings and the other courses with a stored race', async () => {
    await addTestRace(database, { date: '2026-12-27', courseId: 'kochi' });

    expect(await countMeetingsByDate(database, ['2026-12-27', '2026-12-28'])).toEqual({
      '2026-12-27': 3,
      '2026-12-28': 0,
    });
  });
});

describe('findLatestRaceDate', () => {
  it.each([
    ['2026-12-29', '2026-12-29'],
    ['2026-12-31', '2026-12-29'],
    ['2005-12-31', null],
  ])('on or before %s finds %s', async (date, expected) => {
    expect(await findLatestRaceDate(database, date)).toBe(expected);
  });
});

describe('listRecentCourseIds', () => {
  it('lists each course once, the last entered first', async () => {
    await addTestBet(database, { raceId: '2026-japan-cup' });
    await addTestBet(database, { raceId: '2026-arima-kinen' });
    await addTestBet(database, { raceId: '2026-japanese-derby' });

    expect(await listRecentCourseIds(database)).toEqual(['tokyo', 'nakayama']);
  });

  it('ignores deleted bets', async () => {
    await deleteBet(database, await addTestBet(database));

    expect(await listRecentCourseIds(database)).toEqual([]);
  });
});

describe('listRacesWithoutDistance', () => {
  const firstPage = { offset: 0, limit: 10 };

  async function addBetWithoutDistance(date) {
    const race = await addTestRace(database, { date, distanceM: null });
    return addTestBet(database, { raceId: race.id });
  }

  it('lists only races with no distance, newest first', async () => {
    await addTestBet(database);
    await addBetWithoutDistance('2026-12-05');
    await addBetWithoutDistance('2026-12-06');
    await addBetWithoutDistance('2026-12-06');

    expect(await listRacesWithoutDistance(database, {}, firstPage)).toMatchObject([
      { date: '2026-12-06', betCount: 2 },
      { date: '2026-12-05', betCount: 1 },
    ]);
  });

  describe.each([
    ['a whole day', { raceNumber: null }],
    ['a jump race', { surface: 'jump' }],
    ['a race with no course', { courseId: 'other' }],
  ])('%s', (_description, fields) => {
    beforeEach(async () => {
      const race = await addTestRace(database, { distanceM: null, ...fields });
      await addTestBet(database, { raceId: race.id });
    });

    it('is not listed', async () => {
      expect(await listRacesWithoutDistance(database, {}, firstPage)).toEqual([]);
    });

    it('is not counted', async () => {
      expect(await countRacesWithoutDistance(database, {})).toBe(0);
    });
  });

  it('returns limit races from offset', async () => {
    await addBetWithoutDistance('2026-12-05');
    await addBetWithoutDistance('2026-12-06');
    await addBetWithoutDistance('2026-12-12');

    expect(await listRacesWithoutDistance(database, {}, { offset: 1, limit: 1 })).toMatchObject([
      { date: '2026-12-06' },
    ]);
  });

  it('leaves out a race whose bets are deleted', async () => {
    await deleteBet(database, await addBetWithoutDistance('2026-12-05'));

    expect(await listRacesWithoutDistance(database, {}, firstPage)).toEqual([]);
  });

  it('leaves out a race whose bets do not match the filter', async () => {
    await addBetWithoutDistance('2026-12-05');

    expect(await listRacesWithoutDistance(database, { courseId: 'tokyo' }, firstPage)).toEqual([]);
  });
});
