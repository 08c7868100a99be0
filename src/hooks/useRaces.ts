import {
  countRacesByDate,
  findLatestRaceDate,
  listRacesOnDate,
  listRecentCourseIds,
} from '@/database/raceQueries';
import { addCustomRace, updateCustomRace } from '@/database/raceWrites';
import { suggestCourseIds } from '@/domain/courseSuggestions';
import { type DateRange, type IsoDate, shiftDate } from '@/domain/dates';
import type { RaceDetails } from '@/domain/race';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRaceDay(date: IsoDate) {
  return useDatabaseQuery(['raceDay', date], async (database) => ({
    races: await listRacesOnDate(database, date),
    latestRaceDate: await findLatestRaceDate(database, date),
  }));
}

export function useRaceCounts(dateRange: DateRange) {
  return useDatabaseQuery(['raceCounts', dateRange], (database) =>
    countRacesByDate(database, dateRange),
  );
}

export function useSuggestedCourseIds(date: IsoDate) {
  return useDatabaseQuery(['suggestedCourseIds', date], async (database) =>
    suggestCourseIds({
      racesOnDate: await listRacesOnDate(database, date),
      racesOnAdjacentDates: [
        ...(await listRacesOnDate(database, shiftDate(date, 1))),
        ...(await listRacesOnDate(database, shiftDate(date, -1))),
      ],
      recentCourseIds: await listRecentCourseIds(database),
    }),
  );
}

/** Updates the custom race with raceId, or adds one when raceId is undefined. */
export function useSaveCustomRace(raceId: string | undefined) {
  return useDatabaseMutation((database, details: RaceDetails) =>
    raceId === undefined
      ? addCustomRace(database, details)
      : updateCustomRace(database, raceId, details),
  );
}
