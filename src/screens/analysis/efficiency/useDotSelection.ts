import { useMemo, useState } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';
import type { RaceTotals } from '@/database/totalsQueries';
import { listRacesAtDot, type ScatterAxes } from '@/domain/charts/scatterLayout';

interface DotSelection {
  /** The raceKey of the race that was tapped first, or null for the default race. */
  anchorKey: number | null;
  /** The number of further taps on the dot of that race. */
  tapCount: number;
}

/** Selects one race of the scatter. Repeated taps on overlapping dots cycle through their races. */
export function useDotSelection(
  axes: ScatterAxes,
  races: readonly RaceTotals[],
  defaultRace: RaceTotals,
) {
  const [{ anchorKey, tapCount }, setDot] = useState<DotSelection>({
    anchorKey: null,
    tapCount: 0,
  });
  const dotRaces = useMemo(() => {
    const anchorRace = races.find(({ raceKey }) => raceKey === anchorKey) ?? defaultRace;
    return listRacesAtDot(axes, races, anchorRace);
  }, [axes, races, anchorKey, defaultRace]);
  const indexInDot = tapCount % dotRaces.length;
  const selectedRace = dotRaces[indexInDot] ?? defaultRace;

  function selectRace(race: RaceTotals | undefined) {
    if (race) {
      playSelectionHaptic();
      setDot({ anchorKey: race.raceKey, tapCount: 0 });
    }
  }

  function tapRace(race: RaceTotals | undefined) {
    if (race && dotRaces.includes(race)) {
      playSelectionHaptic();
      setDot({ anchorKey, tapCount: tapCount + 1 });
    } else {
      selectRace(race);
    }
  }

  return {
    selectedRace,
    indexInDot,
    dotRaceCount: dotRaces.length,
    tapRace,
    selectAdjacentRace: (indexOffset: number) =>
      selectRace(races[races.indexOf(selectedRace) + indexOffset]),
  };
}
