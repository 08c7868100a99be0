import { listMasterRaces } from '@/domain/masterData';
import { generateSampleHistory, insertSampleHistory } from '@dev/sampleHistory/sampleHistory';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  getBet,
  getRace,
  listAllBets,
} from '@test/database/testDatabase';

import { seedMasterData } from './masterDataSeeding';
import { confirmRaceNumber } from './raceNumberWrites';
import { listRacesOnDate } from './raceQueries';
import { groupTotals } from './totalsQueries';

const masterRaces = listMasterRaces();
const arimaKinen = masterRaces.find((race) => race.id === '2026-arima-kinen');
const newRace = { ...arimaKinen, id: '2099-arima-kinen', date: '2099-12-27' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

function updateMasterData(races) {
  return database.runTransaction((connection) =>
    seedMasterData(connection, { version: '2099.01', races }, database.getTimeMs()),
  );
}

async function addBetOnCustomRace(fields) {
  const race = await addTestRace(database, fields);
  return addTestBet(database, { raceId: race.id });
}

describe('a master data update', () => {
  it('keeps every bet', async () => {
    const history = generateSampleHistory({ seed: 3, betCount: 500, today: '2027-01-09' });
    await insertSampleHistory(database, history);
    const expectedBets = await listAllBets(database);

    await updateMasterData([...masterRaces, newRace]);

    expect(await listAllBets(database)).toEqual(expectedBets);
  });

  it('inserts a new race', async () => {
    await updateMasterData([newRace]);

    expect(await getRace(database, '2099-arima-kinen')).toEqual(newRace);
  });

  it('corrects every field of an existing race', async () => {
    const correctedRace = {
      ...arimaKinen,
      courseId: 'tokyo',
      raceNumber: 10,
      name: { en: 'Grand Prix', ja: 'グランプリ' },
      grade: 'G2',
      surface: 'dirt',
      distanceM: 2100,
    };

    await updateMasterData([correctedRace]);

    expect(await getRace(database, '2026-arima-kinen')).toEqual(correctedRace);
  });

  it('keeps a race that the new data omits', async () => {
    await updateMasterData([newRace]);

    expect(await getRace(database, '2026-arima-kinen')).toEqual(arimaKinen);
  });

  it('moves the bets of a postponed race to its new date', async () => {
    await addTestBet(database, { raceId: '2026-arima-kinen' });

    await updateMasterData([{ ...arimaKinen, date: '2026-12-28' }]);

    expect(await groupTotals(database, 'date', {})).toMatchObject([
      { date: '2026-12-28', betCount: 1 },
    ]);
  });

  it.each([
    ['number', { raceNumber: 11 }],
    ['name', { raceNumber: null, name: '第144回 有馬記念(GⅠ)' }],
  ])('moves the bets of a custom race with the same %s to a new race', async (_field, fields) => {
    const betId = await addBetOnCustomRace({ date: '2099-12-27', ...fields });

    await updateMasterData([newRace]);

    expect(await getBet(database, betId)).toMatchObject({ race: { id: '2099-arima-kinen' } });
  });

  it('merges a custom race when a master race gains its number', async () => {
    await updateMasterData([{ ...newRace, raceNumber: null }]);
    await addBetOnCustomRace({ date: '2099-12-27', raceNumber: 11 });

    await updateMasterData([newRace]);

    expect(await listRacesOnDate(database, '2099-12-27')).toMatchObject([
      { id: '2099-arima-kinen', betCount: 1 },
    ]);
  });

  it('merges a custom race that was entered on the new date of a postponed race', async () => {
    await addTestBet(database, { raceId: '2026-arima-kinen' });
    await addBetOnCustomRace({ date: '2026-12-28', raceNumber: 11 });

    await updateMasterData([{ ...arimaKinen, date: '2026-12-28' }]);

    expect(await listRacesOnDate(database, '2026-12-28')).toMatchObject([
      { id: '2026-arima-kinen', betCount: 2 },
    ]);
  });

  it('keeps a custom race with another number apart', async () => {
    const betId = await addBetOnCustomRace({ date: '2099-12-27', raceNumber: 10 });

    await updateMasterData([newRace]);

    expect(await getBet(database, betId)).toMatchObject({ race: { source: 'custom' } });
  });
});

describe('an update with a card for a custom race', () => {
  const unknownConditions = { surface: null, distanceM: null };

  it('completes the details that it lacks', async () => {
    const betId = await addBetOnCustomRace(unknownConditions);

    await updateMasterData(masterRaces);

    expect(await getBet(database, betId)).toMatchObject({
      race: { raceClass: 'class_2', surface: 'turf', distanceM: 2500 },
    });
  });

  it("keeps the user's values", async () => {
    const betId = await addBetOnCustomRace({ name: 'My race', surface: 'dirt', distanceM: 1200 });

    await updateMasterData(masterRaces);

    expect(await getBet(database, betId)).toMatchObject({
      race: { name: { ja: 'My race' }, surface: 'dirt', distanceM: 1200 },
    });
  });

  it('merges its name and its number into one race', async () => {
    const card = { date: '2026-12-27', raceNumber: 10, ...unknownConditions };
    await addBetOnCustomRace({ ...card, raceNumber: null, name: 'フェアウェルS' });
    await addBetOnCustomRace(card);

    await updateMasterData(masterRaces);

    expect(await listRacesOnDate(database, '2026-12-27')).toMatchObject([
      { raceNumber: 10, betCount: 2 },
      { id: '2026-arima-kinen' },
    ]);
  });
});

describe('the scheduled date', () => {
  async function getScheduledDate() {
    return (await getRace(database, arimaKinen.id)).scheduledDate;
  }

  it('is the stored date after a postponement', async () => {
    await updateMasterData([{ ...arimaKinen, date: '2026-12-29' }]);

    expect(await getScheduledDate()).toBe('2026-12-27');
  });

  it('survives later updates', async () => {
    await updateMasterData([{ ...arimaKinen, date: '2026-12-29' }]);

    await updateMasterData([{ ...arimaKinen, date: '2026-12-29' }]);

    expect(await getScheduledDate()).toBe('2026-12-27');
  });

  it('comes from the master data on a phone that never stored the race', async () => {
    await updateMasterData([{ ...newRace, scheduledDate: '2099-12-25' }]);

    expect(await getRace(database, newRace.id)).toMatchObject({ scheduledDate: '2099-12-25' });
  });

  it('merges a custom race of that date into the master race', async () => {
    const betId = await addBetOnCustomRace({
      date: '2099-12-25',
      raceNumber: null,
      name: '有馬記念',
    });

    await updateMasterData([{ ...newRace, scheduledDate: '2099-12-25' }]);

    expect(await getBet(database, betId)).toMatchObject({ race: { id: newRace.id } });
  });
});

describe('a number that the user confirmed as 10R', () => {
  const derby = masterRaces.find((race) => race.id === '2027-japanese-derby');
  const meguroKinen = masterRaces.find((race) => race.id === '2027-meguro-kinen');

  beforeEach(() =>
    confirmRaceNumber(database, { race: derby, raceNumber: 10, shouldLeaveBets: false }),
  );

  it.each([{ raceNumber: 11 }, { date: '2027-06-01' }])(
    'survives an update to %j',
    async (fields) => {
      await updateMasterData([{ ...derby, ...fields }]);

      expect(await getRace(database, derby.id)).toMatchObject({
        raceNumber: 10,
        isNumberConfirmed: true,
      });
    },
  );

  it('keeps the bets of 11R apart when the update says 11R', async () => {
    const betId = await addBetOnCustomRace({ date: derby.date, courseId: 'tokyo', raceNumber: 11 });

    await updateMasterData([{ ...derby, raceNumber: 11 }]);

    expect(await getBet(database, betId)).toMatchObject({ race: { source: 'custom' } });
  });

  it('is not given to another race of the meeting', async () => {
    await updateMasterData([derby, { ...meguroKinen, raceNumber: 10 }]);

    expect(await getRace(database, meguroKinen.id)).toMatchObject({ raceNumber: null });
  });
});
