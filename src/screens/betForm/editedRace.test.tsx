import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import {
  fillField,
  openRaceDay,
  pickDate,
  pressButton,
  selectOption,
} from '@test/screens/userActions';

async function renderRaceFormOfBet() {
  const app = await renderApp({
    seedDatabase: async (database) => {
      await addTestBet(database, { raceId: (await addTestRace(database)).id });
    },
  });
  await pressButton(app.user, /^Nakayama 9R/);
  await pressButton(app.user, 'Edit race');
  return app;
}

it('names the renamed race in the question of Delete', async () => {
  const { user } = await renderRaceFormOfBet();
  await fillField(user, 'Race name', 'Christmas Cup');
  await pressButton(user, 'Save race');

  await pressButton(user, 'Delete');

  expect(await screen.findByText(/^Nakayama 9R Christmas Cup · Win · ¥1,000/)).toBeOnTheScreen();
});

it('closes without asking after the race is merged into another', async () => {
  const { user } = await renderRaceFormOfBet();
  await selectOption(user, '11R');
  await pressButton(user, 'Save race');
  await pressButton(user, 'Move 1 bet');
  await screen.findByRole('heading', { name: 'Edit bet' });

  await pressButton(user, 'Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

it('shows the saved bet on Done after its race moves to another date', async () => {
  const { user } = await renderApp();
  await openRaceDay(user, '2026-12-27');
  await pressButton(user, /^Nakayama 9R/);
  await pressButton(user, '+500');
  await pressButton(user, 'Save and add another');
  await pressButton(user, 'Edit race');
  await pickDate(user, 'Race date', '2026-12-20');
  await pressButton(user, 'Save race');

  await pressButton(user, 'Done');

  expect(await screen.findByRole('button', { name: /Dec 20, Win, stake ¥500/ })).toBeOnTheScreen();
});
