import { countRacesWithoutDistance, listRacesWithoutDistance } from '@/database/raceQueries';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** Counts the period's races that have no distance, and reads the one after skippedCount of them. */
export function useNextIncompleteRace(skippedCount: number) {
  const filter = { dateRange: usePeriod().dateRange };

  return useDatabaseQuery(['nextIncompleteRace', filter, skippedCount], async (database) => {
    const [race] = await listRacesWithoutDistance(database, filter, {
      offset: skippedCount,
      limit: 1,
    });
    return { race, raceCount: await countRacesWithoutDistance(database, filter) };
  });
}
