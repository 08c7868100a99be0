import { createCustomRace, type Race, type RaceDetails } from '@/domain/race';
import { completeRaceDetails } from '@/domain/raceCompletion';
import { findSameRace } from '@/domain/raceIdentity';
import { formatCourseAndNumber } from '@/domain/raceLabels';
import { foldText } from '@/domain/textFolding';

import { runInBatches } from './batchInsert';
import type { Database, SqlConnection } from './database';
import { selectRaces } from './raceRows';

/** A card's name replaces `中山9R` in Japanese, which must still find the race. */
function foldNames(race: Race): string {
  const generatedNames = race.nameSource === 'card' ? [formatCourseAndNumber(race, 'ja')] : [];
  return foldText([race.name.en, race.name.ja, ...generatedNames].join('\n'));
}

/** Inserts races, and updates those whose id exists. Bets follow a changed date. */
export function upsertRaces(connection: SqlConnection, races: readonly Race[]): Promise<void> {
  return runInBatches(connection, races, {
    createSql: (valuesSql) => `
      INSERT INTO races (
        id, source, date, course_id, race_number, surface, distance_m, grade,
        race_class, scheduled_date, is_number_confirmed, name_source, name_en, name_ja, folded_names
      ) ${valuesSql}
      ON CONFLICT (id) DO UPDATE SET
        date = excluded.date, course_id = excluded.course_id, race_number = excluded.race_number,
        surface = excluded.surface, distance_m = excluded.distance_m, grade = excluded.grade,
        race_class = excluded.race_class, scheduled_date = excluded.scheduled_date,
        is_number_confirmed = excluded.is_number_confirmed, name_source = excluded.name_source,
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
      race.raceClass,
      race.scheduledDate,
      Number(race.isNumberConfirmed),
      race.nameSource,
      race.name.en,
      race.name.ja,
      foldNames(race),
    ],
  });
}

/** Moves every bet of sourceRaceId, deleted ones included, to targetRaceId. */
export async function moveBets(
  connection: SqlConnection,
  sourceRaceId: string,
  targetRaceId: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE bets SET (race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?)
     WHERE (race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?)`,
    [targetRaceId, sourceRaceId],
  );
}

/** Moves the bets of customRaceId to targetRaceId, and removes the custom race. */
export async function mergeCustomRace(
  connection: SqlConnection,
  customRaceId: string,
  targetRaceId: string,
): Promise<void> {
  await moveBets(connection, customRaceId, targetRaceId);
  await connection.runAsync('DELETE FROM races WHERE id = ?', [customRaceId]);
}

/**
 * Stores details under raceId, unless another race is the same. That race then receives the bets
 * of raceId and, if it is a custom race, the fields that it lacks.
 */
async function saveCustomRace(
  connection: SqlConnection,
  raceId: string,
  details: RaceDetails,
): Promise<Race> {
  const otherRaces = await selectRaces(connection, 'date = ? AND id <> ?', [details.date, raceId]);
  const sameRace = findSameRace(details, otherRaces);
  if (!sameRace) {
    const race = createCustomRace(raceId, details);
    await upsertRaces(connection, [race]);
    return race;
  }
  await mergeCustomRace(connection, raceId, sameRace.id);
  // A race that gains a name or a number can in turn become the same as a third race.
  return sameRace.source === 'master'
    ? sameRace
    : saveCustomRace(connection, sameRace.id, completeRaceDetails(sameRace, details));
}

/** Returns the stored race with the id or the identity of race. Inserts race when there is none. */
export async function storeRace(connection: SqlConnection, race: Race): Promise<Race> {
  const [storedRace] = await selectRaces(connection, 'id = ?', [race.id]);
  return storedRace ?? saveCustomRace(connection, race.id, race);
}

/** Returns the master or custom race that details describe, creating it when there is none. */
export function addCustomRace(database: Database, details: RaceDetails): Promise<Race> {
  return database.runTransaction((connection) =>
    saveCustomRace(connection, database.createUuid(), details),
  );
}

/**
 * Replaces the details of a custom race, which need not be stored yet. Returns the race that holds
 * its bets afterwards: another race when the new details describe that one.
 */
export function updateCustomRace(
  database: Database,
  raceId: string,
  details: RaceDetails,
): Promise<Race> {
  return database.runTransaction(async (connection) => {
    const [race] = await selectRaces(connection, 'id = ?', [raceId]);
    if (race?.source === 'master') {
      throw new Error(`raceId "${raceId}" is a master race: expected a custom race`);
    }
    return saveCustomRace(connection, raceId, details);
  });
}

/**
 * Stores the surface and distanceM of a custom race, and returns the stored race. It merges no
 * races, so it can be undone. When race resolves to a master race, that race is returned unchanged.
 */
export function setRaceConditions(database: Database, race: Race): Promise<Race> {
  return database.runTransaction(async (connection) => {
    const storedRace = await storeRace(connection, race);
    if (storedRace.source === 'master') {
      return storedRace;
    }
    const updatedRace = { ...storedRace, surface: race.surface, distanceM: race.distanceM };
    await upsertRaces(connection, [updatedRace]);
    return updatedRace;
  });
}
