import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findPossibleMasterRace } from '@/domain/gradedNumbers';
import { groupBy } from '@/domain/groupBy';
import type { Race } from '@/domain/race';
import { createNumberedRace } from '@/domain/raceCompletion';
import type { RaceDay } from '@/domain/raceDay';
import { RACE_NUMBERS } from '@/domain/raceNumber';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { RaceTile } from './RaceTile';

/** The narrowest window in which six tiles hold a caption such as `ダ1200` at the default size. */
const MIN_SIX_COLUMN_WIDTH = 320;

interface RaceGridProps {
  raceDay: RaceDay;
  courseId: string;
  currentRace: Race | undefined;
  onSelect: (raceNumber: number) => void;
}

/** The tiles of races 1 to 12 at one course. A stored race takes precedence over its card. */
export function RaceGrid({ raceDay, courseId, currentRace, onSelect }: RaceGridProps) {
  const { date, races } = raceDay;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const columnCount = width / fontScale < MIN_SIX_COLUMN_WIDTH ? 4 : 6;
  const rows = groupBy(RACE_NUMBERS, (raceNumber) => Math.ceil(raceNumber / columnCount));

  function renderTile(raceNumber: number) {
    const isTileRace = (race: Race) =>
      race.date === date && race.courseId === courseId && race.raceNumber === raceNumber;
    const storedRace = races.find(isTileRace);
    const race = storedRace ?? createNumberedRace({ date, courseId, raceNumber });
    const possibleRace = storedRace ? null : findPossibleMasterRace(race, races);

    return (
      <RaceTile
        key={raceNumber}
        race={race}
        betCount={storedRace?.betCount ?? 0}
        possibleGrade={possibleRace?.grade ?? null}
        isSelected={currentRace !== undefined && isTileRace(currentRace)}
        onPress={() => onSelect(raceNumber)}
      />
    );
  }

  return (
    <View style={{ paddingHorizontal: isNarrow ? spacing.xs : 10 }}>
      {[...rows].map(([rowNumber, raceNumbers]) => (
        <View key={rowNumber} style={styles.row}>
          {raceNumbers.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
