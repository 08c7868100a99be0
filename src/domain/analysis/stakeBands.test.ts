import { createTestTotals } from '@test/domain/testTotals';

import { compareStakes, sumByStakeBand } from './stakeBands';

it.each([
  [900, 0],
  [1000, 1000],
  [2900, 1000],
  [3000, 3000],
  [9900, 3000],
  [10_000, 10_000],
  [29_900, 10_000],
  [30_000, 30_000],
])('puts a race with a stake of %i in the band from %i', (stakeYen, expectedMinYen) => {
  expect(sumByStakeBand([createTestTotals({ stakeYen })])).toMatchObject([
    { stakeRange: { minYen: expectedMinYen } },
  ]);
});

it('compares stakes at the boundary that divides the bets most evenly', () => {
  const bands = sumByStakeBand([
    createTestTotals({ betCount: 10, stakeYen: 2000, payoutYen: 9000 }),
    createTestTotals({ betCount: 12, stakeYen: 5000 }),
    createTestTotals({ betCount: 20, stakeYen: 20_000 }),
  ]);

  expect(compareStakes(bands)).toMatchObject({
    best: { stakeRange: { minYen: 0, maxYen: 9900 }, betCount: 22 },
    worst: { stakeRange: { minYen: 10_000 }, betCount: 20 },
  });
});

it('makes no comparison when every race is in one band', () => {
  const bands = sumByStakeBand([createTestTotals({ betCount: 40, stakeYen: 4000 })]);

  expect(compareStakes(bands)).toEqual({ kind: 'tooFewBets' });
});
