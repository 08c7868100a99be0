import { screen, waitFor } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { addLaterBets } from '@test/screens/betListActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, selectPeriod } from '@test/screens/userActions';

async function seedDatabase(database) {
  await addTestBet(database, { raceId: '2025-arima-kinen', stakeYen: 4000 });
  await addTestBet(database, { raceId: '2026-hopeful-stakes', stakeYen: 2000 });
  await addTestBet(database, { raceId: '2026-arima-kinen', stakeYen: 1000, payoutYen: 2500 });
  await addTestBet(database, { raceId: '2027-kyoto-kimpai', stakeYen: 100, payoutYen: 900 });
}

it('shows "—" as the return rate of an account with no bets', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Return rate —')).toBeOnTheScreen();
});

it('shows the totals of all time at first', async () => {
  await renderApp({ seedDatabase });

  expect(await screen.findByLabelText('Profit −3,700, 4 bets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stake ¥7,100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payout ¥3,400')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return rate 47.9%')).toBeOnTheScreen();
});

it('lists the five latest bets, newest first', async () => {
  await renderApp({
    seedDatabase: async (database) => {
      for (const note of ['1', '2', '3', '4', '5', '6']) {
        await addTestBet(database, { note });
      }
    },
  });

  const rows = await screen.findAllByRole('button', { name: /^Arima Kinen/ });

  expect(rows.map((row) => row.props.accessibilityHint)).toEqual(['6', '5', '4', '3', '2']);
});

it('shows a bet in Japanese on a Japanese phone', async () => {
  await renderApp({ seedDatabase, language: 'ja' });

  expect(
    await screen.findByRole('button', {
      name: '有馬記念、12月27日、単勝、購入金額1,000円、払戻金2,500円、収支+1,500、中山11R',
    }),
  ).toBeOnTheScreen();
});

it('loads the totals on retry after a failed read', async () => {
  const { user, faultInjector } = await renderApp({ seedDatabase });
  faultInjector.failOnSql(/GROUP BY/);
  await selectPeriod(user, 'This year');

  await pressButton(user, 'Try again');

  expect(await screen.findByLabelText('Profit +800, 1 bet')).toBeOnTheScreen();
});

it('leads from an empty account to About importing', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'About importing');

  expect(await screen.findByRole('heading', { name: 'About importing' })).toBeOnTheScreen();
});

it.each(['Export now', 'Later'])('hides the backup reminder after "%s"', async (buttonName) => {
  const { user } = await renderApp({ seedDatabase: (database) => addLaterBets(database, 100) });

  await pressButton(user, buttonName);

  await waitFor(() => expect(screen.queryByText('Back up your bets')).toBeNull());
});
