import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import type { IsoDate } from '@/domain/dates';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';

const HIGHLIGHT_DURATION_MS = 3000;

export interface CalendarPosition {
  /** Any date of the month that the calendar shows. */
  monthDate: IsoDate;
  /** Undefined until the user chooses a day of that month. */
  selectedDate?: IsoDate;
}

interface BetListState {
  /** Undefined while the search field is closed. */
  searchText?: string;
  /** Undefined while the Bets tab shows the list. */
  calendar?: CalendarPosition;
  /** The bet that was just saved. A list that holds it scrolls to it and highlights it. */
  savedBetId?: string;
  /** Incrementing it resets the scroll position of the Bets tab. */
  resetCount: number;
}

interface BetListContextValue extends BetListState {
  updateState: (changes: Partial<BetListState>) => void;
}

const BetListContext = createContext<BetListContextValue | null>(null);

export function BetListProvider({ children }: PropsWithChildren) {
  const [state, setState] = useState<BetListState>({ resetCount: 0 });

  function updateState(changes: Partial<BetListState>) {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  useEffect(() => {
    if (state.savedBetId === undefined) {
      return;
    }
    const timer = setTimeout(() => updateState({ savedBetId: undefined }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [state.savedBetId]);

  return <BetListContext value={{ ...state, updateState }}>{children}</BetListContext>;
}

/** Returns what the Bets tab shows within the shared filter. Other screens set it before they return. */
export function useBetListState(): BetListContextValue {
  return useRequiredContext(BetListContext, 'BetListProvider');
}
