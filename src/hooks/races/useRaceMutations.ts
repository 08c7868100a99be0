import { confirmRaceNumber } from '@/database/raceNumberWrites';
import { addCustomRace, setRaceConditions, updateCustomRace } from '@/database/raceWrites';
import type { RaceEntry } from '@/domain/raceForm';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';

export function useSaveRaceEntry() {
  return useDatabaseMutation((database, { raceId, details }: RaceEntry) =>
    raceId === null
      ? addCustomRace(database, details)
      : updateCustomRace(database, raceId, details),
  );
}

/** Stores the surface and distance of a custom race. */
export function useSetRaceConditions() {
  return useDatabaseMutation(setRaceConditions);
}

export function useConfirmRaceNumber() {
  return useDatabaseMutation(confirmRaceNumber);
}
