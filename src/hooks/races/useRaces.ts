import { useQuery } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import {
  countMeetingsByDate,
  findLatestRaceDate,
  getRaceDay,
  listRacesOnDate,
  listRecentCourseIds,
} from '@/database/raceQueries';
import { suggestCourseIds } from '@/domain/courseSuggestions';
import { type IsoDate, shiftDate } from '@/domain/dates';
import { findPreviousMeetingDate, listActiveCourseIds } from '@/domain/raceDay';
import { useDatabase } from '@/hooks/database/useDatabase';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

export function useRaceDay(date: IsoDate) {
  return useDatabaseQuery(['raceDay', date], (database) => getRaceDay(database, date));
}

/** Reads the latest date before date that has a JRA meeting or a stored race. */
export function usePreviousRaceDate(date: IsoDate) {
  return useDatabaseQuery(['previousRaceDate', date], async (database) => {
    const storedDate = await findLatestRaceDate(database, shiftDate(date, -1));
    const dates = [storedDate, findPreviousMeetingDate(date)].filter((value) => value !== null);
    return dates.sort().at(-1) ?? null;
  });
}

/** Reads the number of courses with races on each of dates. */
export function useMeetingCounts(dates: readonly IsoDate[]) {
  return useDatabaseQuery(['meetingCounts', dates], (database) =>
    countMeetingsByDate(database, dates),
  );
}

async function readActiveCourseIds(database: Database, date: IsoDate): Promise<string[]> {
  return listActiveCourseIds(date, await listRacesOnDate(database, date));
}

/** Reads once for each form: a cached result would become its initial course before the refetch. */
export function useSuggestedCourseIds(date: IsoDate) {
  const database = useDatabase();

  return useQuery({
    queryKey: ['suggestedCourseIds', date],
    queryFn: async () =>
      suggestCourseIds({
        listedCourseIds: (await getRaceDay(database, date)).courseIds,
        adjacentCourseIds: [
          ...(await readActiveCourseIds(database, shiftDate(date, 1))),
          ...(await readActiveCourseIds(database, shiftDate(date, -1))),
        ],
        recentCourseIds: await listRecentCourseIds(database),
      }),
    staleTime: 'static',
    gcTime: 0,
  });
}
