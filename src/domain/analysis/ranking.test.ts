import { createTestTotals } from '@test/domain/testTotals';

import { compareGroups, getGroupReturnRate, sortByProfit } from './ranking';

function compareReturnRates(groups) {
  return compareGroups(groups.map(createTestTotals), getGroupReturnRate);
}

describe('sortByProfit', () => {
  it('ranks by profit, not by return rate', () => {
    const groups = [
      { stakeYen: 100, payoutYen: 300 },
      { stakeYen: 10_000, payoutYen: 15_000 },
    ];

    expect(sortByProfit(groups).map((group) => group.stakeYen)).toEqual([10_000, 100]);
  });

  it('ranks the higher return rate first when the profits are equal', () => {
    const groups = [
      { stakeYen: 1000, payoutYen: 0 },
      { stakeYen: 10_000, payoutYen: 9000 },
    ];

    expect(sortByProfit(groups).map((group) => group.stakeYen)).toEqual([10_000, 1000]);
  });
});

describe('compareGroups', () => {
  it('compares groups of 10 bets', () => {
    expect(
      compareReturnRates([
        { betCount: 10, payoutYen: 400 },
        { betCount: 10, payoutYen: 900 },
      ]),
    ).toMatchObject({
      best: { payoutYen: 900 },
      worst: { payoutYen: 400 },
    });
  });

  it('makes no comparison when one side has 9 bets', () => {
    expect(compareReturnRates([{ betCount: 50 }, { betCount: 9, payoutYen: 900 }])).toEqual({
      kind: 'tooFewBets',
    });
  });

  it('excludes a group of 9 bets even when it has the best result', () => {
    expect(
      compareReturnRates([
        { betCount: 10 },
        { betCount: 10, payoutYen: 900 },
        { betCount: 9, payoutYen: 90_000 },
      ]),
    ).toMatchObject({ best: { payoutYen: 900 }, hasExcludedOutlier: true });
  });

  it('reports no outlier when the excluded group is between the best and the worst', () => {
    const comparison = compareReturnRates([
      { betCount: 10 },
      { betCount: 10, payoutYen: 900 },
      { betCount: 9, payoutYen: 500 },
    ]);

    expect(comparison.hasExcludedOutlier).toBe(false);
  });

  it('names no best group when the results are equal', () => {
    expect(compareReturnRates([{ betCount: 10 }, { betCount: 20 }]).kind).toBe('equal');
  });
});
