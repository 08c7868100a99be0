import { screen } from '@testing-library/react-native';

import { createCsv, EXPORT_HEADER, readSample } from '@test/csv/csvPipeline';
import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { openImport, renderAppAt, setPickedFiles } from '@test/screens/importActions';
import { renderApp } from '@test/screens/renderApp';
import { openTab, pressButton } from '@test/screens/userActions';

const VALID_ROW = '2026-12-27,Nakayama,Arima Kinen,win,1000,2500,';
const INVALID_ROW = '2026-04-05,Hanshin,Osaka Hai,win,abc,0,';

describe('acceptance 8: importing an export of 3 bets', () => {
  async function openExport() {
    const app = await renderApp({
      seedDatabase: async (database) => {
        await addTestBet(database);
        await addTestBet(database, { payoutYen: 2500, note: '-4kg' });
        await addTestBet(database, {
          raceId: (await addTestRace(database, { courseId: 'kochi' })).id,
        });
      },
    });
    await pressButton(app.user, 'Export');
    const [, exportedText] = app.services.fileExchange.shareCsv.mock.lastCall;
    await openImport(app, exportedText);
    return app;
  }

  it('shows 3 duplicates skipped', async () => {
    await openExport();

    expect(await screen.findByText('3 duplicates skipped.')).toBeOnTheScreen();
  });

  it('adds no bet', async () => {
    const { user, database } = await openExport();

    await pressButton(user, 'Done');

    expect(await listAllBets(database)).toHaveLength(3);
  });
});

describe('acceptance 9: a file with the stake "abc"', () => {
  const text = createCsv(VALID_ROW, INVALID_ROW, VALID_ROW);

  it('lists that row as invalid', async () => {
    await openImport(await renderApp(), text);

    expect(await screen.findByText('Stake “abc” is not a number')).toBeOnTheScreen();
  });

  it('imports the valid rows', async () => {
    const app = await renderApp();
    await openImport(app, text);

    await pressButton(app.user, 'Import 2 bets');

    expect(await listAllBets(app.database)).toHaveLength(2);
  });
});

it('gives the reason for an invalid row in Japanese', async () => {
  const { user, services } = await renderApp({ language: 'ja' });
  setPickedFiles(services, { 'bets.csv': createCsv(INVALID_ROW) });

  await pressButton(user, 'CSVを取り込む');

  expect(await screen.findByText('購入金額「abc」は数値ではありません')).toBeOnTheScreen();
});

it('gives the row number of an invalid row', async () => {
  await openImport(await renderApp(), createCsv(VALID_ROW, INVALID_ROW));

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
});

it('shows the first and the last date of the file', async () => {
  await openImport(await renderApp(), createCsv(VALID_ROW, '2026-06-01,大井,3R,trio,600,0,'));

  expect(await screen.findByText(/Jun\s1\s–\sDec\s27,\s2026$/)).toBeOnTheScreen();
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

  expect(await screen.findByLabelText(/^Hanshin 7R.*¥700/)).toBeOnTheScreen();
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

it('imports a bet dated today in Japan while it is still yesterday in UTC', async () => {
  const app = await renderAppAt('2027-01-01T08:30:00+09:00');
  await openImport(app, createCsv('2027-01-01,川崎,1R,win,100,0,'));

  await pressButton(app.user, 'Import 1 bet');

  expect(await listAllBets(app.database)).toMatchObject([{ race: { date: '2027-01-01' } }]);
});

it('completes a race from a file whose rows are all duplicates', async () => {
  const app = await renderApp({
    seedDatabase: async (database) =>
      addTestBet(database, {
        raceId: (await addTestRace(database, { courseId: 'kochi', distanceM: null })).id,
      }),
  });
  await openImport(
    app,
    '日付,競馬場,R,式別,購入額,払戻額,距離\n2026/12/27,高知,9,単勝,1000,0,1200',
  );

  await pressButton(app.user, 'Update 1 race');

  expect(await listAllBets(app.database)).toMatchObject([{ race: { distanceM: 1200 } }]);
});

it('totals the stakes that invalid rows leave out', async () => {
  await openImport(await renderApp(), createCsv(VALID_ROW, '2026-12-27,中山,1R,win,1550,0,'));

  expect(await screen.findByText('Invalid rows leave out ¥1,550 of stakes.')).toBeOnTheScreen();
});

it('states the default for a column that the file lacks', async () => {
  await openImport(await renderApp(), 'date,course,race,stake,payout\n2026-12-27,中山,1R,100,0');

  expect(await screen.findByText('No bet type column: bets get the type Other.')).toBeOnTheScreen();
});

it('opens Columns from an ignored column', async () => {
  const app = await renderApp();
  await openImport(app, `${EXPORT_HEADER},jockey\n${VALID_ROW},Take`);

  await pressButton(app.user, 'Columns, Ignored: jockey');

  expect(await screen.findByRole('heading', { name: 'Columns' })).toBeOnTheScreen();
});

it('skips Columns for headers that the user has mapped before', async () => {
  const text = 'date,stake,payout,jockey\n2026-12-27,100,0,Take';
  const app = await renderApp();
  await openImport(app, text);
  await pressButton(app.user, 'Preview');
  await screen.findByRole('heading', { name: 'Import preview' });
  await pressButton(app.user, 'Close');

  await openImport(app, text);

  expect(await screen.findByRole('button', { name: 'Import 1 bet' })).toBeOnTheScreen();
});

it('shows the stored bets of the same day beside the added ones', async () => {
  const app = await renderApp({
    seedDatabase: (database) => addTestBet(database, { stakeYen: 700 }),
  });
  await openImport(app, createCsv(VALID_ROW));

  await pressButton(app.user, /^1 unmatched bet/);

  const headings = await screen.findAllByRole('heading', { name: /^Dec 27, 2026/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Dec 27, 2026 · Already recorded',
    'Dec 27, 2026 · To be added',
  ]);
});
