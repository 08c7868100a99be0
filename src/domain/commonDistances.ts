import courseDistances from '@assets/course-distances.json';

import { FLAT_SURFACES, OTHER_COURSE_ID, type RaceDetails, type Surface, SURFACES } from './race';
import { isWholeDay } from './raceReference';

export interface RaceConditions {
  surface: Surface;
  distanceM: number;
}

type ConditionsRow = [surface: Surface, distanceM: number];

// TypeScript widens JSON strings and tuples. commonDistances.test.ts checks what this cast assumes.
const ROWS_BY_COURSE_ID = courseDistances as Record<string, unknown[]> as Partial<
  Record<string, ConditionsRow[]>
>;

/** For `overseas` and `other`, which course-distances.json does not list. */
const DEFAULT_ROWS = FLAT_SURFACES.flatMap((surface) =>
  [1200, 1400, 1600, 1800, 2000, 2400].map((distanceM): ConditionsRow => [surface, distanceM]),
);

/** Returns a course's usual conditions, the most frequent first. A null surface allows any. */
export function listCommonConditions(courseId: string, surface: Surface | null): RaceConditions[] {
  return (ROWS_BY_COURSE_ID[courseId] ?? DEFAULT_ROWS)
    .filter(([rowSurface]) => surface === null || rowSurface === surface)
    .map(([rowSurface, distanceM]) => ({ surface: rowSurface, distanceM }));
}

const MAX_DISTANCE_COUNT = 8;

/**
 * Returns the most frequent distances of a course on surface, ascending. A null surface leaves out
 * the jump distances, because a race with no surface counts as a flat race.
 */
export function getCommonDistances(courseId: string, surface: Surface | null): number[] {
  const rows = listCommonConditions(courseId, surface).filter(
    (row) => surface !== null || row.surface !== 'jump',
  );
  const distances = new Set(rows.map((row) => row.distanceM));
  return [...distances].slice(0, MAX_DISTANCE_COUNT).sort((first, second) => first - second);
}

export function listCourseSurfaces(courseId: string): Surface[] {
  const rows = ROWS_BY_COURSE_ID[courseId];
  return SURFACES.filter((surface) => !rows || rows.some(([rowSurface]) => rowSurface === surface));
}

/** Returns the surface of a course that has only one, else null. */
export function findOnlySurface(courseId: string): Surface | null {
  const [surface, otherSurface] = listCourseSurfaces(courseId);
  return surface && !otherSurface ? surface : null;
}

/** Returns true for a single race at a known course whose distance is unknown. */
export function isDistanceMissing(race: RaceDetails): boolean {
  return race.distanceM === null && race.courseId !== OTHER_COURSE_ID && !isWholeDay(race);
}
