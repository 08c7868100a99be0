import { screen } from '@testing-library/react-native';

import { createCsv, readSample } from '@test/csv/csvPipeline';
import { addTestBet, listAllBets } from '@test/database/testDatabase';
import { openSetting } from '@test/screens/accountActions';
import { openImport, setPickedFiles } from '@test/screens/importActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';

const FILE_TEXT = createCsv('2026-12-27,中山,9R,win,1000,2500,');

async function importFile() {
  const app = await renderApp();
  await openImport(app, FILE_TEXT);
  await pressButton(app.user, 'Import 1 bet');
  await screen.findByText('1 bet imported');
  return app;
}

it("explains how to get JRA's file", async () => {
  const { user } = await renderApp();
  await openSetting(user, 'About importing');

  await pressButton(user, /^From JRA/);

  expect(await screen.findByText(/^Sign in to Club JRA-Net/)).toBeOnTheScreen();
});

it('previews the chosen files', async () => {
  const { user, services } = await renderApp();
  setPickedFiles(services, { 'bets.csv': FILE_TEXT });
  await openSetting(user, 'About importing');

  await pressButton(user, 'Choose files');

  expect(await screen.findByRole('button', { name: 'Import 1 bet' })).toBeOnTheScreen();
});

describe('an import of 12 bets and a full refund', () => {
  async function importJraFile() {
    const app = await renderApp();
    await openImport(app, readSample('jra-sunday.csv'));
    await pressButton(app.user, 'Import 12 bets');
    await screen.findByText('12 bets imported');
    return app;
  }

  it('counts the refund separately on the result screen', async () => {
    await importJraFile();

    expect(screen.getByText('1 refund recorded')).toBeOnTheScreen();
  });

  it('counts the refund separately under About importing', async () => {
    const { user } = await importJraFile();
    await pressButton(user, 'Done');

    await openSetting(user, 'About importing');

    expect(await screen.findByText(/12\sadded\s·\s1\srefund$/)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('on the result screen removes the imported bets', async () => {
    const { user, database } = await importFile();

    await pressButton(user, 'Undo');

    await screen.findByRole('heading', { name: 'Import undone' });
    expect(await listAllBets(database)).toEqual([]);
  });

  it('reports a failure', async () => {
    const { user, faultInjector } = await importFile();
    faultInjector.failOnSql(/DELETE FROM bets/);

    await pressButton(user, 'Undo');

    expect(await screen.findByText(/^Could not undo the import/)).toBeOnTheScreen();
  });

  it('under About importing works after "View bets" changed the period', async () => {
    const { user, database } = await importFile();
    await pressButton(user, 'View bets');
    await openSetting(user, 'About importing');

    await pressButton(user, 'Undo');
    await pressButton(user, 'Undo import');

    await screen.findByText('Import undone');
    expect(await listAllBets(database)).toEqual([]);
  });

  it('is not offered after a bet changed', async () => {
    const { user, database } = await importFile();
    await addTestBet(database);
    await pressButton(user, 'Done');

    await openSetting(user, 'About importing');

    await screen.findByRole('button', { name: 'Choose files' });
    expect(screen.queryByText('Last import')).not.toBeOnTheScreen();
  });
});
