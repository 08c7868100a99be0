import { listBets } from '@/database/betQueries';
import { settleBets, undoSettlements } from '@/database/settlement';
import { getTotals } from '@/database/totalsQueries';
import type { BetFilter } from '@/domain/bet';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

const PENDING_FILTER: BetFilter = { result: 'pending' };
/** Results renders a text field for each bet, and an import can bring thousands of pending ones. */
const MAX_LISTED_BET_COUNT = 100;

/** Returns the latest pending bets, newest first, and the totals of all of them. */
export function usePendingBets() {
  return useDatabaseQuery(['pendingBets'], async (database) => {
    const { bets } = await listBets(database, PENDING_FILTER, { limit: MAX_LISTED_BET_COUNT });
    return { bets, totals: await getTotals(database, PENDING_FILTER) };
  });
}

export function useSettleBets() {
  return useDatabaseMutation(settleBets);
}

export function useUndoSettlements() {
  return useDatabaseMutation(undoSettlements);
}
