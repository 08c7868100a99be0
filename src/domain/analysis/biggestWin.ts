import { type Amounts, type BetTotals, calculateProfit } from '@/domain/totals';

/**
 * How much of a group's result comes from its most profitable bet.
 * remainingTotals are the totals of the group without that bet.
 */
export type WinImpact =
  | { kind: 'noWin' | 'onlyBet' }
  | { kind: 'noProfit'; remainingTotals: BetTotals; winProfitYen: number }
  | { kind: 'allOfProfit'; remainingTotals: BetTotals }
  | { kind: 'partOfProfit'; remainingTotals: BetTotals; profitPercentage: number };

/** biggestWin is the most profitable of the bets in totals, or null when none made a profit. */
export function assessWinImpact(totals: BetTotals, biggestWin: Amounts | null): WinImpact {
  if (!biggestWin) {
    return { kind: 'noWin' };
  }
  if (totals.betCount === 1) {
    return { kind: 'onlyBet' };
  }
  const winProfitYen = calculateProfit(biggestWin);
  const remainingTotals = {
    betCount: totals.betCount - 1,
    hitCount: totals.hitCount - 1,
    stakeYen: totals.stakeYen - biggestWin.stakeYen,
    payoutYen: totals.payoutYen - biggestWin.payoutYen,
  };
  const profitYen = calculateProfit(totals);
  if (profitYen <= 0) {
    return { kind: 'noProfit', remainingTotals, winProfitYen };
  }
  return winProfitYen >= profitYen
    ? { kind: 'allOfProfit', remainingTotals }
    : { kind: 'partOfProfit', remainingTotals, profitPercentage: (winProfitYen * 100) / profitYen };
}
