import { deleteBet } from '@/database/betWrites';
import { addCustomRace } from '@/database/raceWrites';
import { createNumberedRace } from '@/domain/raceCompletion';
import { exportCsv } from '@test/csv/csvPipeline';
import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('writes a byte order mark, seven columns and CRLF, oldest bet first', async () => {
  await addTestBet(database, { betType: 'quinella_place', payoutYen: 2500 });
  await addTestBet(database, { raceId: '2025-arima-kinen', note: 'first' });

  expect(await exportCsv(database)).toBe(
    '\uFEFFdate,course,race_name,bet_type,stake,payout,note\r\n' +
      '2025-12-28,Nakayama,Arima Kinen,win,1000,0,first\r\n' +
      '2026-12-27,Nakayama,Arima Kinen,quinella_place,1000,2500,\r\n',
  );
});

it('writes names in Japanese and keeps the bet type code', async () => {
  await addTestBet(database);

  expect(await exportCsv(database, 'ja')).toContain('\r\n2026-12-27,中山,有馬記念,win,1000,0,\r\n');
});

it('appends four columns when a bet is on a custom race', async () => {
  const race = await addTestRace(database);
  await addTestBet(database, { raceId: race.id });
  await addTestBet(database);

  expect(await exportCsv(database)).toBe(
    '\uFEFFdate,course,race_name,bet_type,stake,payout,note,race_number,surface,distance_m,grade\r\n' +
      '2026-12-27,Nakayama,Nakayama 9R,win,1000,0,,9,dirt,1800,\r\n' +
      '2026-12-27,Nakayama,Arima Kinen,win,1000,0,,11,turf,2500,G1\r\n',
  );
});

it('leaves out a deleted bet, and the columns of its custom race', async () => {
  const race = await addTestRace(database);
  await deleteBet(database, await addTestBet(database, { raceId: race.id }));

  expect(await exportCsv(database)).toBe(
    '\uFEFFdate,course,race_name,bet_type,stake,payout,note\r\n',
  );
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['-4kg', `"'-4kg"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['＝1+1', `"'＝1+1"`],
  ["'+12kg", `"''+12kg"`],
  ['=1+\n1', `"'=1+\n1"`],
])('escapes the note %j so that a spreadsheet does not run it', async (note, expectedCell) => {
  await addTestBet(database, { note });

  expect(await exportCsv(database)).toContain(`,1000,0,${expectedCell}\r\n`);
});

it('escapes a race name that a spreadsheet would run', async () => {
  const race = await addTestRace(database, { name: '=A1' });
  await addTestBet(database, { raceId: race.id });

  expect(await exportCsv(database)).toContain(`,Nakayama,"'=A1",win,`);
});

it.each([
  [
    { betType: 'quinella', selection: { method: 'box', numbers: [1, 4, 9] } },
    'selection',
    'quinella,1000,0,,BOX 01；04；09',
  ],
  [{ selection: { method: 'text', text: '=A1' } }, 'selection', `win,1000,0,,"'=A1"`],
  [{ stakeYen: 0, refundYen: 700 }, 'refunded_stake', 'win,0,0,,700'],
  [{ isPending: true }, 'status', 'win,1000,0,,pending'],
])('appends one column for a bet with %j', async (details, header, cells) => {
  await addTestBet(database, details);

  expect(await exportCsv(database)).toBe(
    `\uFEFFdate,course,race_name,bet_type,stake,payout,note,${header}\r\n` +
      `2026-12-27,Nakayama,Arima Kinen,${cells}\r\n`,
  );
});

it('writes no class column for a race that has the class of its card', async () => {
  const details = createNumberedRace({ date: '2026-12-27', courseId: 'nakayama', raceNumber: 1 });
  await addTestBet(database, { raceId: (await addCustomRace(database, details)).id });

  expect(await exportCsv(database)).toContain('distance_m,grade\r\n');
});

it('writes the columns of a ticket after those of its race', async () => {
  const race = await addTestRace(database);
  const selection = { method: 'single', combinations: [[5]] };
  await addTestBet(database, { raceId: race.id, selection, refundYen: 100, isPending: true });

  expect(await exportCsv(database)).toContain(
    'note,race_number,surface,distance_m,grade,selection,refunded_stake,status\r\n',
  );
});
