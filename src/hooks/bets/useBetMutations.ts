import { addBet, deleteBet, restoreBet, updateBet } from '@/database/betWrites';
import type { Bet, BetDetails } from '@/domain/bet';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';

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
  return useDatabaseMutation((database, { raceId, details }: BetAddition) =>
    addBet(database, raceId, details),
  );
}

export function useUpdateBet() {
  return useDatabaseMutation((database, { updatedBet }: BetUpdate) =>
    updateBet(database, updatedBet.id, updatedBet.race.id, updatedBet),
  );
}

export function useDeleteBet() {
  return useDatabaseMutation(deleteBet);
}

export function useRestoreBet() {
  return useDatabaseMutation(restoreBet);
}
