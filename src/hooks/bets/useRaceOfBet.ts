import { findBet } from '@/database/betQueries';
import type { Bet } from '@/domain/bet';
import type { Race } from '@/domain/race';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** Returns the race that holds bet in the database, and bet.race until that has been read. */
export function useRaceOfBet(bet: Bet | undefined): Race | undefined {
  const { data, isPlaceholderData } = useDatabaseQuery(
    ['raceOfBet', bet],
    async (database) => (bet ? findBet(database, bet.id) : null),
    bet !== undefined,
  );
  return (isPlaceholderData ? null : data?.race) ?? bet?.race;
}
