import type { BetType } from '@/domain/bet';

/** The percentage of each pool that JRA pays back, in force since 2014. NAR's rates differ. */
export const JRA_PAYOUT_RATES: Partial<Record<BetType, number>> = {
  win: 80,
  place: 80,
  bracket_quinella: 77.5,
  quinella: 77.5,
  quinella_place: 77.5,
  exacta: 75,
  trio: 75,
  trifecta: 72.5,
  win5: 70,
};
