import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { addLaterBets, getRowTitles, renderBets, searchBets } from '@test/screens/betListActions';
import { renderApp } from '@test/screens/renderApp';
import { openTab, pressButton, selectPeriod } from '@test/screens/userActions';

it('lists bets by race date and then entry order, newest first', async () => {
  await renderBets();
  await screen.findByLabelText('Bets 3');

  expect(getRowTitles()).toEqual([
    'Arima Kinen, Dec 27, Trifecta',
    'Arima Kinen, Dec 27, Win',
    'Hopeful Stakes, Dec 26, Trio',
  ]);
});

it('shows the profit of each day', async () => {
  await renderBets();

  expect(await screen.findByLabelText('Day total +3,900')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day total −2,000')).toBeOnTheScreen();
});

it('includes bets beyond the loaded page in the day total', async () => {
  await renderBets((database) => addLaterBets(database, 130));

  expect(await screen.findByLabelText('Day total −130,000')).toBeOnTheScreen();
});

it('shows "No bets yet" for an account with no bets', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Bets');

  expect(await screen.findByRole('heading', { name: 'No bets yet' })).toBeOnTheScreen();
});

it.each(['Stake ¥10,600', 'Return rate 117.9%', 'Profit +1,900', 'Hit rate 33.3%'])(
  'shows "%s" in the summary',
  async (label) => {
    await renderBets();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

it('lists a fully refunded bet without counting it', async () => {
  await renderBets((database) => addTestBet(database, { stakeYen: 0, refundYen: 500 }));
  await screen.findByLabelText('Bets 0');

  expect(getRowTitles()).toEqual(['Arima Kinen, Dec 27, Win']);
});

it('loads the bets on retry after a failed read', async () => {
  const { user, faultInjector } = await renderBets();
  await screen.findByLabelText('Bets 3');
  faultInjector.failOnSql(/ORDER BY bets\.race_date DESC/);
  await searchBets(user, 'hopeful');

  await pressButton(user, 'Try again');

  expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
});

describe('search', () => {
  it.each(['ホープフル', '中山 trio', 'slow START'])('finds a bet by "%s"', async (searchText) => {
    const { user } = await renderBets();

    await searchBets(user, searchText);
    await screen.findByLabelText('Bets 1');

    expect(getRowTitles()).toEqual(['Hopeful Stakes, Dec 26, Trio']);
  });

  it('offers to clear a text that matches nothing', async () => {
    const { user } = await renderBets();
    await searchBets(user, '%');

    await pressButton(user, 'Clear filters');

    expect(await screen.findByLabelText('Bets 3')).toBeOnTheScreen();
  });

  it('offers all time when the period has no match', async () => {
    const { user } = await renderBets();
    await selectPeriod(user, 'This year');
    await searchBets(user, 'hopeful');
    await screen.findByRole('heading', { name: 'No matching bets' });

    await pressButton(user, 'Show all time');

    expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
  });
});
