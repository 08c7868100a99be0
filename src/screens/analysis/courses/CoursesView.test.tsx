import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { RACECOURSES } from '@/domain/masterData';
import {
  drawChart,
  findChartHeader,
  renderAnalysis,
  repeatBet,
} from '@test/screens/analysisActions';
import { pressButton } from '@test/screens/userActions';

const TOKYO_RACE_ID = '2026-japan-cup';

/** Ten lost bets at Nakayama, and ten at Tokyo of which one paid ¥20,000. */
function createBets({ otherTokyoPayoutYen }) {
  return [
    ...repeatBet(10, { stakeYen: 500 }),
    ...repeatBet(9, { raceId: TOKYO_RACE_ID, payoutYen: otherTokyoPayoutYen }),
    { raceId: TOKYO_RACE_ID, payoutYen: 20_000 },
  ];
}

it('selects the course with the largest stake at first', async () => {
  await renderAnalysis('Courses', createBets({ otherTokyoPayoutYen: 0 }));

  expect(await drawChart()).toHaveAccessibilityValue({
    text: 'Tokyo, 200.0%, ¥10,000 staked · +10,000',
  });
});

it('summarises the bubbles for a screen reader', async () => {
  await renderAnalysis('Courses', [{}]);

  expect(await drawChart()).toHaveAccessibleName(
    'Bubble chart of return rate and total stake for 1 course.',
  );
});

it.each([
  [500, 'Tokyo earned you the most'],
  [500, 'Nakayama cost you the most'],
  [500, '+14,500 over 10 bets, but one ticket explains it: the rest returned 50.0%.'],
  [1200, '+20,800 over 10 bets, and still 120.0% without your biggest win there.'],
])(
  'when the other Tokyo bets each paid %i, says "%s"',
  async (otherTokyoPayoutYen, expectedText) => {
    await renderAnalysis('Courses', createBets({ otherTokyoPayoutYen }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('calls no course profitable when every course lost', async () => {
  await renderAnalysis('Courses', [
    ...repeatBet(10, { stakeYen: 500 }),
    ...repeatBet(10, { raceId: TOKYO_RACE_ID }),
  ]);

  expect(await screen.findByText('You lost least at Nakayama')).toBeOnTheScreen();
});

it.each([
  ['best', 0],
  ['worst', 2000],
])('says that the %s course broke even when its profit is 0', async (_, tokyoPayoutYen) => {
  await renderAnalysis('Courses', [
    ...repeatBet(10, { payoutYen: 1000 }),
    ...repeatBet(10, { raceId: TOKYO_RACE_ID, payoutYen: tokyoPayoutYen }),
  ]);

  expect(await screen.findByText('You broke even at Nakayama')).toBeOnTheScreen();
});

it('limits its claim when a course with too few bets earned more than the best one', async () => {
  await renderAnalysis('Courses', [
    ...createBets({ otherTokyoPayoutYen: 0 }),
    { race: { courseId: 'kyoto' }, payoutYen: 5_000_000 },
  ]);

  expect(await screen.findByText('Among courses with 10+ bets')).toBeOnTheScreen();
});

it('names the profit that two courses with different return rates share', async () => {
  await renderAnalysis('Courses', [
    ...repeatBet(10, { stakeYen: 100 }),
    ...repeatBet(10, { raceId: TOKYO_RACE_ID, payoutYen: 900 }),
  ]);

  expect(
    await screen.findByText('The courses with at least 10 bets each stand at −1,000.'),
  ).toBeOnTheScreen();
});

describe('on the second page of eight courses', () => {
  beforeEach(async () => {
    const bets = RACECOURSES.slice(0, 8).map(({ id }, index) => ({
      race: { courseId: id },
      stakeYen: 100 * (index + 1),
    }));
    const { user } = await renderAnalysis('Courses', bets);
    await pressButton(user, 'Next courses');
  });

  it('labels a column for each of the four smaller stakes', async () => {
    const labels = (await drawChart()).findAllByType(SvgText).map((text) => text.props.children);

    expect(labels.slice(-4)).toEqual(['Niigata', 'Fukushima', 'Hakodate', 'Sapporo']);
  });

  it('selects the first visible course', async () => {
    expect(await findChartHeader()).toHaveTextContent(/^Niigata/);
  });
});
