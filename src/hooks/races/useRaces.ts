import { useQuery } from '@tanstack/react-query';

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
import { useDatabase } from '@/hooks/database/useDatabase';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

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

/** Reads once for each form: a cached result would become its initial course before the refetch. */
export function useSuggestedCourseIds(date: IsoDate) {
  const database = useDatabase();

  return useQuery({
    queryKey: ['suggestedCourseIds', date],
    queryFn: async () =>
      suggestCourseIds({
        racesOnDate: await listRacesOnDate(database, date),
        racesOnAdjacentDates: [
          ...(await listRacesOnDate(database, shiftDate(date, 1))),
          ...(await listRacesOnDate(database, shiftDate(date, -1))),
        ],
        recentCourseIds: await listRecentCourseIds(database),
      }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Updates the custom race with raceId, or adds one when raceId is undefined. */
export function useSaveCustomRace(raceId: string | undefined) {
  return useDatabaseMutation((database, details: RaceDetails) =>
    raceId === undefined
      ? addCustomRace(database, details)
      : updateCustomRace(database, raceId, details),
  );
}
