import { screen } from '@testing-library/react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { findChartHeader, renderAnalysis } from '@test/screens/analysisActions';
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

  async function expectRowInEveryView(user, expectedText) {
    await openTab(user, 'Analysis');
    for (const viewTitle of VIEW_TITLES) {
      await openTab(user, viewTitle);
      expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    }
  }

  it('queries only for the visible view when the period changes', async () => {
    const { user, faultInjector } = await renderAllViews([WINNING_BET]);

    const statementCount = await faultInjector.countStatements(async () => {
      await selectOption(user, 'This month');
      await screen.findByText('Not enough data');
    });

    expect(statementCount).toBe(1);
  });

  it('updates every view after a bet is added', async () => {
    const { user } = await renderAllViews([WINNING_BET]);

    await openBetForm(user);
    await saveBet(user, { stake: '400' });

    await expectRowInEveryView(user, '2 bets · 50.0% hit · +1,100');
  });

  it('updates every view after a bet is edited', async () => {
    const { user } = await renderAllViews([WINNING_BET]);

    await openTab(user, 'Bets');
    await pressButton(user, /^Arima Kinen/);
    await saveBet(user, { payout: '9000' });

    await expectRowInEveryView(user, '1 bet · 100.0% hit · +8,000');
  });

  it('updates every view after a bet is deleted', async () => {
    const { user } = await renderAllViews([WINNING_BET, { stakeYen: 700 }]);

    await openTab(user, 'Bets');
    await pressButton(user, /^Arima Kinen.*\+1,500/);
    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete bet');

    await expectRowInEveryView(user, '1 bet · 0.0% hit · −700');
  });

  it('updates every view after an import', async () => {
    const app = await renderAllViews([WINNING_BET]);

    await openImport(app, createCsv('2026-12-27,Nakayama,Arima Kinen,win,300,0,'));
    await pressButton(app.user, 'Import 1 bet');
    await pressButton(app.user, 'Done');

    await expectRowInEveryView(app.user, '2 bets · 50.0% hit · +1,200');
  });
});
