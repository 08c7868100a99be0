import { findBet } from '@/database/betQueries';
import type { Race } from '@/domain/race';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** Returns the race that holds the bet with betId, or undefined until it is read after a write. */
export function useRaceOfBet(betId: string | undefined): Race | undefined {
  const { data, isStale } = useDatabaseQuery(
    ['raceOfBet', betId],
    async (database) => (betId === undefined ? null : findBet(database, betId)),
    betId !== undefined,
  );
  return isStale ? undefined : data?.race;
}
