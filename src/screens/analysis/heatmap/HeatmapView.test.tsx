import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { RACECOURSES } from '@/domain/masterData';
import { findChartHeader, renderAnalysis, repeatBet } from '@test/screens/analysisActions';
import { pressButton, selectOption } from '@test/screens/userActions';

const SHORT_BET = { race: { courseId: 'tokyo', raceNumber: 1, distanceM: 1400 }, payoutYen: 2500 };
const LONG_BET = { race: { courseId: 'tokyo', raceNumber: 2, distanceM: 2400 }, stakeYen: 600 };

function findCell(title) {
  return screen.findByRole('radio', { name: new RegExp(`^${title},`) });
}

async function findCellTexts(title) {
  return (await findCell(title)).findAllByType(SvgText).map((text) => text.props.children);
}

it('acceptance 7: bets at 1,400 m and 2,400 m colour the short and long cells and leave the medium cell grey', async () => {
  await renderAnalysis('Heatmap', [SHORT_BET, LONG_BET]);

  expect(await findCell('Tokyo · Short')).toHaveStyle({ backgroundColor: 'rgba(18, 128, 84, 1)' });
  expect(await findCell('Tokyo · Medium')).toHaveStyle({ backgroundColor: '#45454D' });
  expect(await findCell('Tokyo · Long')).toHaveStyle({ backgroundColor: 'rgba(184, 62, 58, 1)' });
});

it('shows the number of bets behind the rate of a cell', async () => {
  await renderAnalysis('Heatmap', repeatBet(3, SHORT_BET));

  expect(await findCellTexts('Tokyo · Short')).toEqual(['250.0%', '3 bets']);
});

it('shows "—" in a cell with no stake', async () => {
  await renderAnalysis('Heatmap', [SHORT_BET]);

  expect(await findCellTexts('Tokyo · Medium')).toEqual(['—']);
});

it('shows the values of a pressed cell in the header', async () => {
  const { user } = await renderAnalysis('Heatmap', [SHORT_BET, LONG_BET]);

  await user.press(await findCell('Tokyo · Long'));

  expect(await findChartHeader()).toHaveTextContent(/^Tokyo · Long0\.0%.*−600/);
});

it('switches the cells to the hit rate', async () => {
  const { user } = await renderAnalysis('Heatmap', [SHORT_BET]);

  await selectOption(user, 'Hit rate');

  expect(await findCellTexts('Tokyo · Short')).toEqual(['100.0%', '1 bet']);
});

it.each(['Strongest: Tokyo · Short', 'Weakest: Tokyo · Long'])(
  'says "%s"',
  async (expectedTitle) => {
    await renderAnalysis('Heatmap', [...repeatBet(10, SHORT_BET), ...repeatBet(10, LONG_BET)]);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('counts the bets on races with no distance in a note', async () => {
  await renderAnalysis('Heatmap', [SHORT_BET, ...repeatBet(3, { race: { distanceM: null } })]);

  expect(
    await screen.findByRole('button', {
      name: '1 race has no distance, 3 bets, profit −3,000. Add its distance.',
    }),
  ).toBeOnTheScreen();
});

it.each([
  [1050, 'Tokyo · Short, 105.0%, 1 bet, In profit'],
  [870, 'Tokyo · Short, 87.0%, 1 bet'],
])('marks a cell that paid %i on ¥1,000 only when it is in profit', async (payoutYen, name) => {
  await renderAnalysis('Heatmap', [{ ...SHORT_BET, payoutYen }]);

  expect(await findCell('Tokyo · Short')).toHaveAccessibleName(name);
});

it.each([
  [{ surface: 'jump', distanceM: 3000 }, '2 bets on jump races'],
  [{ raceNumber: null, surface: null, distanceM: null }, '2 bets on no single race'],
])('states the bets that it leaves out for a race with %j', async (race, expectedText) => {
  await renderAnalysis('Heatmap', [SHORT_BET, ...repeatBet(2, { race })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists the bets on races with no surface beside turf and dirt', async () => {
  await renderAnalysis('Heatmap', [SHORT_BET, ...repeatBet(2, { race: { surface: null } })]);

  expect(
    await screen.findByRole('button', { name: /^Surface unknown, .*2 bets/ }),
  ).toBeOnTheScreen();
});

it('shows the page of the selected cell after the courses change order', async () => {
  const bets = RACECOURSES.slice(0, 8).flatMap(({ id: courseId }, index) => [
    { race: { courseId, date: '2026-12-26' }, stakeYen: 1000 * (8 - index) },
    { race: { courseId, date: '2027-01-05' }, stakeYen: 100 * (index + 1) },
  ]);
  const { user } = await renderAnalysis('Heatmap', bets);
  await user.press(await findCell('Hakodate · Medium'));

  await selectOption(user, 'This year');

  expect(await findCell('Hakodate · Medium')).toHaveAccessibleName(/, 1 bet$/);
});

describe('on the second page of eight courses', () => {
  beforeEach(async () => {
    const bets = RACECOURSES.slice(0, 8).map(({ id }, index) => ({
      race: { courseId: id },
      stakeYen: 100 * (index + 1),
    }));
    const { user } = await renderAnalysis('Heatmap', bets);
    await pressButton(user, 'Next courses');
  });

  it('shows the course with the smallest stake', async () => {
    expect(await findCell('Sapporo · Medium')).toBeOnTheScreen();
  });

  it('selects a cell of the first visible course', async () => {
    expect(await findCell('Niigata · Medium')).toBeChecked();
  });
});
