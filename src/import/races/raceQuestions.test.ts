import { seedMasterData } from '@/database/masterDataSeeding';
import { listMasterRaces } from '@/domain/masterData';
import { createCsv, exportCsv, importCsv, previewCsv } from '@test/csv/csvPipeline';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

const FAIRY_STAKES_ID = '2027-fairy-stakes';

/** Returns a file with one bet on each of races, at the meeting of the 2027 Fairy Stakes. */
function createMeetingCsv(...races) {
  return createCsv(
    ...races.map((race, index) => `2027-01-10,中山,${race},win,1000,0,horse ${index}`),
  );
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('the question', () => {
  it("offers the file's race numbers, and preselects that of the year before", async () => {
    const { raceQuestions } = await previewCsv(database, createMeetingCsv(12, 11, 9));

    expect(raceQuestions).toMatchObject([
      { race: { id: FAIRY_STAKES_ID }, raceNumbers: [9, 11, 12], raceNumber: 11 },
    ]);
  });

  it('preselects none when the file lacks the number of the year before', async () => {
    const { raceQuestions } = await previewCsv(database, createMeetingCsv(9));

    expect(raceQuestions).toMatchObject([{ raceNumbers: [9], raceNumber: null }]);
  });

  it('preselects the number under which the file was imported before', async () => {
    await importCsv(database, createMeetingCsv(10, 11), { raceNumbers: { [FAIRY_STAKES_ID]: 10 } });

    const { raceQuestions } = await previewCsv(database, createMeetingCsv(10, 11));

    expect(raceQuestions).toMatchObject([{ raceNumber: 10 }]);
  });

  it('preselects the number whose ticket is stored on the unnumbered race', async () => {
    await addTestBet(database, { raceId: FAIRY_STAKES_ID, note: 'horse 0' });

    const { raceQuestions } = await previewCsv(database, createMeetingCsv(10, 11));

    expect(raceQuestions).toMatchObject([{ raceNumber: 10 }]);
  });

  it('gives a number to only one of two master races at a meeting', async () => {
    const text = createCsv('2027-11-03,大井,11,win,100,0,');
    const raceNumbers = { '2027-jbc-classic': 11, '2027-jbc-sprint': 11 };

    const { raceQuestions } = await previewCsv(database, text, {
      today: '2027-11-03',
      raceNumbers,
    });

    expect(raceQuestions.filter(({ raceNumber }) => raceNumber === 11)).toHaveLength(1);
  });

  it('is asked once for several files', async () => {
    const { raceQuestions } = await previewCsv(database, [
      createMeetingCsv(11),
      createMeetingCsv(9),
    ]);

    expect(raceQuestions).toMatchObject([{ raceNumbers: [9, 11] }]);
  });

  it("is asked when a row has the master race's name and a custom race's number", async () => {
    await addTestRace(database, { date: '2027-01-10', raceNumber: 10 });

    const { raceQuestions } = await previewCsv(database, createMeetingCsv('10R フェアリーS'));

    expect(raceQuestions).toMatchObject([{ raceNumber: 10 }]);
  });

  it("is asked when the usual number has a name that is not the master race's", async () => {
    const { raceQuestions } = await previewCsv(database, createMeetingCsv('11R メイン'));

    expect(raceQuestions).toMatchObject([{ raceNumber: 11 }]);
  });

  it('is not asked when the file names its races', async () => {
    expect((await previewCsv(database, createMeetingCsv('フェアリーS'))).raceQuestions).toEqual([]);
  });
});

describe('the answer', () => {
  it('puts the bets of that number on the master race, which keeps the number', async () => {
    await importCsv(database, createMeetingCsv(10), { raceNumbers: { [FAIRY_STAKES_ID]: 10 } });

    expect(await listAllBets(database)).toMatchObject([
      { race: { id: FAIRY_STAKES_ID, raceNumber: 10, isNumberConfirmed: true } },
    ]);
  });

  it('puts the bets on a custom race when it is none', async () => {
    await importCsv(database, createMeetingCsv(11), { raceNumbers: { [FAIRY_STAKES_ID]: null } });

    expect(await listAllBets(database)).toMatchObject([
      { race: { source: 'custom', raceNumber: 11 } },
    ]);
  });

  it('makes a bet on a custom race of that number a duplicate', async () => {
    const race = await addTestRace(database, { date: '2027-01-10', raceNumber: 11 });
    await addTestBet(database, { raceId: race.id });

    expect((await previewCsv(database, createMeetingCsv(11))).duplicates).toHaveLength(1);
  });

  it('moves the bets of a custom race of that number to the master race', async () => {
    const race = await addTestRace(database, { date: '2027-01-10', raceNumber: 11 });
    await addTestBet(database, { raceId: race.id });

    await importCsv(database, createMeetingCsv(11));

    expect(await listAllBets(database)).toMatchObject([{ race: { id: FAIRY_STAKES_ID } }]);
  });

  it('makes an export from before that move all duplicates', async () => {
    const race = await addTestRace(database, { date: '2027-01-10', raceNumber: 11 });
    await addTestBet(database, { raceId: race.id });
    const exportText = await exportCsv(database);

    await importCsv(database, createMeetingCsv(11));

    expect((await previewCsv(database, exportText)).duplicates).toHaveLength(1);
  });

  it('fills in the payout of a bet that was logged on the master race', async () => {
    await addTestBet(database, { raceId: FAIRY_STAKES_ID });

    await importCsv(database, createCsv('2027-01-10,中山,11,win,1000,2500,'));

    expect(await listAllBets(database)).toMatchObject([
      { race: { id: FAIRY_STAKES_ID }, payoutYen: 2500 },
    ]);
  });
});

describe('a number that an earlier import confirmed', () => {
  beforeEach(() => importCsv(database, createMeetingCsv(10, 11)));

  it('leads to the master race when the user logs it', async () => {
    const race = await addTestRace(database, { date: '2027-01-10', raceNumber: 11 });

    expect(race.id).toBe(FAIRY_STAKES_ID);
  });

  it('is not questioned by a file of other races', async () => {
    expect((await previewCsv(database, createMeetingCsv(9))).raceQuestions).toEqual([]);
  });

  it('keeps the tickets once when a master-data update gives the race another number', async () => {
    const race = { ...listMasterRaces().find(({ id }) => id === FAIRY_STAKES_ID), raceNumber: 10 };
    await database.runTransaction((connection) =>
      seedMasterData(connection, { version: '2099.01', races: [race] }, 0),
    );

    await importCsv(database, createMeetingCsv(10, 11));

    expect(await listAllBets(database)).toHaveLength(2);
  });

  it.each([
    [10, 'master'],
    [null, 'custom'],
  ])('is corrected to %j with each ticket on its own race', async (raceNumber, source) => {
    await importCsv(database, createMeetingCsv(10, 11), {
      raceNumbers: { [FAIRY_STAKES_ID]: raceNumber },
    });

    expect(await listAllBets(database)).toMatchObject([
      { note: 'horse 1', race: { raceNumber: 11, source: 'custom' } },
      { note: 'horse 0', race: { raceNumber: 10, source } },
    ]);
  });
});
