import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import {
  fillField,
  openBetForm,
  openTab,
  pressButton,
  saveBet,
  selectOption,
  selectPeriod,
} from '@test/screens/userActions';

async function addThreeBets(database) {
  await addTestBet(database, { betType: 'win', stakeYen: 5000, payoutYen: 12_500 });
  await addTestBet(database, {
    raceId: '2026-hopeful-stakes',
    betType: 'trio',
    stakeYen: 2000,
    note: 'Slow start',
  });
  await addTestBet(database, { betType: 'trifecta', stakeYen: 3600 });
}

async function addLaterBets(database, betCount) {
  for (let index = 0; index < betCount; index++) {
    await addTestBet(database, { raceId: '2026-tokyo-daishoten' });
  }
}

async function renderBets(seedDatabase = addThreeBets) {
  const app = await renderApp({ seedDatabase });
  await openTab(app.user, 'Bets');
  return app;
}

async function selectBetType(user, name) {
  await pressButton(user, /^Bet type:/);
  await selectOption(user, name);
}

async function searchBets(user, searchText) {
  await pressButton(user, 'Search');
  await fillField(user, 'Search races and notes', searchText);
}

function getRowTitles() {
  return screen
    .getAllByRole('button', { name: /, stake / })
    .map((row) => row.props.accessibilityLabel.split(', stake')[0]);
}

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
  await renderBets((database) => addLaterBets(database, 120));

  expect(await screen.findByLabelText('Day total −120,000')).toBeOnTheScreen();
});

it('shows "No bets yet" for an account with no bets', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Bets');

  expect(await screen.findByRole('heading', { name: 'No bets yet' })).toBeOnTheScreen();
});

describe('filters', () => {
  it('limits the list to a bet type', async () => {
    const { user } = await renderBets();

    await selectBetType(user, 'Trio');
    await screen.findByLabelText('Bets 1');

    expect(getRowTitles()).toEqual(['Hopeful Stakes, Dec 26, Trio']);
  });

  it.each(['hopeful', 'ホープフル', 'slow START'])('finds a bet by "%s"', async (searchText) => {
    const { user } = await renderBets();

    await searchBets(user, searchText);
    await screen.findByLabelText('Bets 1');

    expect(getRowTitles()).toEqual(['Hopeful Stakes, Dec 26, Trio']);
  });

  it('offers to clear a search that matches nothing', async () => {
    const { user } = await renderBets();
    await searchBets(user, '%');

    await pressButton(user, 'Clear filters');

    expect(await screen.findByLabelText('Bets 3')).toBeOnTheScreen();
  });

  it('keeps the bet type after a visit to another tab', async () => {
    const { user } = await renderBets();
    await selectBetType(user, 'Trio');

    await openTab(user, 'Home');
    await openTab(user, 'Bets');

    expect(screen.getByRole('button', { name: 'Bet type: Trio' })).toBeOnTheScreen();
  });

  it('is cleared by "See all" on Home', async () => {
    const { user } = await renderBets();
    await selectBetType(user, 'Trio');

    await openTab(user, 'Home');
    await pressButton(user, 'See all');

    expect(await screen.findByLabelText('Bets 3')).toBeOnTheScreen();
  });
});

describe('after Save', () => {
  const SAVED_ROW = { name: /^Arima Kinen, Dec 27, Win, stake ¥700/ };

  async function saveWinBet(user) {
    await openBetForm(user);
    await saveBet(user, { stake: '700' });
  }

  it('clears a period that hides the bet', async () => {
    const { user } = await renderBets();
    await selectPeriod(user, 'This year');

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
  });

  it('clears a bet type and a search that both hide the bet', async () => {
    const { user } = await renderBets();
    await selectBetType(user, 'Trio');
    await searchBets(user, 'hopeful');

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
  });

  it('closes the field of a search that it clears', async () => {
    const { user } = await renderBets();
    await searchBets(user, 'hopeful');

    await saveWinBet(user);
    await screen.findByRole('button', SAVED_ROW);

    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });

  it('keeps a filter that shows the bet', async () => {
    const { user } = await renderBets();
    await selectBetType(user, 'Win');

    await saveWinBet(user);
    await screen.findByRole('button', SAVED_ROW);

    expect(screen.getByRole('button', { name: 'Bet type: Win' })).toBeOnTheScreen();
  });

  it('limits the list to the date of a bet that is beyond the loaded pages', async () => {
    const { user } = await renderBets((database) => addLaterBets(database, 200));

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Remove filter: Sun, Dec 27, 2026' }),
    ).toBeOnTheScreen();
  });
});
