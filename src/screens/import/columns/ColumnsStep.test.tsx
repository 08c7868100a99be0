import { screen } from '@testing-library/react-native';

import { readSample } from '@test/csv/csvPipeline';
import { listAllBets } from '@test/database/testDatabase';
import { openImport } from '@test/screens/importActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, selectOption } from '@test/screens/userActions';

const COMPETING_STAKES = [
  '2026年',
  '日付,競馬場,R,券種,金額,点数,総額,払戻,理由',
  '2026/12/26,中山,9,馬連,100,10,1000,0,内枠有利',
  '2026/12/27,阪神,11,3連複,200,6,1200,8620,距離短縮',
].join('\n');

async function openColumns(content) {
  const app = await renderApp();
  await openImport(app, content);
  await screen.findByRole('heading', { name: 'Columns' });
  return app;
}

async function chooseField(user, columnName, fieldLabel) {
  await pressButton(user, new RegExp(`^${columnName}:`));
  await selectOption(user, fieldLabel);
}

async function importBets({ user, database }) {
  await pressButton(user, 'Preview');
  await pressButton(user, /^Import \d+ bets?$/);
  await screen.findByText(/bets? imported$/);
  return listAllBets(database);
}

it('warns that the bet type has no column while one is ignored', async () => {
  await openColumns('日付,競馬場,R,買い方,購入金額,払戻\n2026/12/26,中山,9,馬連,1000,0');

  expect(await screen.findByText('No column is read as: Bet type')).toBeOnTheScreen();
});

describe('a sheet whose stake columns compete', () => {
  it('names the row of the header', async () => {
    await openColumns(COMPETING_STAKES);

    expect(screen.getByText(/header\son\srow\s2$/)).toBeOnTheScreen();
  });

  it("shows a column's samples", async () => {
    await openColumns(COMPETING_STAKES);

    expect(screen.getByText(/^1000\s·\s1200$/)).toBeOnTheScreen();
  });

  it('asks for the stake', async () => {
    await openColumns(COMPETING_STAKES);

    expect(screen.getByText('Choose a column for: Stake')).toBeOnTheScreen();
  });

  it('cannot be previewed until the stake is chosen', async () => {
    await openColumns(COMPETING_STAKES);

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('counts the readable rows again after another choice', async () => {
    const { user } = await openColumns(COMPETING_STAKES);
    await chooseField(user, '点数', 'Stake');
    await screen.findByText('0 of 2 rows can be read');

    await chooseField(user, '総額', 'Stake');

    expect(await screen.findByText('2 of 2 rows can be read')).toBeOnTheScreen();
  });

  it('gives the reason for the first unreadable row', async () => {
    const { user } = await openColumns(COMPETING_STAKES);

    await chooseField(user, '点数', 'Stake');

    expect(await screen.findByText('Row 3: Stake “10” is less than 100')).toBeOnTheScreen();
  });

  it('imports with the chosen columns', async () => {
    const app = await openColumns(COMPETING_STAKES);

    await chooseField(app.user, '総額', 'Stake');
    await chooseField(app.user, '理由', 'Add to note');

    expect(await importBets(app)).toMatchObject([
      { stakeYen: 1200, note: '距離短縮' },
      { stakeYen: 1000, note: '内枠有利' },
    ]);
  });
});

it('imports a file with no header, from its first row', async () => {
  const app = await openColumns('2026/12/26,500,0\n2026/12/27,300,900');

  await chooseField(app.user, 'Column 1', 'Date');
  await chooseField(app.user, 'Column 2', 'Stake');
  await chooseField(app.user, 'Column 3', 'Payout');

  expect(await importBets(app)).toMatchObject([{ stakeYen: 300 }, { stakeYen: 500 }]);
});

it('names the columns after a first row that is declared a header', async () => {
  const { user } = await openColumns('Day,2026,In\n2026/12/27,300,900');

  await user.press(screen.getByRole('switch', { name: /^Row 1 is a header/ }));

  expect(screen.getByRole('button', { name: 'Day: Ignore' })).toBeOnTheScreen();
});

it('imports unclear dates in the chosen order', async () => {
  const app = await openColumns('date,stake,payout\n6/1/2025,100,0');

  await selectOption(app.user, 'Jan 6, 2025');

  expect(await importBets(app)).toMatchObject([{ race: { date: '2025-01-06' } }]);
});

it('reads the rows below merged cells once blank cells repeat', async () => {
  const app = await renderApp();
  await openImport(app, readSample('layouts/merged-cells.csv'));
  await pressButton(app.user, /^Columns/);

  await app.user.press(await screen.findByRole('switch', { name: /2 rows$/ }));

  expect(await screen.findByText('3 of 3 rows can be read')).toBeOnTheScreen();
});
