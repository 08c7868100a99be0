import { screen } from '@testing-library/react-native';

import {
  drawChart,
  findChartHeader,
  renderAnalysis,
  repeatBet,
  stepChart,
} from '@test/screens/analysisActions';

const BETS = [
  { raceId: '2026-japan-cup', stakeYen: 500 },
  { stakeYen: 3600 },
  { stakeYen: 5000, payoutYen: 12_500 },
];

it('shows the total stake and return rate of the latest race', async () => {
  await renderAnalysis('Efficiency', BETS);

  expect(await drawChart()).toHaveAccessibilityValue({
    text: 'Arima Kinen, 145.3%, Dec\u00a027,\u00a02026\u00a0· Nakayama\u00a011R, ¥8,600 → ¥12,500',
  });
});

it('summarises the scatter for a screen reader', async () => {
  await renderAnalysis('Efficiency', BETS);

  expect(await drawChart()).toHaveAccessibleName(
    'Scatter plot of stake against return rate for 2 races.',
  );
});

it('names the race of a newly selected point', async () => {
  await renderAnalysis('Efficiency', BETS);

  await stepChart('decrement');

  expect(
    await screen.findByRole('button', { name: 'Show 1 bet: Tokyo 12R Japan Cup' }),
  ).toBeOnTheScreen();
});

it('says when a dot holds several races', async () => {
  await renderAnalysis('Efficiency', [{ raceId: '2026-japan-cup' }, {}]);

  expect(await findChartHeader()).toHaveTextContent(/1 of 2 · tap again/);
});

it('truncates a long race name, and never shrinks it', async () => {
  await renderAnalysis('Efficiency', [{ raceId: '2026-keisei-hai-autumn-handicap' }]);

  const { props } = await screen.findByText(/Keisei Hai Autumn Handicap$/);

  expect([props.numberOfLines, props.adjustsFontSizeToFit]).toEqual([1, undefined]);
});

it('names a whole day with its course', async () => {
  await renderAnalysis('Efficiency', [{ race: { raceNumber: null } }]);

  expect(await findChartHeader()).toHaveTextContent(/^Whole day.*2026 · Nakayama/);
});

it('says how many whole days it counts as races', async () => {
  await renderAnalysis('Efficiency', [...BETS, ...repeatBet(2, { race: { raceNumber: null } })]);

  expect(await screen.findByText('Counts 1 whole day as one race')).toBeOnTheScreen();
});

it.each([
  [10, 'Smaller stakes did better'],
  [9, 'Too few bets to compare'],
])('with %i smaller and 10 larger bets, says "%s"', async (smallBetCount, expectedTitle) => {
  await renderAnalysis('Efficiency', [
    ...repeatBet(smallBetCount, { raceId: '2026-japan-cup', stakeYen: 200, payoutYen: 300 }),
    ...repeatBet(10, { stakeYen: 500 }),
  ]);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
