import { act, render, screen, userEvent } from '@testing-library/react-native';
import { type Locale, useLocales } from 'expo-localization';

import { App } from '@/App';
import type { Database } from '@/database/database';
import type { Language } from '@/domain/language';
import { storeSession } from '@/services/session/sessionStorage';

import { createTestDatabase } from './testDatabase';
import {
  createTestServices,
  createTestSession,
  TEST_USER_ID,
  type TestServices,
} from './testServices';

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

/** Launches the app under fake timers. To relaunch, unmount it and pass the same services. */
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
  const { clock, databaseFiles, secureStorage } = services;
  const connection = await databaseFiles.openConnection(TEST_USER_ID);
  const database = await createTestDatabase({ connection, getTimeMs: clock.getTimeMs });
  await seedDatabase?.(database);
  await storeSession(secureStorage, {
    ...createTestSession(clock),
    refreshedAtMs: clock.getTimeMs(),
  });

  const { user } = await launchApp({ services, language });
  await screen.findAllByRole('tab');
  await advanceTime(0);
  return { user, services, database, faultInjector: databaseFiles.getFaultInjector(TEST_USER_ID) };
}
