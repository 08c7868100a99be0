import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { openTab, pressButton } from '@test/screens/userActions';

async function renderSettings() {
  const app = await renderApp({ seedDatabase: (database) => addTestBet(database) });
  await openTab(app.user, 'Settings');
  return app;
}

it("shares a file named after today's date in Japan", async () => {
  const { user, services } = await renderSettings();

  await pressButton(user, /^Export CSV/);

  expect(services.fileExchange.shareCsv).toHaveBeenCalledWith(
    'hanasa-2027-01-09.csv',
    expect.stringContaining('2026-12-27,Nakayama,Arima Kinen,win,1000,0,'),
  );
});

it('shows when the export was started', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /^Export CSV/);

  expect(await screen.findByText('Last export started Jan 9')).toBeOnTheScreen();
});

it('opens no second share sheet while one is open', async () => {
  const { user, services } = await renderSettings();
  services.fileExchange.shareCsv.mockReturnValue(new Promise(() => {}));

  await pressButton(user, /^Export CSV/);
  await pressButton(user, /^Export CSV/);

  expect(services.fileExchange.shareCsv).toHaveBeenCalledTimes(1);
});

it('says that there is nothing to export in an empty account', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Settings');

  await pressButton(user, /^Export CSV/);

  expect(await screen.findByText('There are no bets to export yet')).toBeOnTheScreen();
});

it('reports no failure when only the date of the export cannot be stored', async () => {
  const { user, database } = await renderSettings();
  await database.runQuery((connection) => connection.execAsync('PRAGMA query_only = ON'));

  await pressButton(user, /^Export CSV/);

  expect(screen.queryByText(/^Could not export/)).not.toBeOnTheScreen();
});

describe('a failed export', () => {
  async function failExport() {
    const { user, services } = await renderSettings();
    services.fileExchange.shareCsv.mockRejectedValue(new Error('No space left on device'));
    await pressButton(user, /^Export CSV/);
  }

  it('is reported', async () => {
    await failExport();

    expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  });

  it('does not count as the last export', async () => {
    await failExport();

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });
});
