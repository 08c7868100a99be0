import { useState } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';
import type { ProfitDay, ProfitSeries } from '@/domain/analysis/profitSeries';

/** Selects a day of series. No day is selected at first, nor after series has changed. */
export function useDaySelection(series: ProfitSeries) {
  const [selection, setSelection] = useState<{ series: ProfitSeries; day: ProfitDay }>();
  if (selection && selection.series !== series) {
    setSelection(undefined);
  }
  const selectedDay = selection?.day;

  function selectDay(day: ProfitDay | undefined) {
    if (day && day !== selectedDay) {
      playSelectionHaptic();
      setSelection({ series, day });
    }
  }

  /** The total comes after the last day. */
  function selectAdjacentDay(indexOffset: number) {
    const { days } = series;
    const index = (selectedDay ? days.indexOf(selectedDay) : days.length) + indexOffset;
    if (index >= days.length) {
      setSelection(undefined);
    } else {
      selectDay(days[index]);
    }
  }

  return { selectedDay, selectDay, selectAdjacentDay };
}
