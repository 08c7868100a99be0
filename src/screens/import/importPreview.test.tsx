import { screen } from '@testing-library/react-native';

import { createCsv, readSample } from '@test/csv/csvPipeline';
import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { openImport, setPickedFiles } from '@test/screens/importActions';
import { renderApp } from '@test/screens/renderApp';
import { openTab, pressButton, selectOption } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';

const VALID_ROW = '2026-12-27,Nakayama,Arima Kinen,win,1000,2500,';
const INVALID_ROW = '2026-04-05,Hanshin,Osaka Hai,win,abc,0,';

function renderAppAt(time) {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse(time));
  return renderApp({ services });
}

it('acceptance 8: importing an export of 3 bets shows 3 duplicates skipped and adds none', async () => {
  const app = await renderApp({
    seedDatabase: async (database) => {
      await addTestBet(database);
      await addTestBet(database, { payoutYen: 2500, note: '-4kg' });
      await addTestBet(database, { raceId: (await addTestRace(database)).id });
    },
  });
  await pressButton(app.user, 'Export');
  const [, exportedText] = app.services.fileExchange.shareCsv.mock.lastCall;

  await openImport(app, exportedText);

  expect(await screen.findByText('3 duplicates skipped.')).toBeOnTheScreen();
  await pressButton(app.user, 'Done');
  expect(await listAllBets(app.database)).toHaveLength(3);
});

it('acceptance 9: a row with the stake "abc" is listed as invalid, and the valid rows import', async () => {
  const app = await renderApp();

  await openImport(app, createCsv(VALID_ROW, INVALID_ROW, VALID_ROW));

  expect(await screen.findByText('Row 3 · Osaka Hai')).toBeOnTheScreen();
  expect(screen.getByText('Stake “abc” is not a number')).toBeOnTheScreen();
  await pressButton(app.user, 'Import 2 bets');
  await screen.findByText('2 bets imported');
  expect(await listAllBets(app.database)).toHaveLength(2);
});

it('gives the reason for an invalid row in Japanese', async () => {
  const { user, services } = await renderApp({ language: 'ja' });
  setPickedFiles(services, { 'bets.csv': createCsv(INVALID_ROW) });

  await pressButton(user, 'CSVを取り込む');

  expect(await screen.findByText('購入金額「abc」は数値ではありません')).toBeOnTheScreen();
});

it('shows the totals to be added', async () => {
  await openImport(await renderApp(), readSample('jra-sunday.csv'));

  expect(await screen.findByLabelText('Profit +5,250')).toBeOnTheScreen();
});

it('shows a row under the race that its number matched', async () => {
  await openImport(await renderApp(), createCsv('2026-12-27,中山,11R,win,1000,0,'));

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
});

it('lists the rows of the selected group', async () => {
  const app = await renderApp();
  await openImport(app, readSample('jra-sunday.csv'));

  await openTab(app.user, 'Refunded 1');

  expect(await screen.findByText('¥700 refunded')).toBeOnTheScreen();
});

it('lists the rest of a long group on request', async () => {
  const app = await renderApp();
  await openImport(
    app,
    createCsv(VALID_ROW, VALID_ROW, VALID_ROW, '2026-12-27,阪神,3R,win,100,0,'),
  );

  await pressButton(app.user, 'Show all 4');

  expect(await screen.findByText('Hanshin 3R')).toBeOnTheScreen();
});

it('shows the imported bets in the Bets list', async () => {
  const app = await renderApp();
  await openImport(app, createCsv(VALID_ROW));

  await pressButton(app.user, 'Import 1 bet');
  await pressButton(app.user, 'View bets');

  expect(await screen.findByRole('button', { name: /^Arima Kinen/ })).toBeOnTheScreen();
});

it('accepts and keeps the date of today in Japan while it is still yesterday in UTC', async () => {
  const app = await renderAppAt('2027-01-01T08:30:00+09:00');
  await openImport(app, createCsv('2027-01-01,川崎,1R,win,100,0,'));

  await pressButton(app.user, 'Import 1 bet');

  expect(await listAllBets(app.database)).toMatchObject([{ race: { date: '2027-01-01' } }]);
});

it('completes a race from a file whose rows are all duplicates', async () => {
  const app = await renderApp({
    seedDatabase: async (database) =>
      addTestBet(database, { raceId: (await addTestRace(database, { distanceM: null })).id }),
  });
  await openImport(
    app,
    '日付,競馬場,R,式別,購入額,払戻額,距離\n2026/12/27,中山,9,単勝,1000,0,1200',
  );

  await pressButton(app.user, 'Update 1 race');

  expect(await listAllBets(app.database)).toMatchObject([{ race: { distanceM: 1200 } }]);
});

describe('the race confirmation', () => {
  async function openConfirmation() {
    const app = await renderAppAt('2027-01-10T18:00:00+09:00');
    await openImport(
      app,
      createCsv('2027-01-10,中山,10,win,100,0,', '2027-01-10,中山,11,trio,100,0,'),
    );
    return app;
  }

  it('preselects the number of the year before', async () => {
    await openConfirmation();

    expect(await screen.findByRole('radio', { name: '11R' })).toBeChecked();
  });

  it('puts the bets of the chosen number on the graded race', async () => {
    const { user, database } = await openConfirmation();

    await selectOption(user, '10R');
    await pressButton(user, 'Continue');
    await pressButton(user, 'Import 2 bets');

    expect(await listAllBets(database, { raceId: '2027-fairy-stakes' })).toMatchObject([
      { betType: 'win' },
    ]);
  });

  it('is skipped when an earlier import confirmed the number', async () => {
    const app = await openConfirmation();
    await pressButton(app.user, 'Continue');
    await pressButton(app.user, 'Import 2 bets');
    await pressButton(app.user, 'Done');

    await openImport(app, createCsv('2027-01-10,中山,11,trio,100,0,'));

    expect(await screen.findByText('1 duplicate skipped.')).toBeOnTheScreen();
  });

  it('shows the earlier answer when it is opened again', async () => {
    const { user } = await openConfirmation();
    await selectOption(user, 'None');
    await pressButton(user, 'Continue');

    await pressButton(user, /^Graded races/);

    expect(await screen.findByRole('radio', { name: 'None' })).toBeChecked();
  });
});

describe('a row for a bet that was logged before the race', () => {
  async function openResults() {
    const app = await renderApp({ seedDatabase: (database) => addTestBet(database) });
    await openImport(app, createCsv(VALID_ROW));
    return app;
  }

  it('is listed with the payout that it fills in', async () => {
    await openResults();

    expect(await screen.findByText(/Payout ¥0 → ¥2,500/)).toBeOnTheScreen();
  });

  it('updates the bet when the user answers "Same tickets"', async () => {
    const { user, database } = await openResults();

    await pressButton(user, 'Same tickets');
    await pressButton(user, 'Update 1 bet');

    expect(await listAllBets(database)).toMatchObject([{ payoutYen: 2500 }]);
  });

  it('is added when the user answers "New bets"', async () => {
    const { user, database } = await openResults();

    await pressButton(user, 'New bets');
    await pressButton(user, 'Import 1 bet');

    expect(await listAllBets(database)).toMatchObject([{ payoutYen: 2500 }, { payoutYen: 0 }]);
  });
});
