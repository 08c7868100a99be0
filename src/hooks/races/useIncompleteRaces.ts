import { countRacesWithoutDistance, listRacesWithoutDistance } from '@/database/raceQueries';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** Counts the filtered races with no distance, and reads the one after skippedCount of them. */
export function useNextIncompleteRace(skippedCount: number) {
  const { filter } = useSharedFilter();

  return useDatabaseQuery(['nextIncompleteRace', filter, skippedCount], async (database) => {
    const [race] = await listRacesWithoutDistance(database, filter, {
      offset: skippedCount,
      limit: 1,
    });
    return { race, raceCount: await countRacesWithoutDistance(database, filter) };
  });
}
