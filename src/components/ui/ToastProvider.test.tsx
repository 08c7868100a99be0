import { screen } from '@testing-library/react-native';

import { advanceTime, renderAppWithBet } from '@test/screens/renderApp';
import { openTab, pressButton } from '@test/screens/userActions';

it('hides a toast with no action after 3 s', async () => {
  const { user } = await renderAppWithBet();
  await pressButton(user, /^Arima Kinen/);
  await pressButton(user, 'Save');
  await screen.findByRole('alert', { name: 'Bet saved' });

  await advanceTime(3000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('a toast with Undo', () => {
  const UNDO = { name: 'Undo' };

  async function renderUndoToast() {
    const { user } = await renderAppWithBet();
    await pressButton(user, /^Arima Kinen/);
    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete bet');
    await screen.findByRole('button', UNDO);
    return { user };
  }

  it('has no timeout, so that a screen reader can reach it', async () => {
    await renderUndoToast();

    await advanceTime(60_000);

    expect(screen.getByRole('button', UNDO)).toBeOnTheScreen();
  });

  it('closes on Dismiss', async () => {
    const { user } = await renderUndoToast();

    await pressButton(user, 'Dismiss');

    expect(screen.queryByRole('button', UNDO)).not.toBeOnTheScreen();
  });

  it('closes when another tab opens', async () => {
    const { user } = await renderUndoToast();

    await openTab(user, 'Settings');

    expect(screen.queryByRole('button', UNDO)).not.toBeOnTheScreen();
  });

  it('closes when a screen opens above the tabs', async () => {
    const { user } = await renderUndoToast();

    await pressButton(user, 'New bet');

    expect(screen.queryByRole('button', UNDO)).not.toBeOnTheScreen();
  });
});
