import { groupBy } from '@/domain/groupBy';
import type { Race } from '@/domain/race';
import { findSameRace } from '@/domain/raceIdentity';

import type { SqlConnection } from './database';
import { selectRaces } from './raceRows';
import { mergeCustomRace, upsertRaces } from './raceWrites';

interface MasterData {
  version: string;
  races: readonly Race[];
}

/** Returns true when the stored master data precedes version, or none is stored. */
export async function isMasterDataOlderThan(
  connection: SqlConnection,
  version: string,
): Promise<boolean> {
  const rows = await connection.getAllAsync('SELECT 1 FROM master_meta WHERE version >= ?', [
    version,
  ]);
  return rows.length === 0;
}

async function mergeIntoMasterRaces(
  connection: SqlConnection,
  masterRaces: readonly Race[],
): Promise<void> {
  const customRaces = await selectRaces(
    connection,
    `source = 'custom'
     AND (date, course_id) IN (SELECT date, course_id FROM races WHERE source = 'master')`,
    [],
  );
  const masterRacesByDate = groupBy(masterRaces, (race) => race.date);
  for (const customRace of customRaces) {
    const masterRace = findSameRace(customRace, masterRacesByDate.get(customRace.date) ?? []);
    if (masterRace) {
      await mergeCustomRace(connection, customRace.id, masterRace.id);
    }
  }
}

/** Gives each unnumbered race its stored number, which the user confirmed in an import. */
async function addConfirmedNumbers(
  connection: SqlConnection,
  races: readonly Race[],
): Promise<Race[]> {
  const storedRaces = await selectRaces(connection, "source = 'master'", []);
  const storedRacesById = new Map(storedRaces.map((race) => [race.id, race]));
  return races.map((race) => {
    const storedRace = storedRacesById.get(race.id);
    const isSameMeeting = storedRace?.date === race.date && storedRace.courseId === race.courseId;
    return isSameMeeting ? { ...race, raceNumber: race.raceNumber ?? storedRace.raceNumber } : race;
  });
}

/** Does the work of the foreign key's cascade, which is off during a launch. */
async function copyRaceDatesToBets(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `UPDATE bets SET race_date = races.date
     FROM races WHERE races.race_key = bets.race_key AND races.date <> bets.race_date`,
  );
}

/**
 * Inserts and updates master races, and removes none. A custom race that now equals a master race
 * is merged into it. Call it in a transaction.
 */
export async function seedMasterData(
  connection: SqlConnection,
  { version, races }: MasterData,
  timeMs: number,
): Promise<void> {
  const numberedRaces = await addConfirmedNumbers(connection, races);
  await upsertRaces(connection, numberedRaces);
  await copyRaceDatesToBets(connection);
  await mergeIntoMasterRaces(connection, numberedRaces);
  await connection.runAsync(
    'INSERT OR REPLACE INTO master_meta (id, version, updated_at) VALUES (1, ?, ?)',
    [version, timeMs],
  );
}
