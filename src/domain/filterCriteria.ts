import { type Bet, BET_RESULTS, BET_TYPES, type BetFilter, getBetResult } from './bet';
import { getRacecourse, RACECOURSES } from './masterData';
import { GRADES, RACE_CLASSES, SURFACES } from './race';

export const CRITERION_FIELDS = [
  'betType',
  'courseId',
  'organiser',
  'surface',
  'raceClass',
  'result',
] as const;
export type CriterionField = (typeof CRITERION_FIELDS)[number];
export type CriterionValue = NonNullable<BetFilter[CriterionField]>;

/** The fields of a BetFilter that the user chooses in the filter sheet. */
export type FilterCriteria = { [Field in CriterionField]?: NonNullable<BetFilter[Field]> };

export const CRITERION_VALUES: Record<CriterionField, readonly CriterionValue[]> = {
  betType: BET_TYPES,
  result: BET_RESULTS,
  organiser: ['central', 'local'],
  surface: SURFACES,
  raceClass: [...GRADES, ...RACE_CLASSES],
  courseId: RACECOURSES.map((course) => course.id),
};

export function listActiveCriteria(
  criteria: FilterCriteria,
): { field: CriterionField; value: CriterionValue }[] {
  return CRITERION_FIELDS.flatMap((field) => {
    const value = criteria[field];
    return value === undefined ? [] : { field, value };
  });
}

/** Returns criteria without those that would hide bet. */
export function keepMatchingCriteria(criteria: FilterCriteria, bet: Bet): FilterCriteria {
  const { race } = bet;
  const betValues: Record<CriterionField, CriterionValue | null> = {
    betType: bet.betType,
    result: getBetResult(bet),
    organiser: getRacecourse(race.courseId).organiser,
    surface: race.surface,
    raceClass: race.grade ?? race.raceClass,
    courseId: race.courseId,
  };
  return Object.fromEntries(
    listActiveCriteria(criteria)
      .filter(({ field, value }) => betValues[field] === value)
      .map(({ field, value }) => [field, value]),
  );
}
