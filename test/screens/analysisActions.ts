import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Database } from '@/database/database';
import {
  addTestBet,
  addTestRace,
  type TestBetOptions,
  type TestRaceOptions,
} from '@test/database/testDatabase';

import { advanceTime, renderApp } from './renderApp';
import { openTab } from './userActions';

/** A bet on a custom race when race is given, and otherwise as in addTestBet. */
type TestBet = TestBetOptions & { race?: TestRaceOptions };

async function addTestBets(database: Database, bets: readonly TestBet[]): Promise<void> {
  for (const { race, ...bet } of bets) {
    const raceId = race ? (await addTestRace(database, race)).id : bet.raceId;
    await addTestBet(database, { ...bet, raceId });
  }
}

export function repeatBet(count: number, bet: TestBet): TestBet[] {
  return Array.from({ length: count }, () => bet);
}

/** Launches the app with bets, and opens the analysis view with viewTitle. */
export async function renderAnalysis(viewTitle: string, bets: readonly TestBet[]) {
  // At the preset's fontScale of 2, a menu replaces the period chips.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const renderResult = await renderApp({ seedDatabase: (database) => addTestBets(database, bets) });
  await openTab(renderResult.user, 'Analysis');
  // The pager keeps hidden views mounted, as on a phone, only after it has a layout.
  fireEvent(await screen.findByRole('tab', { name: viewTitle }), 'layout', {
    nativeEvent: { layout: { width: 393, height: 600 } },
  });
  await openTab(renderResult.user, viewTitle);
  return renderResult;
}

/** Gives the visible chart a width, so that it is drawn, and returns it. */
export async function drawChart() {
  const chart = await screen.findByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await advanceTime(0);
  return chart;
}

/** Moves the selection of the visible chart as a screen reader does. */
export async function stepChart(actionName: 'increment' | 'decrement'): Promise<void> {
  fireEvent(await drawChart(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Returns the header that shows the selected point of the visible chart. */
export function findChartHeader() {
  return screen.findByRole('button', { name: /^Show [\d,]+ bets?: / });
}
