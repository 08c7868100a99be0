import type { DatedTotals } from '@/domain/analysis/profitSeries';
import { shiftDate } from '@/domain/dates';
import type { BetTotals } from '@/domain/totals';

/** Returns the totals of a group: by default one lost ¥1,000 bet. A payout counts as one hit. */
export function createTestTotals({
  betCount = 1,
  stakeYen = 1000,
  payoutYen = 0,
  hitCount = payoutYen > 0 ? 1 : 0,
}: Partial<BetTotals> = {}): BetTotals {
  return { betCount, hitCount, stakeYen, payoutYen };
}

/** Returns one ¥10,000 bet a day from 2026-01-01, with each of profitsYen in turn. */
export function createDailyTotals(profitsYen: readonly number[]): DatedTotals[] {
  return profitsYen.map((profitYen, index) => ({
    date: shiftDate('2026-01-01', index),
    ...createTestTotals({ stakeYen: 10_000, payoutYen: 10_000 + profitYen }),
  }));
}
