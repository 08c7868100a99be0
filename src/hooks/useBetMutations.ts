import { useQueryClient } from '@tanstack/react-query';

import { addBet, deleteBet, restoreBet, updateBet } from '@/database/betWrites';
import type { Bet, BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';

import { BET_PAGES_KEY } from './useBetQueries';
import { useDatabaseMutation } from './useDatabaseMutation';

interface SaveBetVariables {
  /** Undefined adds a new bet. */
  betId: string | undefined;
  race: Race;
  details: BetDetails;
}

export function useSaveBet() {
  const queryClient = useQueryClient();

  return useDatabaseMutation(
    async (database, { betId, race, details }: SaveBetVariables): Promise<Bet> => {
      if (betId === undefined) {
        const id = await addBet(database, race.id, details);
        // The list leaves its scroll position to show a new bet, so its loaded pages need no refetch.
        void queryClient.resetQueries({ queryKey: [BET_PAGES_KEY] });
        return { ...details, race, id };
      }
      await updateBet(database, betId, race.id, details);
      return { ...details, race, id: betId };
    },
  );
}

export function useDeleteBet() {
  return useDatabaseMutation(deleteBet);
}

export function useRestoreBet() {
  return useDatabaseMutation(restoreBet);
}
