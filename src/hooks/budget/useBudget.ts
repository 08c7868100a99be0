import { getBudget, setBudgetLimit } from '@/database/budget';
import { useToday } from '@/hooks/app/useToday';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** The data is this month's budget, or null when the user has set none. */
export function useBudget() {
  const today = useToday();
  return useDatabaseQuery(['budget', today], (database) => getBudget(database, today));
}

export function useSetBudgetLimit() {
  return useDatabaseMutation(setBudgetLimit);
}
