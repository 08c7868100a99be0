import { act, render, screen, userEvent } from '@testing-library/react-native';
import { type Locale, useLocales } from 'expo-localization';

import { App } from '@/App';
import type { Database } from '@/database/database';
import type { Language } from '@/domain/language';
import { addTestBet, createTestDatabase } from '@test/database/testDatabase';
import { createTestServices, TEST_USER_ID, type TestServices } from '@test/services/testServices';
import { storeTestSession } from '@test/services/testSessions';

export type User = ReturnType<typeof userEvent.setup>;

interface LaunchOptions {
  services?: TestServices;
  language?: Language;
}

interface RenderOptions extends LaunchOptions {
  /** Fills the account's database before the launch. */
  seedDatabase?: (database: Database) => Promise<unknown>;
}

/** Runs the timers, and the promises and renders that they cause, for durationMs of fake time. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app under fake timers. */
export async function launchApp({
  services = createTestServices(),
  language = 'en',
}: LaunchOptions = {}) {
  jest.useFakeTimers();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language } as Locale]);
  render(<App services={services} />);
  await advanceTime(0);
  return { user: userEvent.setup({ advanceTimers: advanceTime }), services };
}

/** Launches the app with a stored session, and waits for the tabs. */
export async function renderApp({
  services = createTestServices(),
  language,
  seedDatabase,
}: RenderOptions = {}) {
  const { clock, databaseFiles } = services;
  databaseFiles.addSeededDatabase(TEST_USER_ID);
  const connection = await databaseFiles.openConnection(TEST_USER_ID);
  const database = await createTestDatabase({ connection, getTimeMs: clock.getTimeMs });
  await seedDatabase?.(database);
  await storeTestSession(services);

  const { user } = await launchApp({ services, language });
  await screen.findAllByRole('tab');
  await advanceTime(0);
  return { user, services, database, faultInjector: databaseFiles.getFaultInjector(TEST_USER_ID) };
}

/** Launches the app signed in to an account with one bet, on the Arima Kinen. */
export async function renderAppWithBet() {
  const renderResult = await renderApp({ seedDatabase: addTestBet });
  await screen.findByText('Arima Kinen');
  return renderResult;
}

export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp({ services });
}
