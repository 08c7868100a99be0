import { screen } from '@testing-library/react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { listAllBets } from '@test/database/testDatabase';
import { openImport, setPickedFiles } from '@test/screens/importActions';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createTestServices, TEST_USER_ID } from '@test/services/testServices';

const VALID_TEXT = createCsv('2026-12-27,Nakayama,9R,win,1000,2500,');

describe('the file picker', () => {
  it('leaves the screen as it was when it is cancelled', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Import CSV');

    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  it('reports its failure', async () => {
    const { user, services } = await renderApp();
    services.fileExchange.pickFiles.mockRejectedValue(new Error('Copy failed'));

    await pressButton(user, 'Import CSV');

    expect(await screen.findByText('Could not open the file. Try again.')).toBeOnTheScreen();
  });
});

describe('a refused file', () => {
  it('is shown with the cause and what to do', async () => {
    await openImport(await renderApp(), 'date,course,race,stake');

    expect(
      await screen.findByText(
        'Its header row lacks: Bet type, Payout. Add or rename columns and try again.',
      ),
    ).toBeOnTheScreen();
  });

  it('can be replaced by another file', async () => {
    const app = await renderApp();
    await openImport(app, '');
    setPickedFiles(app.services, { 'other.csv': VALID_TEXT });

    await pressButton(app.user, 'Choose another file');

    expect(await screen.findByRole('button', { name: 'Import 1 bet' })).toBeOnTheScreen();
  });

  it('is named in the preview of the other files', async () => {
    const { user, services } = await renderApp();
    setPickedFiles(services, { 'empty.csv': '', 'bets.csv': VALID_TEXT });

    await pressButton(user, 'Import CSV');

    expect(await screen.findByText('empty.csv was skipped')).toBeOnTheScreen();
  });
});

describe('a database error', () => {
  async function failImport() {
    const app = await renderApp();
    await openImport(app, VALID_TEXT);
    app.faultInjector.failOnSql(/INTO bets/);
    await pressButton(app.user, 'Import 1 bet');
    return app;
  }

  it('is reported', async () => {
    await failImport();

    expect(await screen.findByRole('heading', { name: 'Import failed' })).toBeOnTheScreen();
  });

  it('does not prevent a second attempt', async () => {
    const { user, database } = await failImport();

    await pressButton(user, 'Try again');
    await pressButton(user, 'Import 1 bet');

    expect(await listAllBets(database)).toHaveLength(1);
  });
});

describe('an import in progress', () => {
  /** Returns services whose inserts of bets run, but do not resolve before finishInsert. */
  function createSlowServices() {
    const services = createTestServices();
    const { connection } = services.databaseFiles.getFaultInjector(TEST_USER_ID);
    const { runAsync } = connection;
    let finishInsert;
    const insertPromise = new Promise((resolve) => (finishInsert = resolve));
    connection.runAsync = (sql, params) =>
      runAsync(sql, params).finally(() => sql.includes('INTO bets') && insertPromise);
    return { services, finishInsert };
  }

  async function interruptImport(buttonName) {
    const { services, finishInsert } = createSlowServices();
    const app = await renderApp({ services });
    await openImport(app, VALID_TEXT);
    await pressButton(app.user, 'Import 1 bet');
    await screen.findByRole('progressbar', { name: 'Importing' });

    await pressButton(app.user, buttonName);
    finishInsert();
    await advanceTime(0);
    return app;
  }

  it.each(['Cancel', 'Close'])('writes nothing after %s', async (buttonName) => {
    const { database } = await interruptImport(buttonName);

    expect(await listAllBets(database)).toEqual([]);
  });

  it('returns to the preview after Cancel', async () => {
    await interruptImport('Cancel');

    expect(await screen.findByRole('button', { name: 'Import 1 bet' })).toBeOnTheScreen();
  });
});
