import { createContext, type PropsWithChildren, useMemo, useState } from 'react';

import type { DateRange } from '@/domain/dates';
import { ALL_TIME, getPeriodRange, type Period } from '@/domain/period';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import { useToday } from '@/hooks/app/useToday';

interface PeriodState {
  period: Period;
  /** Undefined for all time. */
  dateRange: DateRange | undefined;
  setPeriod: (period: Period) => void;
}

const PeriodContext = createContext<PeriodState | null>(null);

export function PeriodProvider({ children }: PropsWithChildren) {
  const today = useToday();
  const [period, setPeriod] = useState(ALL_TIME);
  const state = useMemo(
    () => ({ period, dateRange: getPeriodRange(period, today), setPeriod }),
    [period, today],
  );

  return <PeriodContext value={state}>{children}</PeriodContext>;
}

/** Returns the period that Home, Bets and Analysis share. */
export function usePeriod(): PeriodState {
  return useRequiredContext(PeriodContext, 'PeriodProvider');
}
