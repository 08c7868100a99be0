import { screen } from '@testing-library/react-native';

import { findChartHeader, renderAnalysis } from '@test/screens/analysisActions';
import { pressButton } from '@test/screens/userActions';

// The two bets differ in every grouping: month, bet type, stake band, course, distance and surface.
const BETS = [
  { raceId: '2026-february-stakes', betType: 'trio', stakeYen: 500 },
  { raceId: '2026-arima-kinen', betType: 'win', stakeYen: 5000, payoutYen: 12_500 },
];

async function expectOnlyRace(expectedName) {
  const rows = await screen.findAllByRole('button', { name: /^(Arima Kinen|February Stakes),/ });
  expect(rows).toHaveLength(1);
  expect(rows[0]).toHaveTextContent(expectedName, { exact: false });
}

it.each(['Profit', 'Bet types', 'Efficiency', 'Courses', 'Heatmap'])(
  'opens the bets of the selected point in %s',
  async (viewTitle) => {
    const { user } = await renderAnalysis(viewTitle, BETS);

    await user.press(await findChartHeader());

    await expectOnlyRace('Arima Kinen');
  },
);

it.each([
  ['February 2026', 'Profit'],
  ['Worst day', 'Profit'],
  ['Trio', 'Bet types'],
  ['Under ¥1,000', 'Efficiency'],
  ['Tokyo', 'Courses'],
  ['Short', 'Heatmap'],
  ['Dirt', 'Heatmap'],
])('opens the bets of the row "%s" in %s', async (rowTitle, viewTitle) => {
  const { user } = await renderAnalysis(viewTitle, BETS);

  await pressButton(user, new RegExp(`^${rowTitle}`));

  await expectOnlyRace('February Stakes');
});

it('lists every bet again when the filter is removed', async () => {
  const { user } = await renderAnalysis('Courses', BETS);
  await pressButton(user, /^Tokyo,/);

  await pressButton(user, /^Remove.*Tokyo/);

  expect(await screen.findByRole('button', { name: /^Arima Kinen,/ })).toBeOnTheScreen();
});
