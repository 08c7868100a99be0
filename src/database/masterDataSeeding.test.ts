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
