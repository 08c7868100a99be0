import { isWeekend } from 'date-fns/isWeekend';

import { type IsoDate, shiftDate, toLocalDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import type { Race } from '@/domain/race';
import { listMeetingCourseIds } from '@/domain/raceCards';

export interface RaceDay {
  date: IsoDate;
  courseIds: string[];
  masterRaces: Race[];
}

/** The courses of the weekends after the end of the master data. */
const MAIN_COURSE_IDS = ['tokyo', 'nakayama', 'kyoto', 'hanshin', 'chukyo'];

/** Returns the weekends and other race days among the dayCount days before today, newest first. */
export function listRaceDays(today: IsoDate, dayCount: number): RaceDay[] {
  const masterRacesByDate = groupBy(listMasterRaces(), (race) => race.date);
  const raceDays: RaceDay[] = [];
  // A weekend day with no known meeting takes the courses of the next weekend day that has one.
  let weekendCourseIds = MAIN_COURSE_IDS;
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset++) {
    const date = shiftDate(today, -dayOffset);
    const races = masterRacesByDate.get(date);
    const knownCourseIds = [
      ...new Set([...listMeetingCourseIds(date), ...(races ?? []).map((race) => race.courseId)]),
    ];
    const courseIds = knownCourseIds.length > 0 ? knownCourseIds : weekendCourseIds;
    const isWeekendDay = isWeekend(toLocalDate(date));
    if (isWeekendDay) {
      weekendCourseIds = courseIds;
    }
    if (knownCourseIds.length > 0 || isWeekendDay) {
      raceDays.push({ date, courseIds, masterRaces: races ?? [] });
    }
  }
  return raceDays;
}

/** Removes every other course from raceDays, and the days that have none of courseIds. */
export function limitToCourses(raceDays: RaceDay[], courseIds: readonly string[]): RaceDay[] {
  return raceDays
    .map((raceDay) => ({
      date: raceDay.date,
      courseIds: raceDay.courseIds.filter((courseId) => courseIds.includes(courseId)),
      masterRaces: raceDay.masterRaces.filter((race) => courseIds.includes(race.courseId)),
    }))
    .filter((raceDay) => raceDay.courseIds.length > 0);
}
