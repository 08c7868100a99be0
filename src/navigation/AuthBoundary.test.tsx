import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { addTestBet } from '@test/database/testDatabase';
import { signOut, submitDeletion } from '@test/screens/accountActions';
import { advanceTime, renderApp, renderAppWithBet } from '@test/screens/renderApp';
import { returnToForeground } from '@test/screens/systemEvents';
import { pressButton } from '@test/screens/userActions';
import { createTestSession } from '@test/services/testServices';
import { createApiError, shiftClock } from '@test/services/testSessions';

const EXPIRED_MESSAGE = 'Your session has expired. Sign in to unlock your records.';

describe('a session', () => {
  it('is refreshed on return to the foreground after a day', async () => {
    const { services } = await renderApp();
    shiftClock(services, DAY_MS);

    await returnToForeground();

    expect(services.authApi.refreshSession.mock.calls).toEqual([['token-of-user-1']]);
  });

  it('has one refresh in flight at a time', async () => {
    const { services } = await renderApp();
    services.authApi.refreshSession.mockReturnValue(new Promise(() => undefined));
    shiftClock(services, DAY_MS);

    await returnToForeground();
    await returnToForeground();

    expect(services.authApi.refreshSession).toHaveBeenCalledTimes(1);
  });

  it('locks when it expires while the app is open', async () => {
    const { services } = await renderApp();
    services.authApi.refreshSession.mockRejectedValue(createApiError('unavailable'));
    shiftClock(services, 90 * DAY_MS - 1000);
    await returnToForeground();

    shiftClock(services, 1000);
    await advanceTime(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(EXPIRED_MESSAGE);
  });
});

describe('after the session expired in the background', () => {
  async function renderLockedApp() {
    const renderResult = await renderAppWithBet();
    shiftClock(renderResult.services, 90 * DAY_MS);
    await returnToForeground();
    return renderResult;
  }

  it('renders no bet', async () => {
    await renderLockedApp();

    expect(screen.getByRole('alert')).toHaveTextContent(EXPIRED_MESSAGE);
    expect(screen.queryByText('Arima Kinen', { includeHiddenElements: true })).toBeNull();
  });

  it('stays locked while offline', async () => {
    const { user, services } = await renderLockedApp();
    services.networkStatus.isOffline.mockResolvedValue(true);

    await pressButton(user, 'Continue with passkey');

    expect(await screen.findByText('No internet connection.')).toBeOnTheScreen();
  });

  it('keeps no cache, so a sign-in reads the bets from the database again', async () => {
    const { user, database } = await renderLockedApp();
    await addTestBet(database);

    await pressButton(user, 'Continue with passkey');

    expect(await screen.findAllByText('Arima Kinen')).toHaveLength(2);
  });
});

describe('with a second account on the device', () => {
  async function renderSecondAccount() {
    const { user, services } = await renderAppWithBet();
    services.authApi.verifyRegistration.mockResolvedValue(
      createTestSession(services.clock, 'user-2'),
    );
    await signOut(user);
    await pressButton(user, 'Create account');
    await pressButton(user, 'Create a new account');
    return user;
  }

  it("shows none of the first account's bets", async () => {
    await renderSecondAccount();

    expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
  });

  it("keeps the first account's bets when the second is deleted", async () => {
    const user = await renderSecondAccount();

    await submitDeletion(user);
    await pressButton(user, 'Continue with passkey');

    expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  });
});
