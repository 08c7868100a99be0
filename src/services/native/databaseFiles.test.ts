import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { nativeDatabaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const directory = new Directory(Paths.document, 'SQLite');

function createFiles(fileNames) {
  fileNames.forEach((fileName) => new File(directory, fileName).create({ intermediates: true }));
}

function listFileNames() {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  if (directory.exists) {
    directory.delete();
  }
  // Like the native module, this rejects for a missing file.
  deleteDatabaseAsync.mockImplementation(async (fileName) =>
    new File(directory, fileName).delete(),
  );
});

it("opens a file named after the user id in expo-sqlite's default directory", async () => {
  await nativeDatabaseFiles.openConnection('user-1');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('hanasa-user-1.db', expect.anything());
});

it('never reuses a native connection that expo-sqlite has cached', async () => {
  await nativeDatabaseFiles.openConnection('user-1');

  expect(openDatabaseAsync.mock.lastCall[1]).toEqual({ useNewConnection: true });
});

it('lists no user ids on a fresh install', async () => {
  expect(await nativeDatabaseFiles.listUserIds()).toEqual([]);
});

it('lists one user id for each database, ignoring other files', async () => {
  createFiles(['hanasa-user-1.db', 'hanasa-user-1.db-journal', 'hanasa-user-2.db', 'other.db']);

  expect(await nativeDatabaseFiles.listUserIds()).toEqual(['user-1', 'user-2']);
});

it("deletes one account's database and leaves another's", async () => {
  createFiles(['hanasa-user-1.db', 'hanasa-user-2.db']);

  await nativeDatabaseFiles.deleteDatabase('user-1');

  expect(listFileNames()).toEqual(['hanasa-user-2.db']);
});

it('deletes the journal that a crash left', async () => {
  createFiles(['hanasa-user-1.db', 'hanasa-user-1.db-journal']);

  await nativeDatabaseFiles.deleteDatabase('user-1');

  expect(listFileNames()).toEqual([]);
});

it('deletes nothing when the database is missing', async () => {
  createFiles(['hanasa-user-2.db']);

  await nativeDatabaseFiles.deleteDatabase('user-1');

  expect(listFileNames()).toEqual(['hanasa-user-2.db']);
});

it('rejects when expo-sqlite cannot delete the database', async () => {
  createFiles(['hanasa-user-1.db']);
  deleteDatabaseAsync.mockRejectedValue(new Error('The database is open'));

  await expect(nativeDatabaseFiles.deleteDatabase('user-1')).rejects.toThrow(
    'The database is open',
  );
});
