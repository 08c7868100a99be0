import { createTestDatabase } from '@test/database/testDatabase';

import { getLastExportTimeMs, recordExportStart } from './lastExport';

describe('getLastExportTimeMs', () => {
  it('returns null before the first export', async () => {
    expect(await getLastExportTimeMs(await createTestDatabase())).toBeNull();
  });

  it('returns the start of the latest export', async () => {
    let timeMs = 1_799_000_000_000;
    const database = await createTestDatabase({ getTimeMs: () => timeMs });
    await recordExportStart(database);
    timeMs = 1_799_500_000_000;
    await recordExportStart(database);

    expect(await getLastExportTimeMs(database)).toBe(1_799_500_000_000);
  });
});
