import { createContext, type PropsWithChildren, useState } from 'react';

import type { IsoDate } from '@/domain/dates';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import { useServices } from '@/hooks/app/useServices';

/** Longer than the pause between two tickets, and shorter than the pause between two races. */
const ENTRY_TIMEOUT_MS = 10 * 60_000;

interface EntryDateState {
  /** Returns the race date of the last added bet, or undefined after ENTRY_TIMEOUT_MS. */
  getEntryDate: () => IsoDate | undefined;
  setEntryDate: (date: IsoDate) => void;
}

const EntryDateContext = createContext<EntryDateState | null>(null);

export function EntryDateProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [entry, setEntry] = useState<{ date: IsoDate; expiresAtMs: number }>();
  const state: EntryDateState = {
    getEntryDate: () => (entry && clock.getTimeMs() < entry.expiresAtMs ? entry.date : undefined),
    setEntryDate: (date) => setEntry({ date, expiresAtMs: clock.getTimeMs() + ENTRY_TIMEOUT_MS }),
  };

  return <EntryDateContext value={state}>{children}</EntryDateContext>;
}

/** Keeps the race date from one bet to the next while the user logs several in a row. */
export function useEntryDate(): EntryDateState {
  return useRequiredContext(EntryDateContext, 'EntryDateProvider');
}
