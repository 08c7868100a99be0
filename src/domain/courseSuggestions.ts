import type { Race } from './race';

/** Three course ids, most likely first. */
export type CourseSuggestions = [string, string, string];

const DEFAULT_COURSE_IDS: CourseSuggestions = ['tokyo', 'hanshin', 'oi'];

interface CourseEvidence {
  racesOnDate: readonly Pick<Race, 'courseId'>[];
  /** A meeting spans consecutive days, so these courses probably race on the date too. */
  racesOnAdjacentDates: readonly Pick<Race, 'courseId'>[];
  /** Latest first. */
  recentCourseIds: readonly string[];
}

/** Returns the courses at which an unlisted race most likely took place. */
export function suggestCourseIds({
  racesOnDate,
  racesOnAdjacentDates,
  recentCourseIds,
}: CourseEvidence): CourseSuggestions {
  const activeCourseIds = racesOnDate.map((race) => race.courseId);
  const rankedCourseIds = new Set([
    ...recentCourseIds.filter((courseId) => activeCourseIds.includes(courseId)),
    ...activeCourseIds,
    ...racesOnAdjacentDates.map((race) => race.courseId),
    ...recentCourseIds,
    ...DEFAULT_COURSE_IDS,
  ]);
  return [...rankedCourseIds].slice(0, DEFAULT_COURSE_IDS.length) as CourseSuggestions;
}
