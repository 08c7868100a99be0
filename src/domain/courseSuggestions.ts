/** Three course ids, most likely first. */
export type CourseSuggestions = [string, string, string];

const DEFAULT_COURSE_IDS: CourseSuggestions = ['tokyo', 'hanshin', 'oi'];

interface CourseCandidates {
  /** The courses that the race step lists for the date. */
  listedCourseIds: readonly string[];
  /** A meeting spans consecutive days, so these courses probably race on the date too. */
  adjacentCourseIds: readonly string[];
  /** The courses of the latest bets, latest first. */
  recentCourseIds: readonly string[];
}

/** Returns the courses at which an unlisted race most likely took place. */
export function suggestCourseIds({
  listedCourseIds,
  adjacentCourseIds,
  recentCourseIds,
}: CourseCandidates): CourseSuggestions {
  const rankedCourseIds = new Set([
    ...recentCourseIds.filter((courseId) => listedCourseIds.includes(courseId)),
    ...listedCourseIds,
    ...adjacentCourseIds,
    ...recentCourseIds,
    ...DEFAULT_COURSE_IDS,
  ]);
  return [...rankedCourseIds].slice(0, DEFAULT_COURSE_IDS.length) as CourseSuggestions;
}
