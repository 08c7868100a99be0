import {
  calculateHitRate,
  calculateProfit,
  calculateReturnRate,
  EMPTY_TOTALS,
  sumTotals,
} from './totals';

const winningTotals = { betCount: 4, hitCount: 1, stakeYen: 1000, payoutYen: 2500 };
const losingTotals = { betCount: 2, hitCount: 0, stakeYen: 600, payoutYen: 0 };

describe('calculateProfit', () => {
  it('subtracts the stake from the payout', () => {
    expect(calculateProfit(winningTotals)).toBe(1500);
  });

  it('is negative for a loss', () => {
    expect(calculateProfit(losingTotals)).toBe(-600);
  });
});

describe('calculateReturnRate', () => {
  it('returns the payout as a percentage of the stake', () => {
    expect(calculateReturnRate(winningTotals)).toBe(250);
  });

  it('returns 0 when nothing paid out', () => {
    expect(calculateReturnRate(losingTotals)).toBe(0);
  });

  it('returns null when there is no stake', () => {
    expect(calculateReturnRate(EMPTY_TOTALS)).toBeNull();
  });
});

describe('calculateHitRate', () => {
  it('returns the hits as a percentage of the bets', () => {
    expect(calculateHitRate(winningTotals)).toBe(25);
  });

  it('returns null when there are no bets', () => {
    expect(calculateHitRate(EMPTY_TOTALS)).toBeNull();
  });
});

describe('sumTotals', () => {
  it('adds each field', () => {
    expect(sumTotals([winningTotals, losingTotals])).toEqual({
      betCount: 6,
      hitCount: 1,
      stakeYen: 1600,
      payoutYen: 2500,
    });
  });

  it('returns zeros for no groups', () => {
    expect(sumTotals([])).toEqual({ betCount: 0, hitCount: 0, stakeYen: 0, payoutYen: 0 });
  });
});
