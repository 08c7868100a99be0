import { groupBy } from '@/domain/groupBy';
import type { Race } from '@/domain/race';
import { completeFromRaceCard, completeRaceDetails } from '@/domain/raceCompletion';
import { findSameRace } from '@/domain/raceIdentity';

import type { SqlConnection } from './database';
import { selectRaces } from './raceRows';
import { mergeCustomRace, upsertRaces } from './raceWrites';

/** Returns the distinct custom races among customRaces, which are all of one date. */
async function mergeEqualRaces(
  connection: SqlConnection,
  customRaces: readonly Race[],
  masterRaces: readonly Race[],
): Promise<Race[]> {
  const distinctRaces = new Map<string, Race>();
  for (const race of customRaces) {
    const sameRace = findSameRace(race, [...masterRaces, ...distinctRaces.values()]);
    if (!sameRace) {
      distinctRaces.set(race.id, race);
      continue;
    }
    await mergeCustomRace(connection, race.id, sameRace.id);
    if (sameRace.source === 'custom') {
      distinctRaces.set(sameRace.id, completeRaceDetails(sameRace, race));
    }
  }
  return [...distinctRaces.values()];
}

/** Completes each custom race from its card, and merges it into a race that is the same. */
export async function reconcileCustomRaces(
  connection: SqlConnection,
  masterRaces: readonly Race[],
): Promise<void> {
  // Numbered races come first, so that a name is compared with every race that it could fit.
  const storedRaces = await selectRaces(
    connection,
    "source = 'custom' ORDER BY race_number IS NULL, race_key",
    [],
  );
  const masterRacesByDate = groupBy(masterRaces, (race) => race.date);
  const postponedRaces = masterRaces.filter((race) => race.scheduledDate !== null);
  const customRacesByDate = groupBy(storedRaces.map(completeFromRaceCard), (race) => race.date);

  const distinctRaces: Race[] = [];
  for (const [date, customRaces] of customRacesByDate) {
    const candidates = [
      ...(masterRacesByDate.get(date) ?? []),
      ...postponedRaces.filter((race) => race.scheduledDate === date),
    ];
    distinctRaces.push(...(await mergeEqualRaces(connection, customRaces, candidates)));
  }
  await upsertRaces(connection, distinctRaces);
}
