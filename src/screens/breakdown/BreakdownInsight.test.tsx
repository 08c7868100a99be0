import { screen } from '@testing-library/react-native';

import { repeatBet } from '@test/screens/analysisActions';
import { renderBreakdown } from '@test/screens/breakdownActions';

function createRaceBets(raceNumber, bet, betCount = 10) {
  return repeatBet(betCount, { race: { raceNumber }, ...bet });
}

const SMALL_LOSS = createRaceBets(1, { stakeYen: 100, payoutYen: 90 });
const LARGE_LOSS = createRaceBets(12, { stakeYen: 300, payoutYen: 150 });

it('names the group that cost most', async () => {
  await renderBreakdown('Race number', [...SMALL_LOSS, ...LARGE_LOSS]);

  expect(await screen.findByText('12R cost you most')).toBeOnTheScreen();
});

it('compares the group that cost most with the others', async () => {
  await renderBreakdown('Race number', [...SMALL_LOSS, ...LARGE_LOSS]);

  expect(await screen.findByText(/^You staked/)).toHaveTextContent(
    'You staked ¥3,000 a race, 3.0 times your ¥1,000 on other races. ' +
      'Without those 10 bets, your return rate is 90.0% instead of 60.0%.',
  );
});

it('compares no stake per race when the group that cost most has only whole days', async () => {
  const saturdayBets = repeatBet(10, { race: { date: '2026-12-26', raceNumber: null } });

  await renderBreakdown('Weekday', [...SMALL_LOSS, ...saturdayBets]);

  expect(await screen.findByText(/Without those/)).toHaveTextContent(
    'Without those 10 bets, your return rate is 90.0% instead of 8.2%.',
  );
});

it.each([
  [
    'a stake that was no larger',
    [...SMALL_LOSS, ...createRaceBets(12, { stakeYen: 100 })],
    /^You staked ¥1,000 a race, against ¥1,000 on other races\./,
  ],
  [
    'a history with no losing group',
    [...createRaceBets(1, { payoutYen: 1100 }), ...createRaceBets(5, { payoutYen: 2000 })],
    '5R earned you most',
  ],
  [
    'a winning history with one losing group',
    [...SMALL_LOSS, ...createRaceBets(5, { payoutYen: 2000 })],
    '1R cost you most',
  ],
  [
    'two equal largest losses',
    [...SMALL_LOSS, ...createRaceBets(11, {}), ...createRaceBets(12, {})],
    '11R tied for your biggest loss',
  ],
  [
    'a larger loss on fewer than 10 bets',
    [...SMALL_LOSS, ...LARGE_LOSS, ...createRaceBets(5, { stakeYen: 9000 }, 1)],
    'Among race numbers with 10+ bets',
  ],
  [
    'groups with equal profits',
    [...createRaceBets(11, {}), ...createRaceBets(12, {})],
    'Level on profit',
  ],
  ['one group of 10 bets', [...LARGE_LOSS, ...createRaceBets(1, {}, 9)], 'Too few bets to compare'],
  ['a single group', LARGE_LOSS, 'Only one group: 12R'],
  ['no group', createRaceBets(null, {}, 1), 'None of these bets is on a race with a number.'],
])('has a true sentence for %s', async (_description, bets, expectedText) => {
  await renderBreakdown('Race number', bets);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
