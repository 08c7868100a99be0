export interface Amounts {
  stakeYen: number;
  payoutYen: number;
}

export interface BetTotals extends Amounts {
  betCount: number;
  /** The number of bets with payoutYen > 0. */
  hitCount: number;
}

export const EMPTY_TOTALS: BetTotals = { betCount: 0, hitCount: 0, stakeYen: 0, payoutYen: 0 };

export function calculateProfit({ stakeYen, payoutYen }: Amounts): number {
  return payoutYen - stakeYen;
}

/** Returns the yen paid out for each 100 yen staked. With no stake the rate is null. */
export function calculateReturnRate({ stakeYen, payoutYen }: Amounts): number | null {
  return stakeYen === 0 ? null : (payoutYen * 100) / stakeYen;
}

/** Returns the hits for each 100 bets. With no bets the rate is null. */
export function calculateHitRate({ betCount, hitCount }: BetTotals): number | null {
  return betCount === 0 ? null : (hitCount * 100) / betCount;
}

export function sumTotals(groups: readonly BetTotals[]): BetTotals {
  const sum = { ...EMPTY_TOTALS };
  for (const group of groups) {
    sum.betCount += group.betCount;
    sum.hitCount += group.hitCount;
    sum.stakeYen += group.stakeYen;
    sum.payoutYen += group.payoutYen;
  }
  return sum;
}
