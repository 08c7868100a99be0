import { createTestDatabase } from '@test/database/testDatabase';

import { selectRowsAsJson } from './selectRows';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

describe('selectRowsAsJson', () => {
  it('keeps text, nulls and integers beyond 32 bits', async () => {
    const sql = 'SELECT ? AS name, NULL AS surface, 50000000000000 AS payoutYen';

    const rows = await selectRowsAsJson(database, ['name', 'surface', 'payoutYen'], {
      sql,
      params: ['"有馬記念"'],
    });

    expect(rows).toEqual([{ name: '"有馬記念"', surface: null, payoutYen: 50_000_000_000_000 }]);
  });

  it('keeps the order of the statement', async () => {
    const sql = `SELECT value FROM json_each('[2, 3, 1]') ORDER BY value DESC`;

    const rows = await selectRowsAsJson(database, ['value'], { sql, params: [] });

    expect(rows).toEqual([{ value: 3 }, { value: 2 }, { value: 1 }]);
  });

  it('returns no rows for an empty result', async () => {
    const sql = 'SELECT 1 AS value WHERE false';

    expect(await selectRowsAsJson(database, ['value'], { sql, params: [] })).toEqual([]);
  });
});
