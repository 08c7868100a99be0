import type { Breakdown, BreakdownGroup, GroupValue } from './breakdown';

/** The part of a group that is on whole days, whose number of races is unknown. */
export interface WholeDayGroup {
  value: GroupValue;
  dayCount: number;
  stakeYen: number;
}

export interface BreakdownReport extends Breakdown {
  wholeDays: WholeDayGroup[];
}

export interface RaceStake {
  raceCount: number;
  /** Rounded to whole yen. */
  stakePerRaceYen: number;
}

/** Returns the stake per race of groups without their whole days, or null when no race remains. */
export function calculateRaceStake(
  groups: readonly BreakdownGroup[],
  wholeDays: readonly WholeDayGroup[],
): RaceStake | null {
  let raceCount = 0;
  let stakeYen = 0;
  for (const group of groups) {
    const wholeDayGroup = wholeDays.find(({ value }) => value === group.value);
    raceCount += group.raceCount - (wholeDayGroup?.dayCount ?? 0);
    stakeYen += group.stakeYen - (wholeDayGroup?.stakeYen ?? 0);
  }
  return raceCount === 0 ? null : { raceCount, stakePerRaceYen: Math.round(stakeYen / raceCount) };
}
