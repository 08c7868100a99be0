import { screen } from '@testing-library/react-native';

import { drawChart, repeatBet, stepChart } from '@test/screens/analysisActions';
import { selectCriterion } from '@test/screens/betListActions';
import { renderBreakdown } from '@test/screens/breakdownActions';
import { openTab, pressButton, selectPeriod } from '@test/screens/userActions';

const BOX = { method: 'box', numbers: [1, 4, 9] };

/** 12R lost ¥3,000 and 3R earned ¥500. One lost bet has no race number. */
const BETS = [
  ...repeatBet(2, { race: { raceNumber: 12 }, stakeYen: 1500 }),
  { race: { raceNumber: 3 }, payoutYen: 1500 },
  { race: { raceNumber: null, surface: null, distanceM: null }, stakeYen: 200 },
];

function listRowTitles() {
  return screen
    .getAllByRole('button', { name: /, profit .* return rate/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('selects the group that cost most at first', async () => {
  await renderBreakdown('Race number', BETS);

  expect(await drawChart()).toHaveAccessibilityValue({
    text: '12R, −3,000, ¥3,000 a race · 1 race',
  });
});

it('lets a screen reader step to another bar', async () => {
  await renderBreakdown('Race number', BETS);

  await stepChart('decrement');

  expect(await drawChart()).toHaveAccessibilityValue({ text: '3R, +500, ¥1,000 a race · 1 race' });
});

it('lists the groups from the largest loss, and then the excluded bets', async () => {
  await renderBreakdown('Race number', BETS);
  await drawChart();

  expect(listRowTitles()).toEqual(['12R', '3R', 'No race number']);
});

it('lists the groups from the largest profit when none lost', async () => {
  await renderBreakdown('Race number', [
    { race: { raceNumber: 3 }, payoutYen: 1500 },
    { race: { raceNumber: 12 }, payoutYen: 4000 },
  ]);
  await drawChart();

  expect(listRowTitles()).toEqual(['12R', '3R']);
});

it('states how many bets the chart leaves out', async () => {
  await renderBreakdown('Race number', BETS);

  expect(await screen.findByText('Leaves out 1 bet with no race number')).toBeOnTheScreen();
});

describe('with a whole day', () => {
  const wholeDayBet = { race: { raceNumber: null }, stakeYen: 20_000 };

  it('leaves it out of the stake per race', async () => {
    await renderBreakdown('Weekday', [wholeDayBet, { stakeYen: 600 }]);

    expect(await drawChart()).toHaveAccessibilityValue({
      text: 'Sunday, −20,600, ¥600 a race · 1 race',
    });
  });

  it('says that the stake per race leaves it out', async () => {
    await renderBreakdown('Weekday', [wholeDayBet, { stakeYen: 600 }]);

    expect(await screen.findByText('Stake per race leaves out 1 whole day')).toBeOnTheScreen();
  });

  it('gives no stake per race when the group has no race', async () => {
    await renderBreakdown('Weekday', [wholeDayBet]);

    expect(await drawChart()).toHaveAccessibilityValue({
      text: 'Sunday, −20,000, ¥20,000 on 1 whole day',
    });
  });
});

it.each([
  ['Class', {}, 'G1'],
  ['Class', { race: { raceClass: 'maiden' } }, 'Maiden'],
  ['Surface', { race: { surface: 'dirt' } }, 'Dirt'],
  ['Method', { betType: 'quinella', selection: BOX }, 'Box'],
  ['JRA or NAR', { race: { courseId: 'oi' } }, 'NAR'],
  ['Weekday', {}, 'Sunday'],
])('by %s, names the group of %j "%s"', async (dimensionTitle, bet, expectedTitle) => {
  await renderBreakdown(dimensionTitle, [bet]);
  await drawChart();

  expect(listRowTitles()).toEqual([expectedTitle]);
});

it.each([
  [/^12R, profit/, 2],
  [/^No race number, profit/, 1],
])('lists the bets of the row %s', async (rowName, expectedCount) => {
  const { user } = await renderBreakdown('Race number', BETS);

  await pressButton(user, rowName);

  expect(await screen.findAllByRole('button', { name: /Nakayama/ })).toHaveLength(expectedCount);
});

it('returns from a list of bets to the same dimension', async () => {
  const { user } = await renderBreakdown('Weekday', BETS);
  await pressButton(user, /^Sunday, profit/);

  await pressButton(user, 'Back');

  expect(await screen.findByRole('tab', { name: 'Weekday' })).toBeSelected();
});

it('follows the shared period', async () => {
  const { user } = await renderBreakdown('Race number', BETS);

  await selectPeriod(user, 'This month');

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});

it('follows the shared filter', async () => {
  const { user } = await renderBreakdown('Race number', BETS);

  await selectCriterion(user, 'Result', 'Hit');
  await screen.findByText('Only one group: 3R');

  expect(listRowTitles()).toEqual(['3R']);
});

it('shows an error when the query of a dimension fails', async () => {
  const { user, faultInjector } = await renderBreakdown('Race number', BETS);
  await drawChart();
  faultInjector.failOnSql(/AS surface/);

  await openTab(user, 'Surface');

  expect(await screen.findByText('Could not load your records')).toBeOnTheScreen();
});
