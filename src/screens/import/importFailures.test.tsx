import { screen } from '@testing-library/react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { addTestBet, listAllBets } from '@test/database/testDatabase';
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

describe('a file that cannot be read', () => {
  it('is shown with the cause and what to do', async () => {
    await openImport(await renderApp(), Buffer.from('504b03041400', 'hex'));

    expect(await screen.findByText(/^It is an Excel workbook/)).toBeOnTheScreen();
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

describe('a preview that went stale', () => {
  async function importAfterChange() {
    const app = await renderApp();
    await openImport(app, createCsv('2026-12-27,中山,11R,win,1000,0,'));
    await screen.findByRole('button', { name: 'Import 1 bet' });
    await addTestBet(app.database);
    await pressButton(app.user, 'Import 1 bet');
  }

  it('says that the records changed', async () => {
    await importAfterChange();

    expect(await screen.findByText(/^Your records changed/)).toBeOnTheScreen();
  });

  it('is computed again', async () => {
    await importAfterChange();

    expect(await screen.findByText('1 duplicate skipped.')).toBeOnTheScreen();
  });
});

describe('an import in progress', () => {
  /** After delayStatement, a statement with sqlText runs, but waits for finishStatement to resolve. */
  function createSlowServices() {
    const services = createTestServices();
    const { connection } = services.databaseFiles.getFaultInjector(TEST_USER_ID);
    let delayedSqlText = null;
    let finishStatement;
    const delayPromise = new Promise((resolve) => (finishStatement = resolve));
    for (const methodName of ['runAsync', 'execAsync']) {
      const runStatement = connection[methodName];
      connection[methodName] = (sql, params) =>
        runStatement(sql, params).finally(
          () => delayedSqlText && sql.includes(delayedSqlText) && delayPromise,
        );
    }
    const delayStatement = (sqlText) => (delayedSqlText = sqlText);
    return { services, delayStatement, finishStatement };
  }

  async function interruptImport(buttonName, sqlText = 'INTO bets') {
    const { services, delayStatement, finishStatement } = createSlowServices();
    const app = await renderApp({ services });
    await openImport(app, VALID_TEXT);
    delayStatement(sqlText);
    await pressButton(app.user, 'Import 1 bet');
    await screen.findByRole('progressbar', { name: 'Importing' });

    await pressButton(app.user, buttonName);
    finishStatement();
    await advanceTime(0);
    return app;
  }

  it.each(['Cancel', 'Close'])('writes nothing after %s', async (buttonName) => {
    const { database } = await interruptImport(buttonName);

    expect(await listAllBets(database)).toEqual([]);
  });

  it.each(['Cancel', 'Close'])(
    'reports the import when %s comes during the commit',
    async (buttonName) => {
      await interruptImport(buttonName, 'COMMIT');

      expect(await screen.findByText('1 bet imported')).toBeOnTheScreen();
    },
  );

  it('returns to the preview after Cancel', async () => {
    await interruptImport('Cancel');

    expect(await screen.findByRole('button', { name: 'Import 1 bet' })).toBeOnTheScreen();
  });
});
