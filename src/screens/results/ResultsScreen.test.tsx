import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { fillField, pressButton } from '@test/screens/userActions';

const TRIO_PAYOUT = 'Payout: Nakayama 9R, Trio';

async function seedDatabase(database) {
  const { id: raceId } = await addTestRace(database);
  await addTestBet(database, { betType: 'place', stakeYen: 2900, isPending: true });
  await addTestBet(database, { raceId, betType: 'trio', stakeYen: 1200, isPending: true });
  await addTestBet(database, { raceId, stakeYen: 500, isPending: true });
}

async function renderResults() {
  const renderResult = await renderApp({ seedDatabase });
  await pressButton(renderResult.user, /^3 bets await results/);
  await screen.findByText('3 bets pending · ¥4,600');
  return renderResult;
}

async function listResults(database) {
  const bets = await listAllBets(database);
  return Object.fromEntries(
    bets.map((bet) => [bet.betType, bet.isPending ? 'pending' : bet.payoutYen]),
  );
}

it('lists the races in running order', async () => {
  await renderResults();

  const headings = screen.getAllByRole('heading', { name: /Nakayama|Arima/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Nakayama 9R', 'Arima Kinen']);
});

it('settles one race, and its blank tickets as lost', async () => {
  const { user, database } = await renderResults();

  await user.type(screen.getByLabelText(TRIO_PAYOUT), '8620');
  await pressButton(user, 'Settle at +6,920');

  await screen.findByText('2 bets settled at +6,920');
  expect(await listResults(database)).toEqual({ trio: 8620, win: 0, place: 'pending' });
});

it('settles every race with one tap', async () => {
  const { user, database } = await renderResults();

  await fillField(user, TRIO_PAYOUT, '8620');
  await pressButton(user, 'Settle all 3 at +4,020');

  await screen.findByRole('heading', { name: 'Nothing pending' });
  expect(await listResults(database)).toEqual({ trio: 8620, win: 0, place: 0 });
});

it('shows the bets and their typed payouts again after Undo', async () => {
  const { user } = await renderResults();
  await fillField(user, TRIO_PAYOUT, '8620');
  await pressButton(user, 'Settle all 3 at +4,020');

  await pressButton(user, 'Undo');

  expect(await screen.findByLabelText(TRIO_PAYOUT)).toHaveDisplayValue('8,620');
});

it('settles nothing while a payout is invalid', async () => {
  const { user, database } = await renderResults();

  await fillField(user, TRIO_PAYOUT, '8625');
  await pressButton(user, 'Settle all');

  expect(await screen.findByText('Multiples of 10')).toBeOnTheScreen();
  expect(await listResults(database)).toEqual({
    trio: 'pending',
    win: 'pending',
    place: 'pending',
  });
});

it('settles a race while the payout of another is invalid', async () => {
  const { user } = await renderResults();

  await fillField(user, TRIO_PAYOUT, '8625');
  await pressButton(user, 'All lost');

  expect(await screen.findByText('1 bet settled at −2,900')).toBeOnTheScreen();
});

it('keeps the typed payouts for a retry when the write fails', async () => {
  const { user, database, faultInjector } = await renderResults();
  await fillField(user, TRIO_PAYOUT, '8620');
  faultInjector.failOnSql(/UPDATE bets/);
  await pressButton(user, 'Settle all 3 at +4,020');
  await screen.findByText(/^Could not settle/);

  await pressButton(user, 'Settle all 3 at +4,020');

  await screen.findByRole('heading', { name: 'Nothing pending' });
  expect(await listResults(database)).toMatchObject({ trio: 8620 });
});

it('does not settle the next race on the second tap of a double tap', async () => {
  const { user, database } = await renderResults();
  await user.press(screen.getAllByRole('button', { name: 'All lost' })[0]);

  await pressButton(user, 'Settle at −2,900');
  await advanceTime(1000);

  expect(await listResults(database)).toMatchObject({ place: 'pending' });
});

it('asks before closing with a typed payout', async () => {
  const { user } = await renderResults();
  await fillField(user, TRIO_PAYOUT, '8620');

  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('opens the form of a ticket', async () => {
  const { user } = await renderResults();

  await pressButton(user, 'Trio, ¥1,200');

  expect(await screen.findByLabelText('Stake')).toHaveDisplayValue('1,200');
});

it('lists an earlier bet once the latest 100 are settled', async () => {
  const { user } = await renderApp({
    seedDatabase: async (database) => {
      await addTestBet(database, { raceId: '2026-hopeful-stakes', isPending: true });
      for (let index = 0; index < 100; index++) {
        await addTestBet(database, { isPending: true });
      }
    },
  });
  await pressButton(user, /^101 bets await results/);
  await screen.findByText('Showing the latest 100 bets. Settle them to see the earlier ones.');

  await user.press(screen.getByText('Settle all 100 at −100,000'));

  expect(
    await screen.findByLabelText('Payout: Nakayama 11R Hopeful Stakes, Win'),
  ).toBeOnTheScreen();
});
