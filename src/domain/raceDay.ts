import { type IsoDate, shiftDate } from './dates';
import { getRacecourse, RACECOURSES } from './masterData';
import { GRADES, OTHER_COURSE_ID, OVERSEAS_COURSE_ID, type Race } from './race';
import { listMeetingCourseIds } from './raceCards';

export interface RaceWithBetCount extends Race {
  betCount: number;
}

export interface RaceDay {
  date: IsoDate;
  /** The master and custom races that are stored for date. */
  races: RaceWithBetCount[];
  /** The courses that the race step lists. */
  courseIds: string[];
}

const LOOKBACK_WEEK_COUNT = 4;
/** The longest gap between two JRA meetings, which is at the new year. */
const MAX_MEETING_GAP_DAYS = 10;

/** Returns false for `overseas` and `other`, where a race number alone identifies no race. */
export function hasNumberedRaces(courseId: string): boolean {
  return courseId !== OVERSEAS_COURSE_ID && courseId !== OTHER_COURSE_ID;
}

/** Returns race with its betCount in races, which is 0 for a race that is not stored yet. */
export function addBetCount(race: Race, races: readonly RaceWithBetCount[]): RaceWithBetCount {
  return { ...race, betCount: races.find(({ id }) => id === race.id)?.betCount ?? 0 };
}

/** Returns the dates that share the weekday of date in the LOOKBACK_WEEK_COUNT weeks before it. */
export function listEarlierWeekdays(date: IsoDate): IsoDate[] {
  return Array.from({ length: LOOKBACK_WEEK_COUNT }, (_, index) =>
    shiftDate(date, -7 * (index + 1)),
  );
}

/** Returns the JRA meetings of date and the courses of its stored races, in the master's order. */
export function listActiveCourseIds(
  date: IsoDate,
  races: readonly Pick<Race, 'courseId'>[],
): string[] {
  const courseIds = new Set([...listMeetingCourseIds(date), ...races.map((race) => race.courseId)]);
  return RACECOURSES.map(({ id }) => id).filter((id) => courseIds.has(id));
}

/** Returns the index in GRADES of the highest master race at a course, or GRADES.length. */
function getGradeRank(courseId: string, races: readonly Race[]): number {
  const masterRaces = races.filter(
    (race) => race.source === 'master' && race.courseId === courseId,
  );
  const rank = GRADES.findIndex((grade) => masterRaces.some((race) => race.grade === grade));
  return rank === -1 ? GRADES.length : rank;
}

/**
 * Lists the course of the day's highest grade first. NAR's fixtures are not bundled, so a NAR course
 * is also listed when it is among weekdayCourseIds.
 */
export function createRaceDay(
  date: IsoDate,
  races: RaceWithBetCount[],
  weekdayCourseIds: readonly string[],
): RaceDay {
  const localCourseIds = weekdayCourseIds.filter((id) => getRacecourse(id).organiser === 'local');
  const courseIds = [...new Set([...listActiveCourseIds(date, races), ...localCourseIds])].sort(
    (first, second) => getGradeRank(first, races) - getGradeRank(second, races),
  );
  return { date, races, courseIds };
}

/** Returns the latest date of a JRA meeting in the MAX_MEETING_GAP_DAYS days before date, or null. */
export function findPreviousMeetingDate(date: IsoDate): IsoDate | null {
  const dates = Array.from({ length: MAX_MEETING_GAP_DAYS }, (_, index) =>
    shiftDate(date, -index - 1),
  );
  return dates.find((earlierDate) => listMeetingCourseIds(earlierDate).length > 0) ?? null;
}
