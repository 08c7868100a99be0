import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import {
  drawChart,
  findChartHeader,
  renderAnalysis,
  repeatBet,
} from '@test/screens/analysisActions';
import { pressButton, selectOption } from '@test/screens/userActions';

// Today is 2027-01-09.
function createBets(betCount, date, payoutYen = 0) {
  return repeatBet(betCount, { race: { date }, payoutYen });
}

describe('for 2026, after a worse 2025', () => {
  beforeEach(async () => {
    const { user } = await renderAnalysis('Profit', [
      ...createBets(10, '2025-12-20', 600),
      ...createBets(10, '2026-03-01', 900),
    ]);
    await selectOption(user, 'This year');
    await pressButton(user, 'Previous year');
  });

  it('states the difference in profit', async () => {
    expect(await screen.findByText('¥3,000 better than 2025')).toBeOnTheScreen();
  });

  it('compares the return rates', async () => {
    expect(
      await screen.findByText('Return rate 90.0%, against 60.0% on 10 bets.'),
    ).toBeOnTheScreen();
  });

  it('draws 2025 as one dashed line', async () => {
    const paths = (await drawChart()).findAllByType(Path);

    expect(paths.filter((path) => path.props.strokeDasharray)).toHaveLength(1);
  });
});

it('compares the current month with the month before up to the same day', async () => {
  const { user } = await renderAnalysis('Profit', [
    ...createBets(10, '2026-12-09', 800),
    ...createBets(1, '2026-12-10', 90_000),
    ...createBets(10, '2027-01-05', 500),
  ]);

  await selectOption(user, 'This month');

  expect(await screen.findByText('¥3,000 worse than this time last month')).toBeOnTheScreen();
});

it('names the compared dates of the month before in the legend', async () => {
  const { user } = await renderAnalysis('Profit', [
    ...createBets(1, '2026-12-09'),
    ...createBets(1, '2027-01-05'),
  ]);

  await selectOption(user, 'This month');

  expect(await screen.findByText('Dec 1 – Dec 9, 2026')).toBeOnTheScreen();
});

it('makes no comparison when one side has 9 bets', async () => {
  const { user } = await renderAnalysis('Profit', [
    ...createBets(9, '2026-12-09'),
    ...createBets(10, '2027-01-05'),
  ]);

  await selectOption(user, 'This month');

  expect(await screen.findByText('Too few bets to compare')).toBeOnTheScreen();
});

it('says nothing of a month before that has no bets', async () => {
  const { user } = await renderAnalysis('Profit', createBets(1, '2027-01-05'));

  await selectOption(user, 'This month');
  await findChartHeader();

  expect(screen.queryByText(/Dec|last month/)).not.toBeOnTheScreen();
});
