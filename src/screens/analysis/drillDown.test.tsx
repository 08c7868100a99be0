import { screen } from '@testing-library/react-native';

import { findChartHeader, renderAnalysis, stepChart } from '@test/screens/analysisActions';
import { searchBets } from '@test/screens/betListActions';
import { fillField, openTab, pickDate, pressButton, selectOption } from '@test/screens/userActions';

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

it.each(['Bet types', 'Efficiency', 'Courses', 'Heatmap'])(
  'opens the bets of the selected point in %s',
  async (viewTitle) => {
    const { user } = await renderAnalysis(viewTitle, BETS);

    await user.press(await findChartHeader());

    await expectOnlyRace('Arima Kinen');
  },
);

it('opens the bets of the selected day in Profit', async () => {
  const { user } = await renderAnalysis('Profit', BETS);
  await stepChart('decrement');

  await user.press(await findChartHeader());

  await expectOnlyRace('Arima Kinen');
});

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

it('returns to the same view and point on Back', async () => {
  const { user } = await renderAnalysis('Courses', BETS);
  await stepChart('increment');
  await user.press(await findChartHeader());

  await pressButton(user, 'Back');

  expect(await findChartHeader()).toHaveTextContent(/^Tokyo/);
});

it('keeps its filter after a bet is edited', async () => {
  const { user } = await renderAnalysis('Courses', BETS);
  await pressButton(user, /^Tokyo,/);
  await pressButton(user, /^February Stakes,/);

  await fillField(user, 'Payout', '900');
  await pressButton(user, 'Save');

  await expectOnlyRace('February Stakes');
});

it('ignores the search of the Bets tab', async () => {
  const { user } = await renderAnalysis('Courses', BETS);
  await openTab(user, 'Bets');
  await searchBets(user, 'Arima');
  await screen.findByLabelText('Bets 1');
  await openTab(user, 'Analysis');

  await pressButton(user, /^Tokyo,/);

  await expectOnlyRace('February Stakes');
});

it('says so when an edit leaves it with no bets', async () => {
  const { user } = await renderAnalysis('Bet types', BETS);
  await pressButton(user, /^Trio,/);
  await pressButton(user, /^February Stakes,/);

  await selectOption(user, 'Win');
  await pressButton(user, 'Save');

  expect(await screen.findByText('These bets were changed or deleted.')).toBeOnTheScreen();
});

it('opens the bets from the peak to the trough of the maximum drawdown', async () => {
  const { user } = await renderAnalysis('Profit', [
    { race: { date: '2026-12-05' }, payoutYen: 5000 },
    { race: { date: '2026-12-06' } },
    { race: { date: '2026-12-12' } },
    { race: { date: '2026-12-13' }, payoutYen: 1500 },
  ]);

  await pressButton(user, /^Max drawdown ¥2,000/);

  expect(await screen.findByLabelText('Bets 2')).toBeOnTheScreen();
});

it.each([
  ['Dec 12 – Dec 13, 2026', 'Profit'],
  ['Win', 'Bet types'],
  ['¥1,000–¥2,900', 'Efficiency'],
  ['Nakayama', 'Courses'],
  ['Medium', 'Heatmap'],
])(
  'keeps the row "%s" in %s within a custom period that cuts a month',
  async (rowTitle, viewTitle) => {
    const dates = ['2026-12-05', '2026-12-12', '2026-12-13', '2026-12-20'];
    const { user } = await renderAnalysis(
      viewTitle,
      dates.map((date) => ({ race: { date } })),
    );
    await selectOption(user, 'Custom');
    await pickDate(user, 'From', '2026-12-12');
    await pickDate(user, 'To', '2026-12-13');
    await pressButton(user, 'Apply');

    await pressButton(user, new RegExp(`^${rowTitle}, profit −2,000, 2 bets`));

    expect(await screen.findByLabelText('Bets 2')).toBeOnTheScreen();
  },
);
