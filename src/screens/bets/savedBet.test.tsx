import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace } from '@test/database/testDatabase';
import {
  addLaterBets,
  getRowTitles,
  renderBets,
  searchBets,
  selectCriterion,
} from '@test/screens/betListActions';
import {
  fillField,
  openBetForm,
  openRaceDay,
  pickDate,
  pressButton,
  saveBet,
  selectOption,
  selectPeriod,
} from '@test/screens/userActions';

describe('a new bet', () => {
  const SAVED_ROW = { name: /^Arima Kinen, Dec 27, Win, stake ¥700/ };

  async function saveWinBet(user) {
    await openBetForm(user);
    await saveBet(user, { stake: '700' });
  }

  it('clears a period that hides it', async () => {
    const { user } = await renderBets();
    await selectPeriod(user, 'This year');

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
  });

  it('clears a criterion and a search that both hide it', async () => {
    const { user } = await renderBets();
    await selectCriterion(user, 'Bet type', 'Trio');
    await searchBets(user, 'hopeful');

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
  });

  it('closes the search field', async () => {
    const { user } = await renderBets();
    await searchBets(user, 'hopeful');

    await saveWinBet(user);
    await screen.findByRole('button', SAVED_ROW);

    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });

  it('keeps a criterion that it matches', async () => {
    const { user } = await renderBets();
    await selectCriterion(user, 'Bet type', 'Win');

    await saveWinBet(user);
    await screen.findByRole('button', SAVED_ROW);

    expect(screen.getByRole('button', { name: 'Remove filter: Win' })).toBeOnTheScreen();
  });

  it('shows on its day of the calendar when it is far down the list', async () => {
    const { user } = await renderBets((database) => addLaterBets(database, 200));

    await saveWinBet(user);

    expect(await screen.findByRole('button', SAVED_ROW)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Sun, Dec 27/ })).toBeChecked();
  });

  it('shows on the new date when its race moves before Done', async () => {
    const { user } = await renderBets(async (database) => {
      await addTestBet(database, { raceId: (await addTestRace(database)).id });
    });
    await openRaceDay(user, '2026-12-27');
    await pressButton(user, /^Nakayama 9R/);
    await fillField(user, 'Stake', '700');
    await pressButton(user, 'Save and add another');

    await pressButton(user, 'Edit race');
    await pickDate(user, 'Race date', '2026-12-26');
    await pressButton(user, 'Save race');
    await pressButton(user, 'Done');

    expect(
      await screen.findByRole('button', { name: /Dec 26, Win, stake ¥700/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Remove filter/ })).not.toBeOnTheScreen();
  });
});

describe('an edit', () => {
  it('shows in the list', async () => {
    const { user } = await renderBets();

    await pressButton(user, /^Hopeful Stakes/);
    await saveBet(user, { stake: '2000', payout: '2500' });

    expect(await screen.findByText('¥2,000 → ¥2,500')).toBeOnTheScreen();
  });

  it('keeps the search', async () => {
    const { user } = await renderBets();
    await searchBets(user, 'hopeful');
    await screen.findByLabelText('Bets 1');

    await pressButton(user, /^Hopeful Stakes/);
    await saveBet(user, { stake: '2000', payout: '2500' });
    await screen.findByText('¥2,000 → ¥2,500');

    expect(getRowTitles()).toEqual(['Hopeful Stakes, Dec 26, Trio']);
  });

  it('keeps a criterion that the bet stops matching', async () => {
    const { user } = await renderBets();
    await selectCriterion(user, 'Bet type', 'Trio');

    await pressButton(user, /^Hopeful Stakes/);
    await selectOption(user, 'Win');
    await pressButton(user, 'Save');
    await screen.findByRole('heading', { name: 'No matching bets' });

    expect(screen.getByRole('button', { name: 'Remove filter: Trio' })).toBeOnTheScreen();
  });
});
