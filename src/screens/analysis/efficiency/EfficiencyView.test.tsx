import { screen } from '@testing-library/react-native';

import { drawChart, renderAnalysis, repeatBet, stepChart } from '@test/screens/analysisActions';

const BETS = [
  { raceId: '2026-japan-cup', stakeYen: 500 },
  { stakeYen: 3600 },
  { stakeYen: 5000, payoutYen: 12_500 },
];

it('shows the total stake and return rate of the latest race', async () => {
  await renderAnalysis('Efficiency', BETS);

  expect(await drawChart()).toHaveAccessibilityValue({
    text: 'Arima Kinen, 145.3%, Dec 27, 2026 · ¥8,600\u00a0→\u00a0¥12,500',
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

  expect(await screen.findByRole('button', { name: 'Show 1 bet: Japan Cup' })).toBeOnTheScreen();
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
