import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { findChartHeader, renderAnalysis } from '@test/screens/analysisActions';
import { selectCriterion } from '@test/screens/betListActions';
import { openImport } from '@test/screens/importActions';
import {
  openBetForm,
  openTab,
  pressButton,
  saveBet,
  selectOption,
} from '@test/screens/userActions';

const VIEW_TITLES = ['Profit', 'Bet types', 'Efficiency', 'Courses', 'Heatmap'];
const WINNING_BET = { payoutYen: 2500 };

it.each(VIEW_TITLES)(
  'acceptance 12: %s shows "Not enough data" for a period with no bets',
  async (viewTitle) => {
    const { user } = await renderAnalysis(viewTitle, [WINNING_BET]);

    await selectOption(user, 'This month');

    expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
  },
);

it('leads from "Not enough data" to the race step', async () => {
  const { user } = await renderAnalysis('Profit', []);

  await pressButton(user, 'Add bet');

  expect(await screen.findByRole('button', { name: /^Race not listed/ })).toBeOnTheScreen();
});

it('leads from an empty period to all time', async () => {
  const { user } = await renderAnalysis('Profit', [WINNING_BET]);
  await selectOption(user, 'This month');

  await pressButton(user, 'Show all time');

  expect(await findChartHeader()).toHaveTextContent(/\+1,500All time/);
});

it('opens Breakdown at a large text size', async () => {
  const { user } = await renderAnalysis('Profit', [WINNING_BET]);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3 } }));

  await pressButton(user, 'Breakdown');

  expect(await screen.findByRole('tab', { name: 'Race number' })).toBeOnTheScreen();
});

it('says how many of its bets are pending', async () => {
  await renderAnalysis('Profit', [WINNING_BET, { stakeYen: 600, isPending: true }]);

  expect(await screen.findByText('Counts 1 pending bet (¥600) as unpaid')).toBeOnTheScreen();
});

it('counts neither a refunded bet nor the refunded part of a stake', async () => {
  await renderAnalysis('Profit', [
    { stakeYen: 0, refundYen: 500 },
    { stakeYen: 700, refundYen: 300 },
  ]);

  expect(await findChartHeader()).toHaveTextContent(/−700All time.*1 bet$/);
});

describe('with the shared filter', () => {
  const bets = [WINNING_BET, { betType: 'trio', stakeYen: 400 }];

  it('reports only the matching bets', async () => {
    const { user } = await renderAnalysis('Profit', bets);

    await selectCriterion(user, 'Bet type', 'Trio');

    expect(await findChartHeader()).toHaveTextContent(/−400All time.*1 bet$/);
  });

  it('offers to clear a filter that matches nothing', async () => {
    const { user } = await renderAnalysis('Profit', bets);
    await selectCriterion(user, 'Bet type', 'Exacta');

    await pressButton(user, 'Clear filters');

    expect(await findChartHeader()).toHaveTextContent(/2 bets$/);
  });

  it('explains why refunded bets have no chart', async () => {
    const { user } = await renderAnalysis('Profit', [{ stakeYen: 0, refundYen: 500 }]);

    await selectCriterion(user, 'Result', 'Refunded');

    expect(await screen.findByText('Refunded bets count in no figure.')).toBeOnTheScreen();
  });
});

it('loads the view again after a failed query', async () => {
  const { user, faultInjector } = await renderAnalysis('Profit', [WINNING_BET]);
  faultInjector.failOnSql(/GROUP BY betType/);
  await openTab(user, 'Bet types');

  await pressButton(user, 'Try again');

  expect(await findChartHeader()).toHaveTextContent(/250\.0%/);
});

describe('after every view has been opened', () => {
  async function renderAllViews(bets) {
    const renderResult = await renderAnalysis('Profit', bets);
    for (const viewTitle of VIEW_TITLES) {
      await openTab(renderResult.user, viewTitle);
      await findChartHeader();
    }
    return renderResult;
  }

  async function expectRowInEveryView(user, expectedFigures) {
    await openTab(user, 'Analysis');
    for (const viewTitle of VIEW_TITLES) {
      await openTab(user, viewTitle);
      expect(await screen.findAllByRole('button', { name: expectedFigures })).not.toHaveLength(0);
    }
  }

  it('queries only for the visible view when the period changes', async () => {
    const { user, faultInjector } = await renderAllViews([WINNING_BET]);

    const statementCount = await faultInjector.countStatements(async () => {
      await selectOption(user, 'This month');
      await screen.findByText('Not enough data');
    });

    // Three of the statements are the transaction that stores the period.
    expect(statementCount).toBe(4);
  });

  it('updates every view after a bet is added', async () => {
    const { user } = await renderAllViews([WINNING_BET]);

    await openBetForm(user);
    await saveBet(user, { stake: '400' });

    await expectRowInEveryView(user, /profit \+1,100, 2 bets/);
  });

  it('updates every view after a bet is edited', async () => {
    const { user } = await renderAllViews([WINNING_BET]);

    await openTab(user, 'Bets');
    await pressButton(user, /^Arima Kinen/);
    await saveBet(user, { payout: '9000' });

    await expectRowInEveryView(user, /profit \+8,000, 1 bet/);
  });

  it('updates every view after a bet is deleted', async () => {
    const { user } = await renderAllViews([WINNING_BET, { stakeYen: 700 }]);

    await openTab(user, 'Bets');
    await pressButton(user, /^Arima Kinen.*\+1,500/);
    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete bet');

    await expectRowInEveryView(user, /profit −700, 1 bet/);
  });

  it('updates every view after an import', async () => {
    const app = await renderAllViews([WINNING_BET]);

    await openImport(app, createCsv('2026-12-27,Nakayama,Arima Kinen,win,300,0,'));
    await pressButton(app.user, 'Import 1 bet');
    await pressButton(app.user, 'Done');

    await expectRowInEveryView(app.user, /profit \+1,200, 2 bets/);
  });
});
