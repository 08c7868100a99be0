import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_HEADER, previewCsv } from '@test/csv/csvPipeline';
import { createDatabaseFile } from '@test/database/databaseFile';
import { openSqliteConnection } from '@test/database/sqliteConnection';
import { getRace, listAllBets } from '@test/database/testDatabase';

import { migrateSchema, MIGRATIONS } from './migrations';

let file;

beforeEach(() => {
  file = createDatabaseFile();
  writeFileSync(file.filePath, '');
});
afterEach(() => file.remove());

const DEFAULT_ROWS = {
  races: {
    source: 'custom',
    date: '2026-12-27',
    course_id: 'nakayama',
    name_en: 'Nakayama 9R',
    name_ja: '中山9R',
    folded_names: '',
  },
  bets: {
    race_date: '2026-12-27',
    race_key: 1,
    bet_type: 'win',
    stake_yen: 1000,
    payout_yen: 0,
    note: '',
    folded_note: '',
    created_at: 0,
    updated_at: 0,
  },
  refunded_tickets: {
    date: '2026-12-27',
    course_id: 'nakayama',
    race_number: 9,
    name_en: 'Nakayama 9R',
    name_ja: '中山9R',
    bet_type: 'win',
    refund_yen: 500,
  },
};

/** Writes a file of schema version 1 that holds rowsByTable, with DEFAULT_ROWS filled in. */
async function writeVersion1(rowsByTable) {
  const connection = openSqliteConnection(file.filePath);
  await connection.execAsync('PRAGMA foreign_keys = OFF; BEGIN');
  await migrateSchema(connection, MIGRATIONS.slice(0, 1));
  await connection.execAsync("INSERT INTO master_meta VALUES (1, '2027.01', 0)");
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const fields of rows) {
      const row = { ...DEFAULT_ROWS[table], ...fields };
      const columns = Object.keys(row);
      await connection.runAsync(
        `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      );
    }
  }
  await connection.execAsync('COMMIT');
  await connection.closeAsync();
}

function createNames(name) {
  return { name_en: name, name_ja: name };
}

describe('ordinary races', () => {
  it('gain the details of their cards', async () => {
    await writeVersion1({ races: [{ id: 'r', race_number: 9 }], bets: [{ id: 'b' }] });

    expect(await file.runSession((database) => getRace(database, 'r'))).toMatchObject({
      name: { en: 'Nakayama 9R', ja: 'グッドラックハンデキャップ' },
      raceClass: 'class_2',
      surface: 'turf',
      distanceM: 2500,
    });
  });

  it('stay searchable by their number in Japanese', async () => {
    await writeVersion1({ races: [{ id: 'r', race_number: 9 }], bets: [{ id: 'b' }] });

    expect(
      await file.runSession((database) => listAllBets(database, { searchText: '中山9R' })),
    ).toHaveLength(1);
  });
});

describe('half-width kana that iOS stored decomposed', () => {
  it('match the name of a master race', async () => {
    const race = { id: 'r', date: '2026-11-29', course_id: 'tokyo' };
    await writeVersion1({
      races: [{ ...race, ...createNames('ｼﾞｬﾊﾟﾝｶｯﾌﾟ') }],
      bets: [{ id: 'b', race_date: '2026-11-29' }],
    });

    expect(await file.runSession(listAllBets)).toMatchObject([{ race: { id: '2026-japan-cup' } }]);
  });

  it('match the name of another custom race', async () => {
    await writeVersion1({
      races: [
        { id: 'first', course_id: 'kochi', ...createNames('ｺﾞｰﾙﾄﾞ特別') },
        { id: 'second', course_id: 'kochi', ...createNames('ゴールド特別') },
      ],
      bets: [{ id: 'a' }, { id: 'b', race_key: 2 }],
    });

    const bets = await file.runSession(listAllBets);

    expect(bets.map((bet) => bet.race.id)).toEqual(['first', 'first']);
  });

  it('become searchable in a note', async () => {
    const note = { note: 'ﾄﾞｳﾃﾞｭｰｽ', folded_note: 'ドウデュース'.normalize('NFD') };
    await writeVersion1({ races: [{ id: 'r', race_number: 9 }], bets: [{ id: 'b', ...note }] });

    expect(
      await file.runSession((database) => listAllBets(database, { searchText: 'ドウデュース' })),
    ).toMatchObject([{ note: 'ﾄﾞｳﾃﾞｭｰｽ' }]);
  });
});

describe.each(['Whole day', 'レース指定なし'])('an export with a race named "%s"', (name) => {
  const STAKES_YEN = [1000, 600, 400];

  async function previewExport(storedDetails = {}) {
    await writeVersion1({
      races: [{ id: 'r', surface: 'dirt', ...createNames(name), ...storedDetails }],
      bets: STAKES_YEN.map((stakeYen) => ({ id: `b${stakeYen}`, stake_yen: stakeYen })),
    });
    const lines = [
      `${EXPORT_HEADER},race_number,surface,distance_m,grade`,
      ...STAKES_YEN.map((stakeYen) => `2026-12-27,Nakayama,${name},win,${stakeYen},0,,,dirt,,`),
    ];
    return file.runSession((database) => previewCsv(database, `\uFEFF${lines.join('\r\n')}\r\n`));
  }

  it('adds no bet', async () => {
    expect((await previewExport()).result.bets).toHaveLength(3);
  });

  it('raises no question', async () => {
    expect((await previewExport()).matchQuestions).toEqual([]);
  });

  it('adds no bet when the race has since gained a distance', async () => {
    expect((await previewExport({ distance_m: 1800 })).result.bets).toHaveLength(3);
  });
});

describe('the numbers of master races', () => {
  const UNNUMBERED_SQL = "source = 'master' AND race_number IS NULL";

  // The fixture holds the master data of version 1.0.0, which later updates do not change.
  beforeEach(() => {
    copyFileSync(path.join(__dirname, '../../../test/fixtures/schema-v1.db'), file.filePath);
  });

  async function listRaceIds(conditionSql) {
    const connection = openSqliteConnection(file.filePath);
    const rows = await connection.getAllAsync(`SELECT id FROM races WHERE ${conditionSql}`, []);
    await connection.closeAsync();
    return rows.map((row) => row.id);
  }

  it('count as confirmed exactly where the master data had none', async () => {
    const expectedIds = await listRaceIds(UNNUMBERED_SQL);
    await file.executeSql(`UPDATE races SET race_number = 9 WHERE ${UNNUMBERED_SQL}`);

    await file.runSession(listAllBets);

    expect(await listRaceIds('is_number_confirmed')).toEqual(expectedIds);
  });

  it('do not count as confirmed where the user gave none', async () => {
    await file.runSession(listAllBets);

    expect(await listRaceIds('is_number_confirmed')).toEqual([]);
  });
});

describe('refunded tickets', () => {
  it('become refunded bets on their stored race', async () => {
    await writeVersion1({ races: [{ id: 'r', race_number: 9 }], refunded_tickets: [{}] });

    expect(await file.runSession(listAllBets)).toMatchObject([
      { betType: 'win', stakeYen: 0, refundYen: 500, payoutYen: 0, race: { id: 'r' } },
    ]);
  });

  it('share one new race when theirs was purged', async () => {
    await writeVersion1({ refunded_tickets: [{}, {}, { bet_type: 'place' }] });

    const bets = await file.runSession(listAllBets);

    expect(bets.map((bet) => bet.race)).toEqual(Array(3).fill(bets[0].race));
  });

  it('stay apart overseas when only the foreign course differs', async () => {
    const tickets = ['シャティン（香港）', 'メイダン（UAE）'].map((name) => ({
      course_id: 'overseas',
      ...createNames(name),
    }));
    await writeVersion1({ refunded_tickets: tickets });

    const bets = await file.runSession(listAllBets);

    expect(bets.map((bet) => bet.race.name.ja)).toEqual(['メイダン（UAE）', 'シャティン（香港）']);
  });
});

it('keeps the stake of a bet whose stake and refund exceed the limit', async () => {
  await writeVersion1({
    races: [{ id: 'r', race_number: 9 }],
    bets: [{ id: 'b', stake_yen: 9_999_900, refund_yen: 500 }],
  });

  expect(await file.runSession(listAllBets)).toMatchObject([
    { stakeYen: 9_999_900, refundYen: 100 },
  ]);
});

describe('a bet that refers to no race', () => {
  beforeEach(() => writeVersion1({ bets: [{ id: 'b', race_key: 999_999 }] }));

  it('fails foreign_key_check', async () => {
    await expect(file.runSession(listAllBets)).rejects.toThrow(
      'foreign_key_check found 1 violations',
    );
  });

  it('leaves the file byte for byte as it was', async () => {
    const expectedChecksum = file.calculateChecksum();

    await Promise.allSettled([file.runSession(listAllBets)]);

    expect(file.calculateChecksum()).toBe(expectedChecksum);
  });
});
