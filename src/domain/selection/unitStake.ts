import { type IntegerLimits, STAKE_LIMITS } from '@/domain/validation';

/** Returns the equal share of stakeYen for each combination, or null when that is no valid stake. */
export function calculateUnitStake(stakeYen: number, combinationCount: number): number | null {
  const unitStakeYen = stakeYen / combinationCount;
  return unitStakeYen >= STAKE_LIMITS.min && unitStakeYen % STAKE_LIMITS.step === 0
    ? unitStakeYen
    : null;
}

/** Returns the limits on the stake of each combination that keep their total a valid stake. */
export function getUnitStakeLimits(combinationCount: number): IntegerLimits {
  const { max, step } = STAKE_LIMITS;
  return { ...STAKE_LIMITS, max: Math.floor(max / Math.max(combinationCount, 1) / step) * step };
}

/** Returns the next valid stake above or below unitStakeYen, which can itself be invalid. */
export function stepUnitStake(
  unitStakeYen: number,
  direction: 1 | -1,
  { min, max, step }: IntegerLimits,
): number {
  const stepCount =
    direction === 1 ? Math.floor(unitStakeYen / step) + 1 : Math.ceil(unitStakeYen / step) - 1;
  return Math.min(Math.max(stepCount * step, min), max);
}
