import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { getRowTitles, renderBets, selectCriterion } from '@test/screens/betListActions';
import { openTab, pressButton, selectOption } from '@test/screens/userActions';

async function seedDatabase(database) {
  await addTestBet(database, { raceId: '2026-hanshin-cup', betType: 'trio' });
  await addTestBet(database, { raceId: '2026-arima-kinen', payoutYen: 2500 });
  await addTestBet(database, { raceId: '2026-tokyo-daishoten' });
}

it.each([
  ['Bet type', 'Trio', 'Hanshin Cup, Dec 26, Trio'],
  ['Result', 'Hit', 'Arima Kinen, Dec 27, Win'],
  ['JRA or NAR', 'NAR', 'Tokyo Daishoten, Dec 29, Win'],
  ['Surface', 'Dirt', 'Tokyo Daishoten, Dec 29, Win'],
  ['Class', 'G2', 'Hanshin Cup, Dec 26, Trio'],
  ['Course', 'Nakayama', 'Arima Kinen, Dec 27, Win'],
])('limits the list by %s', async (field, value, expected) => {
  const { user } = await renderBets(seedDatabase);

  await selectCriterion(user, field, value);
  await screen.findByLabelText('Bets 1');

  expect(getRowTitles()).toEqual([expected]);
});

it('sets the bet type from its own chip', async () => {
  const { user } = await renderBets(seedDatabase);

  await pressButton(user, 'Bet type: All bet types');
  await selectOption(user, 'Trio');
  await screen.findByLabelText('Bets 1');

  expect(getRowTitles()).toEqual(['Hanshin Cup, Dec 26, Trio']);
});

it('removes only the criterion whose chip is tapped', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'JRA or NAR', 'JRA');
  await selectCriterion(user, 'Result', 'Hit');

  await pressButton(user, 'Remove filter: Hit');

  expect(await screen.findByLabelText('Bets 2')).toBeOnTheScreen();
});

it('clears every criterion from the sheet', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'JRA or NAR', 'JRA');
  await selectCriterion(user, 'Result', 'Hit');

  await pressButton(user, 'Filter, 2 active');
  await pressButton(user, 'Clear filters');
  await pressButton(user, 'Done');

  expect(await screen.findByLabelText('Bets 3')).toBeOnTheScreen();
});

it('is kept during a visit to another tab', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'Bet type', 'Trio');

  await openTab(user, 'Home');
  await openTab(user, 'Bets');

  expect(screen.getByRole('button', { name: 'Remove filter: Trio' })).toBeOnTheScreen();
});

it('shows its criteria in Analysis too', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'Bet type', 'Trio');

  await openTab(user, 'Analysis');

  expect(await screen.findByRole('button', { name: 'Remove filter: Trio' })).toBeOnTheScreen();
});

it('does not apply to the totals of Home', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'Bet type', 'Trio');

  await openTab(user, 'Home');

  expect(await screen.findByLabelText('Profit −500, 3 bets')).toBeOnTheScreen();
});

it('is cleared by "See all" on Home', async () => {
  const { user } = await renderBets(seedDatabase);
  await selectCriterion(user, 'Bet type', 'Trio');

  await openTab(user, 'Home');
  await pressButton(user, 'See all');

  expect(await screen.findByLabelText('Bets 3')).toBeOnTheScreen();
});
