import { screen } from '@testing-library/react-native';

import {
  drawChart,
  findChartHeader,
  renderAnalysis,
  stepChart,
} from '@test/screens/analysisActions';

const BETS = [
  { betType: 'trifecta', stakeYen: 3600 },
  { betType: 'win', payoutYen: 2500 },
];

it('acceptance 6: a lost trifecta has a hit rate of 0% and a paid win 100%', async () => {
  await renderAnalysis('Bet types', BETS);
  expect(await findChartHeader()).toHaveTextContent(/^Trifecta.*Hit rate 0\.0%/);

  await stepChart('decrement');

  expect(await findChartHeader()).toHaveTextContent(/^Win.*Hit rate 100\.0%/);
});

it('summarises the radar for a screen reader', async () => {
  await renderAnalysis('Bet types', BETS);

  expect(await drawChart()).toHaveAccessibleName(
    'Radar chart of return rate and hit rate for 2 bet types.',
  );
});

it('shows the exact value of a return rate above 300%', async () => {
  await renderAnalysis('Bet types', [{ stakeYen: 100, payoutYen: 5_000_000 }]);

  expect(await findChartHeader()).toHaveTextContent(/5,000,000\.0%/);
});

it("ranks the bet types by return rate, beside JRA's payout rate", async () => {
  await renderAnalysis('Bet types', [{ betType: 'win' }, { betType: 'trifecta', payoutYen: 2500 }]);

  const rows = await screen.findAllByRole('button', { name: /JRA/ });

  expect(rows[0]).toHaveAccessibleName(
    'Trifecta, 1 bet, profit +1,500, hit rate 100.0%, return rate 250.0%, JRA 72.5%',
  );
});

it.each([
  [2500, 'Trifecta bets cost you ¥3,600'],
  [9000, 'Win bets earned you ¥8,000'],
])(
  'names the type with the largest result when the win pays %i',
  async (payoutYen, expectedTitle) => {
    await renderAnalysis('Bet types', [BETS[0], { payoutYen }]);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);
