import type { Race, RaceDetails } from '@/domain/race';
import { completeRaceDetails, findSameRace } from '@/domain/raceIdentity';
import { foldText } from '@/domain/textFolding';

import { runInBatches } from './batchInsert';
import type { Database, SqlConnection } from './database';
import { selectRaces } from './raceRows';

/** Inserts races, and updates those whose id exists. Bets follow a changed date. */
export function upsertRaces(connection: SqlConnection, races: readonly Race[]): Promise<void> {
  return runInBatches(connection, races, {
    createSql: (valuesSql) => `
      INSERT INTO races (
        id, source, date, course_id, race_number, surface, distance_m, grade,
        name_en, name_ja, folded_names
      ) ${valuesSql}
      ON CONFLICT (id) DO UPDATE SET
        date = excluded.date, course_id = excluded.course_id, race_number = excluded.race_number,
        surface = excluded.surface, distance_m = excluded.distance_m, grade = excluded.grade,
        name_en = excluded.name_en, name_ja = excluded.name_ja,
        folded_names = excluded.folded_names`,
    getParams: (race) => [
      race.id,
      race.source,
      race.date,
      race.courseId,
      race.raceNumber,
      race.surface,
      race.distanceM,
      race.grade,
      race.name.en,
      race.name.ja,
      foldText(`${race.name.en}\n${race.name.ja}`),
    ],
  });
}

/** Moves every bet of customRaceId, deleted ones included, to targetRaceId, and removes the race. */
export async function mergeCustomRace(
  connection: SqlConnection,
  customRaceId: string,
  targetRaceId: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE bets SET (race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?)
     WHERE (race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?)`,
    [targetRaceId, customRaceId],
  );
  await connection.runAsync('DELETE FROM races WHERE id = ?', [customRaceId]);
}

async function saveCustomRace(
  connection: SqlConnection,
  raceId: string,
  details: RaceDetails,
): Promise<Race> {
  const race: Race = { ...details, id: raceId, source: 'custom' };
  await upsertRaces(connection, [race]);
  return race;
}

/**
 * Returns the race that details describe, and creates it only when no stored race is the same.
 * An existing custom race gains the fields that it lacks.
 */
export function addCustomRace(database: Database, details: RaceDetails): Promise<Race> {
  return database.runTransaction(async (connection) => {
    const racesOnDate = await selectRaces(connection, 'date = ?', [details.date]);
    const sameRace = findSameRace(details, racesOnDate);
    if (!sameRace) {
      return saveCustomRace(connection, database.createUuid(), details);
    }
    return sameRace.source === 'master'
      ? sameRace
      : saveCustomRace(connection, sameRace.id, completeRaceDetails(sameRace, details));
  });
}

/**
 * Replaces the details of a custom race, and returns the race that holds its bets afterwards.
 * That is another race when the new details describe it; a custom one takes the new details.
 */
export function updateCustomRace(
  database: Database,
  raceId: string,
  details: RaceDetails,
): Promise<Race> {
  return database.runTransaction(async (connection) => {
    const [race] = await selectRaces(connection, 'id = ?', [raceId]);
    if (race?.source !== 'custom') {
      throw new Error(`No custom race has raceId "${raceId}"`);
    }
    const otherRaces = await selectRaces(connection, 'date = ? AND id <> ?', [
      details.date,
      raceId,
    ]);
    const sameRace = findSameRace(details, otherRaces);
    if (!sameRace) {
      return saveCustomRace(connection, raceId, details);
    }
    await mergeCustomRace(connection, raceId, sameRace.id);
    return sameRace.source === 'master'
      ? sameRace
      : saveCustomRace(connection, sameRace.id, completeRaceDetails(details, sameRace));
  });
}
