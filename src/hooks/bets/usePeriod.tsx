import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { readPreference, writePreference } from '@/database/preferences';
import type { DateRange } from '@/domain/dates';
import { ALL_TIME, getPeriodRange, type Period } from '@/domain/period';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import { useToday } from '@/hooks/app/useToday';
import { useDatabase } from '@/hooks/database/useDatabase';

const PREFERENCE_KEY = 'period';

interface PeriodState {
  period: Period;
  /** Undefined for all time. */
  dateRange: DateRange | undefined;
  setPeriod: (period: Period) => void;
}

const PeriodContext = createContext<PeriodState | null>(null);

/** Renders children once the stored period is read, so that no screen loads another one first. */
export function PeriodProvider({ children }: PropsWithChildren) {
  const database = useDatabase();
  const today = useToday();
  const [period, setPeriod] = useState<Period>();

  useEffect(() => {
    readPreference<Period>(database, PREFERENCE_KEY).then(
      (storedPeriod) => setPeriod(storedPeriod ?? ALL_TIME),
      () => setPeriod(ALL_TIME),
    );
  }, [database]);

  const state = useMemo(() => {
    function storePeriod(newPeriod: Period) {
      setPeriod(newPeriod);
      // After a failed write the period still applies, until the app closes.
      writePreference(database, PREFERENCE_KEY, newPeriod).catch(() => undefined);
    }
    return period && { period, dateRange: getPeriodRange(period, today), setPeriod: storePeriod };
  }, [database, period, today]);

  return state && <PeriodContext value={state}>{children}</PeriodContext>;
}

/** Returns the period that Home, Bets, Analysis and Breakdown share. */
export function usePeriod(): PeriodState {
  return useRequiredContext(PeriodContext, 'PeriodProvider');
}
