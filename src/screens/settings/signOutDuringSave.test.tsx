import { screen } from '@testing-library/react-native';

import type { SqlConnection } from '@/database/database';
import { createDatabaseFile } from '@test/database/databaseFile';
import { openSqliteConnection } from '@test/database/sqliteConnection';
import { signOut } from '@test/screens/accountActions';
import { advanceTime, launchApp } from '@test/screens/renderApp';
import { fillField, openBetForm, pressButton } from '@test/screens/userActions';
import { createSignedInServices } from '@test/services/testSessions';

const INSERT_DELAY_MS = 60_000;

const databaseFile = createDatabaseFile();

afterAll(databaseFile.remove);

/** Opens the file with a delay before each insert of a bet, inside its transaction. */
async function openSlowConnection(): Promise<SqlConnection> {
  const connection = openSqliteConnection(databaseFile.filePath);
  return {
    ...connection,
    runAsync: async (sql, params) => {
      if (sql.includes('INSERT INTO bets')) {
        await new Promise((resolve) => setTimeout(resolve, INSERT_DELAY_MS));
      }
      return connection.runAsync(sql, params);
    },
  };
}

it('keeps a bet whose save outlasts a sign-out and the next sign-in', async () => {
  const services = await createSignedInServices();
  services.databaseFiles.openConnection = openSlowConnection;
  const { user } = await launchApp({ services });
  await openBetForm(user);
  await fillField(user, 'Stake', '1000');
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');
  await pressButton(user, 'Discard');
  await pressButton(user, 'Close');

  await signOut(user);
  await pressButton(user, 'Continue with passkey');
  await screen.findByLabelText('Opening your records');
  await advanceTime(INSERT_DELAY_MS);

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
});
