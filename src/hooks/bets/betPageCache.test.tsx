import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { fillField, openTab, pressButton, selectOption } from '@test/screens/userActions';
import { createTestServices, TEST_USER_ID } from '@test/services/testServices';

const PAGE_SQL_PATTERN = /ORDER BY bets\.race_date DESC/;
const ARIMA_KINEN_ROW = /^Arima Kinen, Dec 27/;

async function seedDatabase(database) {
  await addTestBet(database, { raceId: '2026-hopeful-stakes' });
  await addTestBet(database);
}

async function renderBets() {
  const services = createTestServices();
  const { connection } = services.databaseFiles.getFaultInjector(TEST_USER_ID);
  const readRows = jest.spyOn(connection, 'getAllAsync');
  const { user } = await renderApp({ services, seedDatabase });
  await openTab(user, 'Bets');
  await screen.findByLabelText('Bets 2');
  readRows.mockClear();
  const countPageReads = () =>
    readRows.mock.calls.filter(([sql]) => PAGE_SQL_PATTERN.test(sql)).length;
  return { user, countPageReads };
}

it('shows an edit without reading the pages again', async () => {
  const { user, countPageReads } = await renderBets();

  await pressButton(user, ARIMA_KINEN_ROW);
  await fillField(user, 'Payout', '2500');
  await pressButton(user, 'Save');
  await screen.findByText('¥1,000 → ¥2,500');

  expect(countPageReads()).toBe(0);
});

it('shows a deletion without reading the pages again', async () => {
  const { user, countPageReads } = await renderBets();

  await pressButton(user, ARIMA_KINEN_ROW);
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete bet');
  await screen.findByLabelText('Bets 1');

  expect(countPageReads()).toBe(0);
});

it('keeps the pages while a bet is open for 10 minutes', async () => {
  const { user, countPageReads } = await renderBets();

  await pressButton(user, ARIMA_KINEN_ROW);
  await advanceTime(600_000);
  await pressButton(user, 'Back');
  await screen.findByLabelText('Bets 2');

  expect(countPageReads()).toBe(0);
});

it('reads the pages again after a bet moves to another race', async () => {
  const { user, countPageReads } = await renderBets();

  await pressButton(user, ARIMA_KINEN_ROW);
  await pressButton(user, 'Change');
  await selectOption(user, /^Sat, Dec 26/);
  await pressButton(user, /^Hanshin Cup/);
  await pressButton(user, 'Save');
  await screen.findByRole('button', { name: /^Hanshin Cup, Dec 26/ });

  expect(countPageReads()).toBe(1);
});

it('clears a bet type filter that the edited bet no longer matches', async () => {
  const { user } = await renderBets();
  await pressButton(user, /^Bet type:/);
  await selectOption(user, 'Win');

  await pressButton(user, ARIMA_KINEN_ROW);
  await selectOption(user, 'Trio');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: 'Bet type: All bet types' })).toBeOnTheScreen();
});
