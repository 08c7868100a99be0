import { groupBy } from '@/domain/groupBy';
import type { Race } from '@/domain/race';

import { reconcileCustomRaces } from './customRaceReconciliation';
import type { SqlConnection } from './database';
import { selectRaces } from './raceRows';
import { upsertRaces } from './raceWrites';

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

/** Exports from before the update hold the stored date, so a changed date keeps it as scheduled. */
function keepScheduledDate(race: Race, storedRace: Race | undefined): Race {
  const scheduledDate = race.scheduledDate ?? storedRace?.scheduledDate ?? storedRace?.date ?? null;
  return { ...race, scheduledDate: scheduledDate === race.date ? null : scheduledDate };
}

/** A confirmed number stays with its race, and no other race of the meeting receives it. */
function keepConfirmedNumber(race: Race, confirmedRaces: readonly Race[]): Race {
  const confirmedRace = confirmedRaces.find(({ id }) => id === race.id);
  if (confirmedRace) {
    return { ...race, raceNumber: confirmedRace.raceNumber, isNumberConfirmed: true };
  }
  const isNumberTaken = confirmedRaces.some(
    ({ courseId, raceNumber }) => courseId === race.courseId && raceNumber === race.raceNumber,
  );
  return isNumberTaken ? { ...race, raceNumber: null } : race;
}

/** Returns races with the scheduled dates and the confirmed numbers of their stored rows. */
async function addStoredValues(connection: SqlConnection, races: readonly Race[]): Promise<Race[]> {
  const storedRaces = await selectRaces(connection, "source = 'master'", []);
  const storedRacesById = new Map(storedRaces.map((race) => [race.id, race]));
  const datesById = new Map(races.map(({ id, date }) => [id, date]));
  const confirmedRacesByDate = groupBy(
    storedRaces.filter((race) => race.isNumberConfirmed),
    (race) => datesById.get(race.id),
  );
  return races
    .map((race) => keepScheduledDate(race, storedRacesById.get(race.id)))
    .map((race) => keepConfirmedNumber(race, confirmedRacesByDate.get(race.date) ?? []));
}

/** Replaces ON UPDATE CASCADE, which does not run while openDatabase has foreign keys off. */
async function copyRaceDatesToBets(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `UPDATE bets SET race_date = races.date
     FROM races WHERE races.race_key = bets.race_key AND races.date <> bets.race_date`,
  );
}

/**
 * Inserts and updates master races, and removes none. Custom races are then completed from their
 * cards and merged where they equal another race. Call it in a transaction.
 */
export async function seedMasterData(
  connection: SqlConnection,
  { version, races }: MasterData,
  timeMs: number,
): Promise<void> {
  const masterRaces = await addStoredValues(connection, races);
  await upsertRaces(connection, masterRaces);
  await copyRaceDatesToBets(connection);
  await reconcileCustomRaces(connection, masterRaces);
  await connection.runAsync(
    'INSERT OR REPLACE INTO master_meta (id, version, updated_at) VALUES (1, ?, ?)',
    [version, timeMs],
  );
}
