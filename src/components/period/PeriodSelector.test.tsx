import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { advanceTime, relaunchApp, renderApp } from '@test/screens/renderApp';
import {
  openTab,
  pickDate,
  pressButton,
  selectOption,
  selectPeriod,
} from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';

async function seedDatabase(database) {
  await addTestBet(database, { raceId: '2025-arima-kinen', stakeYen: 4000 });
  await addTestBet(database, { raceId: '2026-hopeful-stakes', stakeYen: 2000 });
  await addTestBet(database, { raceId: '2026-arima-kinen', stakeYen: 1000, payoutYen: 2500 });
  await addTestBet(database, { raceId: '2027-kyoto-kimpai', stakeYen: 100, payoutYen: 900 });
}

it('limits the totals to this year', async () => {
  const { user } = await renderApp({ seedDatabase });

  await selectPeriod(user, 'This year');

  expect(await screen.findByLabelText('Profit +800, 1 bet')).toBeOnTheScreen();
});

it('includes the first and last day of a custom range', async () => {
  const { user } = await renderApp({ seedDatabase });

  await selectPeriod(user, 'Custom range');
  await pickDate(user, 'From', '2026-12-26');
  await pickDate(user, 'To', '2026-12-27');
  await pressButton(user, 'Apply');

  expect(await screen.findByLabelText('Profit −500, 2 bets')).toBeOnTheScreen();
});

it('offers last year as a quick range', async () => {
  const { user } = await renderApp({ seedDatabase });

  await selectPeriod(user, 'Custom range');
  await selectOption(user, 'Last year');
  await pressButton(user, 'Apply');

  expect(await screen.findByRole('button', { name: 'Period: 2026' })).toBeOnTheScreen();
});

it('is shared with Bets', async () => {
  const { user } = await renderApp({ seedDatabase });

  await selectPeriod(user, 'This month');
  await openTab(user, 'Bets');

  expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
});

it('has its own message when it contains no bet', async () => {
  const { user } = await renderApp({ seedDatabase: addTestBet });

  await selectPeriod(user, 'This month');

  expect(await screen.findByRole('heading', { name: 'No bets in this period' })).toBeOnTheScreen();
});

it('advances at midnight in Japan while the app stays open', async () => {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse('2026-12-31T23:59:00+09:00'));
  const { user } = await renderApp({ services, seedDatabase: addTestBet });
  await selectPeriod(user, 'This year');
  await screen.findByLabelText('Profit −1,000, 1 bet');

  services.clock.getTimeMs.mockReturnValue(Date.parse('2027-01-01T00:00:00+09:00'));
  await advanceTime(60_000);

  expect(await screen.findByLabelText('Profit 0, 0 bets')).toBeOnTheScreen();
});

it('steps back a month with one tap', async () => {
  const { user } = await renderApp({ seedDatabase });
  await selectPeriod(user, 'This month');

  await pressButton(user, 'Previous month');

  expect(await screen.findByLabelText('Profit −500, 2 bets')).toBeOnTheScreen();
});

it('steps forward a year with one tap', async () => {
  const { user } = await renderApp({ seedDatabase });
  await selectPeriod(user, 'This year');
  await pressButton(user, 'Previous year');
  await pressButton(user, 'Previous year');

  await pressButton(user, 'Next year');

  expect(await screen.findByRole('button', { name: 'Period: 2026' })).toBeOnTheScreen();
});

it('cannot step beyond the current month', async () => {
  const { user } = await renderApp({ seedDatabase });

  await selectPeriod(user, 'This month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('is remembered at the next launch', async () => {
  const { user, services } = await renderApp({ seedDatabase });
  await selectPeriod(user, 'This month');
  await pressButton(user, 'Previous month');

  await relaunchApp(services);

  expect(await screen.findByRole('button', { name: 'Period: Dec 2026' })).toBeOnTheScreen();
});

it('applies even when it cannot be stored', async () => {
  const { user, faultInjector } = await renderApp({ seedDatabase });
  faultInjector.failOnSql(/INTO preferences/);

  await selectPeriod(user, 'This year');

  expect(await screen.findByLabelText('Profit +800, 1 bet')).toBeOnTheScreen();
});
