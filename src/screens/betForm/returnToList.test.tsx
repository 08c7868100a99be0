import { screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';

async function renderFormFromResults() {
  const app = await renderApp({
    seedDatabase: (database) => addTestBet(database, { isPending: true }),
  });
  await pressButton(app.user, /^1 bet awaits its result/);
  await pressButton(app.user, /^Win/);
  return app;
}

it('returns to Results after an edit', async () => {
  const { user } = await renderFormFromResults();

  await pressButton(user, '+500');
  await pressButton(user, 'Save');

  expect(await screen.findByText('1 bet pending · ¥1,500')).toBeOnTheScreen();
});

it('returns to Results after a deletion', async () => {
  const { user } = await renderFormFromResults();

  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete bet');

  expect(await screen.findByText('Nothing pending')).toBeOnTheScreen();
});
