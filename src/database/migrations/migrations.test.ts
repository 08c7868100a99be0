import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { getLastExportTimeMs } from '@/database/lastExport';
import { readPreference } from '@/database/preferences';
import { getTotals } from '@/database/totalsQueries';
import { importCsv, previewCsv, readSample } from '@test/csv/csvPipeline';
import { createDatabaseFile } from '@test/database/databaseFile';
import { dumpDatabase } from '@test/database/faultInjection';
import { openSqliteConnection } from '@test/database/sqliteConnection';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

import { migrateSchema } from './migrations';

describe('migrateSchema', () => {
  const migrations = [
    'CREATE TABLE log (version INTEGER); INSERT INTO log VALUES (1)',
    'INSERT INTO log VALUES (2)',
    'INSERT INTO log VALUES (3)',
  ].map((sql) => (connection) => connection.execAsync(sql));

  it.each([0, 1, 3])('applies each migration once, from schema version %i', async (version) => {
    const connection = openSqliteConnection();
    await migrateSchema(connection, migrations.slice(0, version));

    await migrateSchema(connection, migrations);

    expect(await dumpDatabase(connection)).toMatchObject({
      schemaVersion: [{ user_version: 3 }],
      log: [{ version: 1 }, { version: 2 }, { version: 3 }],
    });
  });

  it('names both versions when the schema is newer', async () => {
    const connection = openSqliteConnection();
    await migrateSchema(connection, migrations);

    await expect(migrateSchema(connection, migrations.slice(0, 2))).rejects.toThrow(
      'Unsupported schemaVersion 3: expected at most 2',
    );
  });
});

// Users have files like these fixtures. Every later migration must pass with them unchanged.
let database;

/** Opens a copy of the fixture once for the enclosing describe block, whose tests only read. */
function openFixtureBeforeAll(fileName) {
  let file;

  beforeAll(async () => {
    file = createDatabaseFile();
    copyFileSync(path.join(__dirname, '../../../test/fixtures', fileName), file.filePath);
    database = await createTestDatabase({ connection: openSqliteConnection(file.filePath) });
  });

  afterAll(async () => {
    await database.close();
    file.remove();
  });
}

// Version 1.0.0 wrote this file.
describe('a file of schema version 1', () => {
  openFixtureBeforeAll('schema-v1.db');

  it('opens with the same totals', async () => {
    expect(await getTotals(database, {})).toEqual({
      betCount: 8,
      hitCount: 4,
      stakeYen: 10_003_900,
      payoutYen: 1_000_006_070,
    });
  });

  it('opens with the same bets in the same order', async () => {
    const bets = await listAllBets(database);

    expect(bets.map((bet) => [bet.betType, bet.stakeYen, bet.payoutYen, bet.note])).toEqual([
      ['trifecta', 100, 1_000_000_000, ''],
      ['quinella', 600, 450, '01；04；09 ＢＯＸ'],
      ['win', 1000, 2500, ''],
      ['win', 0, 0, ''],
      ['exacta', 1200, 3120, ''],
      ['place', 10_000_000, 0, '-4kg'],
      ['quinella_place', 500, 0, '"◎", 出遅れ\n結果待ち🐎'],
      ['bracket_quinella', 200, 0, ''],
      ['trio', 300, 0, ''],
    ]);
  });

  it('opens with each bet on the same race', async () => {
    const bets = await listAllBets(database);

    expect(
      bets.map(({ race }) => [
        race.date,
        race.courseId,
        race.name.ja,
        race.surface,
        race.distanceM,
      ]),
    ).toEqual([
      ['2026-12-27', 'nakayama', '有馬記念', 'turf', 2500],
      ['2026-12-27', 'nakayama', 'グッドラックハンデキャップ', 'dirt', 1200],
      ['2026-12-27', 'nakayama', '有馬記念', 'turf', 2500],
      ['2026-12-27', 'hanshin', '3歳以上1勝クラス', 'dirt', 1400],
      ['2026-12-13', 'overseas', 'シャティン（香港）', 'turf', 2000],
      ['2026-07-01', 'oi', '帝王賞', 'dirt', 2000],
      ['2026-06-06', 'hanshin', '3歳未勝利', null, null],
      ['2006-01-05', 'nakayama', '中山金杯', 'turf', 2000],
      ['2005-12-25', 'nakayama', '有馬記念', 'turf', 2500],
    ]);
  });

  it('keeps its notes searchable', async () => {
    const bets = await listAllBets(database, { searchText: 'box' });

    expect(bets).toMatchObject([{ betType: 'quinella' }]);
  });

  it('keeps the time of the last export', async () => {
    expect(await getLastExportTimeMs(database)).toBe(Date.parse('2027-01-09T03:00:00Z'));
  });
});

describe('the export that version 1.0.0 wrote from that file', () => {
  const exportBytes = readSample('export-v1-en.csv');

  openFixtureBeforeAll('schema-v1.db');

  it('restores every bet in an empty account', async () => {
    const emptyDatabase = await createTestDatabase();

    await importCsv(emptyDatabase, exportBytes);

    const bets = await listAllBets(emptyDatabase);
    expect(
      bets.map((bet) => [
        bet.race.date,
        bet.race.courseId,
        bet.betType,
        bet.stakeYen,
        bet.payoutYen,
      ]),
    ).toEqual([
      ['2026-12-27', 'nakayama', 'trifecta', 100, 1_000_000_000],
      ['2026-12-27', 'nakayama', 'quinella', 600, 450],
      ['2026-12-27', 'nakayama', 'win', 1000, 2500],
      ['2026-12-13', 'overseas', 'exacta', 1200, 3120],
      ['2026-07-01', 'oi', 'place', 10_000_000, 0],
      ['2026-06-06', 'hanshin', 'quinella_place', 500, 0],
      ['2006-01-05', 'nakayama', 'bracket_quinella', 200, 0],
      ['2005-12-25', 'nakayama', 'trio', 300, 0],
    ]);
  });

  it('changes no bet of the migrated account', async () => {
    const { plan } = await previewCsv(database, exportBytes);

    expect(plan.betOperations).toEqual([]);
  });
});

describe('a file of schema version 5', () => {
  openFixtureBeforeAll('schema-v5.db');

  it('opens with the same totals', async () => {
    expect(await getTotals(database, {})).toEqual({
      betCount: 5,
      hitCount: 2,
      stakeYen: 4100,
      payoutYen: 11_120,
    });
  });

  it('opens with the same bets in the same order', async () => {
    expect(await listAllBets(database)).toMatchObject([
      { betType: 'win', stakeYen: 1000, payoutYen: 2500, note: 'ﾄﾞｳﾃﾞｭｰｽ🐎' },
      { betType: 'quinella', isPending: true, selection: { method: 'box', numbers: [3, 7, 12] } },
      { betType: 'win5', stakeYen: 1600, selection: { method: 'text', text: '1,2-3-4-5-6' } },
      { betType: 'place', stakeYen: 0, refundYen: 500 },
      { betType: 'trio', stakeYen: 400, refundYen: 200, payoutYen: 8620 },
      { betType: 'bracket_exacta', stakeYen: 200, payoutYen: 0 },
    ]);
  });

  it('opens with each bet on the same race', async () => {
    const bets = await listAllBets(database);

    expect(bets.map((bet) => bet.race)).toMatchObject([
      { id: '2027-fairy-stakes', raceNumber: 11, isNumberConfirmed: true },
      { date: '2027-01-09', courseId: 'kyoto', raceNumber: 4, nameSource: 'generated' },
      { date: '2026-12-27', courseId: 'other', name: { en: 'Whole day' } },
      { courseId: 'hanshin', raceNumber: 5, surface: 'jump', raceClass: 'maiden' },
      { courseId: 'nakayama', name: { ja: 'フェアウェルステークス' }, nameSource: 'card' },
      { courseId: 'oi', name: { ja: 'C2三組' }, nameSource: 'user', distanceM: 1200 },
    ]);
  });

  it('keeps the budget', async () => {
    expect(await readPreference(database, 'monthlyBudgetYen')).toBe(30_000);
  });
});

describe.each(['schema-v1.db', 'schema-v5.db'])('%s', (fileName) => {
  openFixtureBeforeAll(fileName);

  it('ends with the schema of a new database', async () => {
    const newDatabase = await createTestDatabase();
    const expected = await newDatabase.runQuery(dumpDatabase);

    const actual = await database.runQuery(dumpDatabase);

    expect(actual.schema).toEqual(expected.schema);
  });
});
