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

describe("a deletion's Undo over Results", () => {
  async function deleteOneOfTwoBets() {
    const app = await renderApp({
      seedDatabase: async (database) => {
        await addTestBet(database, { isPending: true });
        await addTestBet(database, { isPending: true, betType: 'trio' });
      },
    });
    await pressButton(app.user, /^2 bets await/);
    await pressButton(app.user, /^Win/);
    await pressButton(app.user, 'Delete');
    await pressButton(app.user, 'Delete bet');
    await screen.findByRole('button', { name: 'Undo' });
    return app;
  }

  it('closes when another ticket opens', async () => {
    const { user } = await deleteOneOfTwoBets();

    await pressButton(user, /^Trio/);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it("is replaced by a settlement's Undo", async () => {
    const { user } = await deleteOneOfTwoBets();

    await pressButton(user, /^Settle/);
    await screen.findByText('Nothing pending');

    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
  });
});
