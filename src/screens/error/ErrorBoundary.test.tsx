import { screen } from '@testing-library/react-native';

import { renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { allowConsoleError } from '@test/setup/consoleProblems';

const RENDER_ERROR = new Error('Injected render failure');

async function renderFailedScreen() {
  const { user, services } = await renderAppWithBet();
  services.DatePicker = () => {
    throw RENDER_ERROR;
  };
  // React logs every error that a boundary catches.
  allowConsoleError(/Injected render failure/);
  await pressButton(user, 'New bet');
  await pressButton(user, /^Race date:/);
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return { user, services };
}

it('reports the error once', async () => {
  const { services } = await renderFailedScreen();

  expect(services.crashReporter.reportError.mock.calls).toEqual([[RENDER_ERROR]]);
});

it('returns to Home on "Try again"', async () => {
  const { user } = await renderFailedScreen();

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
});
