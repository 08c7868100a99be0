import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, launchApp, relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { openTab, pressButton } from '@test/screens/userActions';
import { createSignedInServices } from '@test/services/testSessions';

describe('the splash screen', () => {
  beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

  async function launchWithSlowDatabase() {
    const services = await createSignedInServices();
    const connection = await services.databaseFiles.openConnection('user-1');
    services.databaseFiles.openConnection = () =>
      new Promise((resolve) => setTimeout(() => resolve(connection), 500));

    await launchApp({ services });
  }

  it('stays while the database opens', async () => {
    await launchWithSlowDatabase();

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('is hidden once the database is open', async () => {
    await launchWithSlowDatabase();

    await advanceTime(500);
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('is hidden for Sign-in', async () => {
    await launchApp();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('is hidden for a database that fails to open', async () => {
    const services = await createSignedInServices();
    services.databaseFiles.getFaultInjector('user-1').failAtStatement(0);

    await launchApp({ services });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('a database that fails to open', () => {
  async function relaunchWithFault() {
    const { user, services, faultInjector } = await renderAppWithBet();
    faultInjector.failOnSql(/user_version/);
    await relaunchApp(services);
    await screen.findByRole('heading', { name: 'Could not open your records' });
    return user;
  }

  it('opens with its bets on a successful retry', async () => {
    const user = await relaunchWithFault();

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  });

  it('still allows a sign-out', async () => {
    const user = await relaunchWithFault();

    await pressButton(user, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('asks for an update when a newer release wrote it', async () => {
    const { services, faultInjector } = await renderAppWithBet();
    await faultInjector.connection.execAsync('PRAGMA user_version = 999');

    await relaunchApp(services);

    expect(await screen.findByRole('heading', { name: 'Update Hanasa' })).toBeOnTheScreen();
  });
});

describe('when Android recreates the activity', () => {
  it('closes the old connection before it opens the new one', async () => {
    const services = await createSignedInServices();
    const { openConnection } = services.databaseFiles;
    const events = [];
    services.databaseFiles.openConnection = async (userId) => {
      events.push('open');
      const closeAsync = async () => {
        await new Promise((resolve) => setTimeout(resolve, 500));
        events.push('close');
      };
      return { ...(await openConnection(userId)), closeAsync };
    };
    await launchApp({ services });

    await relaunchApp(services);
    await advanceTime(500);

    expect(events).toEqual(['open', 'close', 'open']);
  });

  it('keeps the new connection open when the old root unmounts last', async () => {
    const { services } = await renderAppWithBet();
    const unmountOldRoot = screen.unmount;
    const { user } = await launchApp({ services });

    unmountOldRoot();
    await openTab(user, 'Bets');

    expect(await screen.findByRole('button', { name: /^Arima Kinen/ })).toBeOnTheScreen();
  });
});
