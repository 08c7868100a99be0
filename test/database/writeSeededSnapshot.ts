/** Writes a migrated and seeded database to the path in the first argument. */
import { argv } from 'node:process';

import { openSqliteConnection } from './sqliteConnection';
import { createTestDatabase } from './testDatabase';

void createTestDatabase({ connection: openSqliteConnection(argv[2]) }).then((database) =>
  database.close(),
);
