import { createTestTotals } from '@test/domain/testTotals';

import { assessWinImpact } from './biggestWin';

const BIGGEST_WIN = { stakeYen: 1000, payoutYen: 6000 };

function assessWithTotalPayout(payoutYen) {
  return assessWinImpact({ betCount: 20, hitCount: 5, stakeYen: 20_000, payoutYen }, BIGGEST_WIN);
}

it('removes both the stake and the payout of the biggest win', () => {
  expect(assessWithTotalPayout(30_000).remainingTotals).toEqual({
    betCount: 19,
    hitCount: 4,
    stakeYen: 19_000,
    payoutYen: 24_000,
  });
});

it('gives the share of the profit when the other bets also made one', () => {
  expect(assessWithTotalPayout(30_000)).toMatchObject({
    kind: 'partOfProfit',
    profitPercentage: 50,
  });
});

it('attributes all the profit to the win when the other bets only broke even', () => {
  expect(assessWithTotalPayout(25_000).kind).toBe('allOfProfit');
});

it('gives the profit of the win when the total is a loss', () => {
  expect(assessWithTotalPayout(12_000)).toMatchObject({ kind: 'noProfit', winProfitYen: 5000 });
});

it('has no remaining totals when the win is the only bet', () => {
  expect(assessWinImpact(createTestTotals(BIGGEST_WIN), BIGGEST_WIN)).toEqual({ kind: 'onlyBet' });
});

it('reports that no bet made a profit', () => {
  expect(assessWinImpact(createTestTotals(), null)).toEqual({ kind: 'noWin' });
});
