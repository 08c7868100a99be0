import { screen } from '@testing-library/react-native';

import type { IsoDate } from '@/domain/dates';
import { addTestBet, listAllBets, type TestBetOptions } from '@test/database/testDatabase';
import { createTestServices } from '@test/services/testServices';

import { renderApp, type User } from './renderApp';
import { openBetForm, openRaceDay, openTab, pressButton } from './userActions';

/** Opens the race step for date. */
export async function renderRaceDay(date: IsoDate, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openRaceDay(app.user, date);
  return app;
}

/** Opens the empty form of the Arima Kinen, 13 days after the race. */
export async function renderBetForm() {
  const app = await renderApp();
  await openBetForm(app.user);
  return app;
}

/** Opens the empty form of the Arima Kinen on the day of the race, with two taps. */
export async function renderBetFormOnRaceDay() {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse('2026-12-27T15:00:00+09:00'));
  const app = await renderApp({ services });
  await pressButton(app.user, 'Add bet');
  await pressButton(app.user, /^Arima Kinen/);
  return app;
}

/** Stores a bet on the Arima Kinen, and opens its form from Bets. */
export async function renderFormOfBet(bet: TestBetOptions) {
  const app = await renderApp({ seedDatabase: (database) => addTestBet(database, bet) });
  await openTab(app.user, 'Bets');
  await pressButton(app.user, /^Arima Kinen/);
  return app;
}

/** Presses Save, and returns the newest stored bet. */
export async function saveAndReadBet({ user, database }: Awaited<ReturnType<typeof renderApp>>) {
  await pressButton(user, 'Save');
  await screen.findByRole('alert', { name: 'Bet saved' });
  const [bet] = await listAllBets(database);
  return bet;
}

export function openHorses(user: User): Promise<void> {
  return pressButton(user, /^(Horses|Brackets):/);
}

/** Toggles numbers in the grid with groupLabel. */
export async function toggleNumbers(
  user: User,
  groupLabel: string,
  numbers: number[],
): Promise<void> {
  for (const number of numbers) {
    await user.press(await screen.findByLabelText(`${groupLabel}: ${number}`));
  }
}
