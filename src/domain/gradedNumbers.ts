import { getBundledRaceNumber } from './masterData';
import type { Race } from './race';
import type { RaceReference } from './raceReference';

/** The number of a meeting's main race, which more than nine in ten graded races are. */
const MAIN_RACE_NUMBER = 11;

/** Returns the number that a master race had in the year before, else 11. */
export function suggestRaceNumber({ id, date }: Pick<Race, 'id' | 'date'>): number {
  const previousYearId = `${Number(date.slice(0, 4)) - 1}${id.slice(4)}`;
  return getBundledRaceNumber(previousYearId) ?? MAIN_RACE_NUMBER;
}

/** Returns true for a master race whose number the user may supply or change. */
export function hasEditableNumber(race: Race): boolean {
  return race.source === 'master' && (race.raceNumber === null || race.isNumberConfirmed);
}

/**
 * Returns the unnumbered master race among races that reference may be, or null: the one whose
 * suggested number it has, or for 11R any.
 */
export function findPossibleMasterRace<Candidate extends Race>(
  { date, courseId, raceNumber }: Pick<RaceReference, 'date' | 'courseId' | 'raceNumber'>,
  races: readonly Candidate[],
): Candidate | null {
  const unnumberedRaces = races.filter(
    (race) =>
      race.source === 'master' &&
      race.raceNumber === null &&
      race.date === date &&
      race.courseId === courseId,
  );
  return (
    unnumberedRaces.find((race) => suggestRaceNumber(race) === raceNumber) ??
    unnumberedRaces.find(() => raceNumber === MAIN_RACE_NUMBER) ??
    null
  );
}

/** Returns the custom race among races that merges into masterRace when that takes raceNumber. */
export function findMergedRace(
  masterRace: Race,
  raceNumber: number | null,
  races: readonly Race[],
): Race | undefined {
  return races.find(
    (race) =>
      raceNumber !== null &&
      race.source === 'custom' &&
      race.date === masterRace.date &&
      race.courseId === masterRace.courseId &&
      race.raceNumber === raceNumber,
  );
}
