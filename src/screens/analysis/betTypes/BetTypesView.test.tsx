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

it('acceptance 6: a lost trifecta has a hit rate of 0%', async () => {
  await renderAnalysis('Bet types', BETS);

  expect(await findChartHeader()).toHaveTextContent(/^Trifecta.*Hit rate 0\.0%/);
});

it('acceptance 6: a win that paid out has a hit rate of 100%', async () => {
  await renderAnalysis('Bet types', BETS);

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

it('explains the mark on a return rate above 300%', async () => {
  await renderAnalysis('Bet types', [{ payoutYen: 3010 }]);

  expect(await screen.findByText('▲ Above 300%')).toBeOnTheScreen();
});

it('ends the scale at 100% when every type lost', async () => {
  await renderAnalysis('Bet types', [{ payoutYen: 750 }]);

  expect(await screen.findByText('Return rate 0–100%')).toBeOnTheScreen();
});

it('ranks the bet types by profit', async () => {
  await renderAnalysis('Bet types', [
    { betType: 'win', stakeYen: 100, payoutYen: 900 },
    { betType: 'trifecta', payoutYen: 2500 },
  ]);

  const rows = await screen.findAllByRole('button', { name: /, profit / });

  expect(rows[0]).toHaveAccessibleName(/^Trifecta/);
});

it("shows JRA's payout rate beside a type's figures", async () => {
  await renderAnalysis('Bet types', [{ betType: 'win5', payoutYen: 2500 }]);

  expect(await screen.findByRole('button', { name: /^WIN5, / })).toHaveAccessibleName(
    'WIN5, profit +1,500, 1 bet, ¥1,000 staked, hit rate 100.0%, return rate 250.0%, JRA 70.0%',
  );
});

it.each(['bracket_exacta', 'other'])('gives no JRA payout rate for %s', async (betType) => {
  await renderAnalysis('Bet types', [{ betType }]);

  expect(await screen.findByText('They returned 0.0% over 1 bet.')).toBeOnTheScreen();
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
