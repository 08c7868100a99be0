import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { addTestBet } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { returnToForeground } from '@test/screens/systemEvents';
import { openRaceDay, pressButton, selectPeriod } from '@test/screens/userActions';
import { shiftClock } from '@test/services/testSessions';

async function returnAfterDays(services, dayCount) {
  shiftClock(services, dayCount * DAY_MS);
  await returnToForeground();
}

it('moves "This month" to the new month', async () => {
  const { user, services } = await renderApp({
    seedDatabase: (database) => addTestBet(database, { raceId: '2027-kyoto-kimpai' }),
  });
  await selectPeriod(user, 'This month');

  await returnAfterDays(services, 30);

  expect(await screen.findByLabelText('Profit 0, 0 bets')).toBeOnTheScreen();
});

it('moves an open race step to the new day', async () => {
  const { user, services } = await renderApp();
  await pressButton(user, 'New bet');

  await returnAfterDays(services, 1);

  expect(await screen.findByRole('radio', { name: /^Sun, Jan 10/ })).toBeChecked();
});

it('keeps a race date that the user chose', async () => {
  const { user, services } = await renderApp();
  await openRaceDay(user, '2026-12-27');

  await returnAfterDays(services, 1);

  expect(await screen.findByRole('radio', { name: /^Sun, Dec 27/ })).toBeChecked();
});
