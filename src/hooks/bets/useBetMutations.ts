import { addBet, deleteBet, restoreBet, updateBet } from '@/database/betWrites';
import type { BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';

interface BetAddition {
  race: Race;
  details: BetDetails;
}

/** The mutation's result is the id of the new bet. */
export function useAddBet() {
  return useDatabaseMutation((database, { race, details }: BetAddition) =>
    addBet(database, race, details),
  );
}

export function useUpdateBet() {
  return useDatabaseMutation(updateBet);
}

export function useDeleteBet() {
  return useDatabaseMutation(deleteBet);
}

export function useRestoreBet() {
  return useDatabaseMutation(restoreBet);
}
