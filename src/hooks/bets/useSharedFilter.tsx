import { createContext, type PropsWithChildren, useMemo, useState } from 'react';

import type { BetFilter } from '@/domain/bet';
import { type FilterCriteria, listActiveCriteria } from '@/domain/filterCriteria';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';

import { usePeriod } from './usePeriod';

interface SharedFilterState {
  /** The criteria within the shared period. Its identity changes only when one of them does. */
  filter: BetFilter;
  criteria: FilterCriteria;
  hasCriteria: boolean;
  setCriteria: (criteria: FilterCriteria) => void;
}

const SharedFilterContext = createContext<SharedFilterState | null>(null);

export function SharedFilterProvider({ children }: PropsWithChildren) {
  const { dateRange } = usePeriod();
  const [criteria, setCriteria] = useState<FilterCriteria>({});
  const state = useMemo(
    () => ({
      filter: { ...criteria, dateRange },
      criteria,
      hasCriteria: listActiveCriteria(criteria).length > 0,
      setCriteria,
    }),
    [criteria, dateRange],
  );

  return <SharedFilterContext value={state}>{children}</SharedFilterContext>;
}

/** Returns the filter that Bets, Analysis and Breakdown share. It lasts until the app closes. */
export function useSharedFilter(): SharedFilterState {
  return useRequiredContext(SharedFilterContext, 'SharedFilterProvider');
}
