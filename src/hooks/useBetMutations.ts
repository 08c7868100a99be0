import { addBet, deleteBet, restoreBet, updateBet } from '@/database/betWrites';
import type { Bet, BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';

import { useDatabaseMutation } from './useDatabaseMutation';

interface SaveBetVariables {
  /** Undefined adds a new bet. */
  betId: string | undefined;
  race: Race;
  details: BetDetails;
}

export function useSaveBet() {
  return useDatabaseMutation(
    async (database, { betId, race, details }: SaveBetVariables): Promise<Bet> => {
      if (betId === undefined) {
        return { ...details, race, id: await addBet(database, race.id, details) };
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
