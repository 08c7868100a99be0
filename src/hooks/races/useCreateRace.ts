import { useCallback } from 'react';

import { createCustomRace, type Race, type RaceDetails } from '@/domain/race';
import { useDatabase } from '@/hooks/database/useDatabase';

/** Returns a function that gives details an id. The race is stored with its first bet. */
export function useCreateRace(): (details: RaceDetails) => Race {
  const { createUuid } = useDatabase();
  return useCallback((details) => createCustomRace(createUuid(), details), [createUuid]);
}
