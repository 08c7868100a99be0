import { screen } from '@testing-library/react-native';

import { shiftMonth } from '@/domain/period';
import {
  drawChart,
  findChartHeader,
  renderAnalysis,
  repeatBet,
  stepChart,
} from '@test/screens/analysisActions';
import {
  openBetForm,
  openTab,
  pressButton,
  saveBet,
  selectOption,
} from '@test/screens/userActions';

const BETS = [
  { race: { date: '2026-11-29' }, stakeYen: 1000, payoutYen: 6000 },
  { race: { date: '2026-12-27' }, stakeYen: 3600 },
];

function findMonthRows() {
  return screen.findAllByRole('button', { name: /^\w+ \d{4}, / });
}

it('acceptance 5: the final point of the line equals the total profit', async () => {
  await renderAnalysis('Profit', BETS);

  await stepChart('decrement');

  expect(await drawChart()).toHaveAccessibilityValue({
    text: 'Cumulative profit, +1,400, Dec 27, 2026 · day −3,600',
  });
});

it("heads the chart with the period's total and bet count", async () => {
  await renderAnalysis('Profit', BETS);

  expect(await findChartHeader()).toHaveTextContent(
    'Cumulative profit+1,400All time · return rate 130.4%2 bets',
  );
});

describe('after a day is selected', () => {
  async function renderSelectedDay() {
    const renderResult = await renderAnalysis('Profit', [
      ...BETS,
      { race: { date: '2027-01-05' } },
    ]);
    await stepChart('decrement');
    return renderResult;
  }

  it('returns to the total when the period changes', async () => {
    const { user } = await renderSelectedDay();

    await selectOption(user, 'This year');

    expect(await findChartHeader()).toHaveTextContent(/−1,0002027 · return rate/);
  });

  it('returns to the total when a bet is added', async () => {
    const { user } = await renderSelectedDay();

    await openBetForm(user);
    await saveBet(user, { stake: '300' });
    await openTab(user, 'Analysis');

    expect(await findChartHeader()).toHaveTextContent(/\+100All time.*4 bets$/);
  });
});

it('summarises the line for a screen reader', async () => {
  await renderAnalysis('Profit', BETS);

  expect(await drawChart()).toHaveAccessibleName(
    'Line chart of cumulative profit, Nov 29 – Dec 27, 2026. It ends at +1,400 after 2 bets.',
  );
});

it('lets a screen reader step to the previous day', async () => {
  await renderAnalysis('Profit', BETS);

  await stepChart('decrement');
  await stepChart('decrement');

  expect(await findChartHeader()).toHaveTextContent(/\+5,000Nov 29, 2026/);
});

it.each([
  'Best day +5,000, Nov 29, 2026, 1 bet',
  'Worst day −3,600, Dec 27, 2026, 1 bet',
  'Max drawdown ¥3,600, Dec 27, 2026, 1 bet',
  'November 2026, profit +5,000, 1 bet, ¥1,000 staked, hit rate 100.0%, return rate 600.0%',
])('shows "%s"', async (name) => {
  await renderAnalysis('Profit', BETS);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('calls the best day the smallest loss when every day lost', async () => {
  await renderAnalysis('Profit', [{ race: { date: '2026-11-29' } }, BETS[1]]);

  expect(
    await screen.findByRole('button', { name: /^Smallest losing day −1,000/ }),
  ).toBeOnTheScreen();
});

it('names no best day when there is only one day', async () => {
  await renderAnalysis('Profit', [BETS[0]]);
  await findChartHeader();

  expect(screen.queryByText('Best day')).not.toBeOnTheScreen();
});

it('shows the dates of the maximum drawdown', async () => {
  await renderAnalysis('Profit', [...BETS, { race: { date: '2026-12-28' } }]);

  expect(await screen.findByText('Dec 27 – Dec 28, 2026')).toBeOnTheScreen();
});

it('starts the tables with the years when the bets span several', async () => {
  await renderAnalysis('Profit', [...BETS, { race: { date: '2025-03-01' } }]);

  const rows = await screen.findAllByRole('button', { name: /, profit / });

  expect(rows[0]).toHaveAccessibleName(/^2026, profit \+1,400, 2 bets/);
});

it('states the return rate without the biggest win', async () => {
  await renderAnalysis('Profit', [...repeatBet(10, { payoutYen: 800 }), { payoutYen: 14_000 }]);

  expect(
    await screen.findByText(
      'Without your biggest win, your return rate is 80.0% over 10 bets instead of 200.0%.',
    ),
  ).toBeOnTheScreen();
});

it('says so when no ticket made a profit', async () => {
  await renderAnalysis('Profit', repeatBet(2, {}));

  expect(await screen.findByText('No ticket has made a profit')).toBeOnTheScreen();
});

it('ranks the months by profit on request', async () => {
  const { user } = await renderAnalysis('Profit', BETS);

  await pressButton(user, 'Change order: Newest first');

  expect((await findMonthRows())[0]).toHaveTextContent(/^November 2026/);
});

describe('with 14 months of bets', () => {
  const bets = Array.from({ length: 14 }, (_, index) => ({
    race: { date: shiftMonth('2025-01-01', index) },
  }));

  it('mounts 12 rows at first', async () => {
    await renderAnalysis('Profit', bets);

    expect(await findMonthRows()).toHaveLength(12);
  });

  it('adds the other rows on "Show more"', async () => {
    const { user } = await renderAnalysis('Profit', bets);

    await pressButton(user, 'Show more');

    expect(await findMonthRows()).toHaveLength(14);
  });
});
