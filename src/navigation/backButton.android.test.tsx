import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { mockDeletedAccount, signOut } from '@test/screens/accountActions';
import { advanceTime, renderAppWithBet } from '@test/screens/renderApp';
import { fillField, openBetForm, openTab, pressButton } from '@test/screens/userActions';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
  await advanceTime(1000);
}

async function renderAfterButtons(buttonNames) {
  const { user } = await renderAppWithBet();
  for (const name of buttonNames) {
    await pressButton(user, name);
  }
}

describe('on a screen', () => {
  it.each([
    { step: 'the race step', buttonNames: ['New bet'], heading: 'Latest bets' },
    {
      step: 'the race form',
      buttonNames: ['New bet', /^Race not listed/],
      heading: 'Choose a race',
    },
    { step: 'the edit form', buttonNames: [/^Arima Kinen/], heading: 'Latest bets' },
    { step: 'Horses', buttonNames: [/^Arima Kinen/, /^Horses:/], heading: 'Edit bet' },
    { step: 'a change of race', buttonNames: [/^Arima Kinen/, 'Change'], heading: 'Edit bet' },
  ])('goes from $step to "$heading"', async ({ buttonNames, heading }) => {
    await renderAfterButtons(buttonNames);

    await pressBackButton();

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('asks before it closes a changed form', async () => {
    const { user } = await renderAppWithBet();
    await openBetForm(user);
    await fillField(user, 'Stake', '300');

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('goes from another tab to Home', async () => {
    const { user } = await renderAppWithBet();
    await openTab(user, 'Bets');

    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('goes from "Remaining records" to Sign-in', async () => {
    const { user, services } = await renderAppWithBet();
    await signOut(user);
    mockDeletedAccount(services);
    await pressButton(user, 'Continue with passkey');
    await screen.findByRole('heading', { name: 'Remaining records' });

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Continue with passkey' })).toBeOnTheScreen();
  });
});

describe('with an open search', () => {
  async function renderSearch() {
    const { user } = await renderAppWithBet();
    await openTab(user, 'Bets');
    await pressButton(user, 'Search');
    return { user };
  }

  it('closes the search and stays on Bets', async () => {
    await renderSearch();

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Bets' })).toBeOnTheScreen();
  });

  it('returns from a bet to the search', async () => {
    const { user } = await renderSearch();
    await pressButton(user, /^Arima Kinen/);

    await pressBackButton();

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});

// Android sends the back button to an open Modal as requestClose, and not to BackHandler.
it.each([
  { title: 'Period', buttonNames: [/^Period:/] },
  { title: 'Bet type', buttonNames: ['See all', /^Bet type:/] },
  { title: 'Filter', buttonNames: ['See all', /^Filter/] },
  { title: 'All racecourses', buttonNames: ['New bet', /^Race not listed/, 'All racecourses'] },
  { title: 'Grade (optional)', buttonNames: ['New bet', /^Race not listed/, /^Grade/] },
  { title: 'Delete this bet?', buttonNames: [/^Arima Kinen/, 'Delete'] },
  { title: 'Discard your changes?', buttonNames: [/^Arima Kinen/, '+100', 'Back'] },
])('closes the sheet "$title"', async ({ title, buttonNames }) => {
  await renderAfterButtons(buttonNames);

  fireEvent(screen.getByRole('heading', { name: title }), 'requestClose');

  expect(screen.queryByRole('heading', { name: title })).not.toBeOnTheScreen();
});
