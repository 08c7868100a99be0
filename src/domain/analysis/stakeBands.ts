import { findMaxBy } from '@/domain/extremes';
import { type BetTotals, sumTotals } from '@/domain/totals';
import { STAKE_LIMITS } from '@/domain/validation';

import { type Comparison, compareGroups, getGroupReturnRate } from './ranking';

/** Inclusive bounds on the total stake of a race. */
export interface StakeRange {
  minYen: number;
  maxYen?: number;
}

export interface StakeBand extends BetTotals {
  stakeRange: StakeRange;
}

const STAKE_RANGES: StakeRange[] = [
  { minYen: 0, maxYen: 900 },
  { minYen: 1000, maxYen: 2900 },
  { minYen: 3000, maxYen: 9900 },
  { minYen: 10_000, maxYen: 29_900 },
  { minYen: 30_000 },
];

/** Sums races by their total stake, smallest band first. Bands with no race are omitted. */
export function sumByStakeBand(races: readonly BetTotals[]): StakeBand[] {
  return STAKE_RANGES.map((stakeRange) => {
    const { minYen, maxYen = Infinity } = stakeRange;
    const bandRaces = races.filter(({ stakeYen }) => stakeYen >= minYen && stakeYen <= maxYen);
    return { stakeRange, ...sumTotals(bandRaces) };
  }).filter(({ betCount }) => betCount > 0);
}

function splitBands(bands: readonly StakeBand[], thresholdYen: number): [StakeBand, StakeBand] {
  const smallerBands = bands.filter(({ stakeRange }) => stakeRange.minYen < thresholdYen);
  const largerBands = bands.filter(({ stakeRange }) => stakeRange.minYen >= thresholdYen);
  return [
    {
      stakeRange: { minYen: 0, maxYen: thresholdYen - STAKE_LIMITS.step },
      ...sumTotals(smallerBands),
    },
    { stakeRange: { minYen: thresholdYen }, ...sumTotals(largerBands) },
  ];
}

/** Compares smaller with larger stakes, at the band boundary that divides the bets most evenly. */
export function compareStakes(bands: readonly StakeBand[]): Comparison<StakeBand> {
  const splits = bands.map(({ stakeRange }) => splitBands(bands, stakeRange.minYen));
  const mostEvenSplit = findMaxBy(splits, ([smaller, larger]) =>
    Math.min(smaller.betCount, larger.betCount),
  );
  return compareGroups(mostEvenSplit ?? [], getGroupReturnRate);
}
