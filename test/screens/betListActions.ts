import { screen } from '@testing-library/react-native';

import type { Database } from '@/database/database';
import { addTestBet } from '@test/database/testDatabase';

import { renderApp, type User } from './renderApp';
import { fillField, openTab, pressButton, selectOption } from './userActions';

async function addThreeBets(database: Database): Promise<void> {
  await addTestBet(database, { betType: 'win', stakeYen: 5000, payoutYen: 12_500 });
  await addTestBet(database, {
    raceId: '2026-hopeful-stakes',
    betType: 'trio',
    stakeYen: 2000,
    note: 'Slow start',
  });
  await addTestBet(database, { betType: 'trifecta', stakeYen: 3600 });
}

/** Adds lost bets on the Tokyo Daishoten, two days after the Arima Kinen. */
export async function addLaterBets(database: Database, betCount: number): Promise<void> {
  for (let index = 0; index < betCount; index++) {
    await addTestBet(database, { raceId: '2026-tokyo-daishoten' });
  }
}

/** Opens the Bets tab: by default with two bets on the Arima Kinen and one on the Hopeful Stakes. */
export async function renderBets(
  seedDatabase: (database: Database) => Promise<unknown> = addThreeBets,
) {
  const app = await renderApp({ seedDatabase });
  await openTab(app.user, 'Bets');
  return app;
}

/** Sets one criterion in the filter sheet, and closes the sheet. */
export async function selectCriterion(user: User, field: string, value: string): Promise<void> {
  await pressButton(user, /^Filter/);
  await pressButton(user, `${field}: Any`);
  await selectOption(user, value);
  await pressButton(user, 'Done');
}

export async function searchBets(user: User, searchText: string): Promise<void> {
  await pressButton(user, 'Search');
  await fillField(user, 'Race, horses or note', searchText);
}

export async function toggleCalendar(user: User): Promise<void> {
  await user.press(await screen.findByRole('switch', { name: 'Calendar' }));
}

/** Returns the race, date and bet type of each row. */
export function getRowTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /, stake / })
    .map((row) => String(row.props.accessibilityLabel).replace(/, stake .*/, ''));
}
