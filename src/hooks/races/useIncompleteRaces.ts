import { countRacesWithoutDistance } from '@/database/analysisQueries';
import { listRacesWithoutDistance } from '@/database/raceQueries';
import { updateCustomRace } from '@/database/raceWrites';
import type { Race } from '@/domain/race';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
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

export function useUpdateRace() {
  return useDatabaseMutation((database, race: Race) => updateCustomRace(database, race.id, race));
}
