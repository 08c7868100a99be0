import { useQueryClient } from '@tanstack/react-query';

import { addBet, deleteBet, restoreBet, updateBet } from '@/database/betWrites';
import type { Bet, BetDetails } from '@/domain/bet';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';

import { patchBetPages, resetBetPages } from './betPageCache';

interface BetAddition {
  raceId: string;
  details: BetDetails;
}

interface BetUpdate {
  previousBet: Bet;
  updatedBet: Bet;
}

/** The mutation's result is the id of the new bet. */
export function useAddBet() {
  const queryClient = useQueryClient();

  return useDatabaseMutation(async (database, { raceId, details }: BetAddition) => {
    const betId = await addBet(database, raceId, details);
    // The list leaves its scroll position to show a new bet, so its loaded pages need no refetch.
    resetBetPages(queryClient);
    return betId;
  });
}

export function useUpdateBet() {
  return useDatabaseMutation(
    (database, { updatedBet }: BetUpdate) =>
      updateBet(database, updatedBet.id, updatedBet.race.id, updatedBet),
    (queryClient, { previousBet, updatedBet }) =>
      previousBet.race.id === updatedBet.race.id
        ? patchBetPages(queryClient, (bets) =>
            bets.map((bet) => (bet.id === updatedBet.id ? updatedBet : bet)),
          )
        : [],
  );
}

export function useDeleteBet() {
  return useDatabaseMutation(deleteBet, (queryClient, betId) =>
    patchBetPages(queryClient, (bets) => bets.filter((bet) => bet.id !== betId)),
  );
}

export function useRestoreBet() {
  return useDatabaseMutation(restoreBet);
}
