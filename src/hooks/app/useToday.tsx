import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getDateInJapan, getMsUntilNextDateInJapan, type IsoDate } from '@/domain/dates';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const TodayContext = createContext<IsoDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTimeMs());
    const midnightTimer = setTimeout(updateTime, getMsUntilNextDateInJapan(timeMs));
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, timeMs]);

  return <TodayContext value={getDateInJapan(timeMs)}>{children}</TodayContext>;
}

/** Returns the current date in Japan. It advances while the app stays open. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
