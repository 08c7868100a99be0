import { screen, waitFor } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import {
  getRowTitles,
  renderBets,
  selectCriterion,
  toggleCalendar,
} from '@test/screens/betListActions';
import { pressButton, saveBet, selectOption, selectPeriod } from '@test/screens/userActions';

async function renderDecember(seedDatabase) {
  const app = await renderBets(seedDatabase);
  await toggleCalendar(app.user);
  await pressButton(app.user, 'Previous month');
  await screen.findByRole('heading', { name: 'December 2026' });
  return app;
}

it('opens on today when this month has no bets', async () => {
  const { user } = await renderBets();

  await toggleCalendar(user);

  expect(await screen.findByRole('radio', { name: 'Sat, Jan 9' })).toBeChecked();
});

it('opens on the last month of an earlier period', async () => {
  const { user } = await renderBets();
  await selectPeriod(user, 'This year');
  await pressButton(user, 'Previous year');

  await toggleCalendar(user);

  expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

it('shows the profit of each day', async () => {
  await renderDecember();

  expect(screen.getByRole('radio', { name: /^Sat, Dec 26/ })).toHaveTextContent('26−2k');
  expect(screen.getByRole('radio', { name: /^Sun, Dec 27/ })).toHaveTextContent('27+3.9k');
});

it('shows the totals of the month', async () => {
  await renderDecember();

  expect(screen.getByLabelText('Profit +1,900')).toBeOnTheScreen();
});

it('selects the last day that has bets', async () => {
  await renderDecember();

  expect(screen.getByRole('radio', { name: 'Sun, Dec 27, 2 bets, profit +3,900' })).toBeChecked();
});

it('lists only the bets of the chosen day', async () => {
  const { user } = await renderDecember();

  await selectOption(user, /^Sat, Dec 26/);

  await waitFor(() => expect(getRowTitles()).toEqual(['Hopeful Stakes, Dec 26, Trio']));
});

it('says when the chosen day has no bets', async () => {
  const { user } = await renderDecember();

  await selectOption(user, 'Tue, Dec 1');

  expect(await screen.findByText('No bets on this day')).toBeOnTheScreen();
});

it('lists the bets of a day that has only refunds', async () => {
  await renderDecember((database) => addTestBet(database, { stakeYen: 0, refundYen: 500 }));

  await waitFor(() => expect(getRowTitles()).toEqual(['Arima Kinen, Dec 27, Win']));
});

it('follows the shared filter', async () => {
  const { user } = await renderDecember();

  await selectCriterion(user, 'Bet type', 'Trio');

  expect(await screen.findByLabelText('Profit −2,000')).toBeOnTheScreen();
});

it('adds a bet on the chosen day, and returns to that day', async () => {
  const { user } = await renderDecember();
  await selectOption(user, /^Sat, Dec 26/);

  await pressButton(user, 'Add a bet on this day');
  await pressButton(user, /^Hanshin Cup/);
  await saveBet(user, { stake: '700' });

  expect(
    await screen.findByRole('radio', { name: 'Sat, Dec 26, 2 bets, profit −2,700' }),
  ).toBeChecked();
});

it('answers a tap on a future day with when to log an advance ticket', async () => {
  const { user } = await renderBets();
  await toggleCalendar(user);

  await selectOption(user, 'Sun, Jan 10');

  expect(await screen.findByText(/Log it on race day, Sun, Jan 10/)).toBeOnTheScreen();
});

it('cannot step beyond the current month', async () => {
  const { user } = await renderBets();

  await toggleCalendar(user);

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});
