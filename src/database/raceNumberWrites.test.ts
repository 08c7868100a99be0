import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  getBet,
  getRace,
} from '@test/database/testDatabase';

import { confirmRaceNumber } from './raceNumberWrites';

const RACE_ID = '2027-february-stakes';
const MEETING = { date: '2027-02-21', courseId: 'tokyo' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

async function confirmNumber(raceNumber, shouldLeaveBets = false) {
  const race = await getRace(database, RACE_ID);
  return confirmRaceNumber(database, { race, raceNumber, shouldLeaveBets });
}

async function addBetOnNumber(raceNumber) {
  const race = await addTestRace(database, { ...MEETING, raceNumber });
  return addTestBet(database, { raceId: race.id });
}

it('stores the number as confirmed', async () => {
  await confirmNumber(10);

  expect(await getRace(database, RACE_ID)).toMatchObject({
    raceNumber: 10,
    isNumberConfirmed: true,
  });
});

it('merges the custom race that has the number', async () => {
  const betId = await addBetOnNumber(11);

  await confirmNumber(11);

  expect(await getBet(database, betId)).toMatchObject({ race: { id: RACE_ID } });
});

describe('changing 10R to 11R', () => {
  let betId;

  beforeEach(async () => {
    await confirmNumber(10);
    betId = await addTestBet(database, { raceId: RACE_ID });
  });

  it('keeps the bets on the master race', async () => {
    await confirmNumber(11);

    expect(await getBet(database, betId)).toMatchObject({ race: { id: RACE_ID, raceNumber: 11 } });
  });

  it('leaves the bets on an ordinary 10R with shouldLeaveBets', async () => {
    await confirmNumber(11, true);

    expect(await getBet(database, betId)).toMatchObject({
      race: { source: 'custom', name: { en: 'Tokyo 10R' }, grade: null, distanceM: null },
    });
  });

  it('gives the master race the bets of 11R also with shouldLeaveBets', async () => {
    const otherBetId = await addBetOnNumber(11);

    await confirmNumber(11, true);

    expect(await getBet(database, otherBetId)).toMatchObject({ race: { id: RACE_ID } });
  });
});
