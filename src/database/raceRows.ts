import {
  MAX_MEDIUM_DISTANCE_M,
  MAX_SHORT_DISTANCE_M,
  OTHER_COURSE_ID,
  type Race,
} from '@/domain/race';

import type { SqlConnection, SqlValue } from './database';

/** The result of selecting RACE_COLUMNS_SQL. */
export interface RaceRow extends Omit<Race, 'id' | 'name' | 'isNumberConfirmed'> {
  isNumberConfirmed: 0 | 1;
  raceId: string;
  nameEn: string;
  nameJa: string;
}

export const RACE_COLUMNS_SQL = `
  races.id AS raceId, races.source, races.date, races.course_id AS courseId,
  races.race_number AS raceNumber, races.name_en AS nameEn, races.name_ja AS nameJa,
  races.grade, races.surface, races.distance_m AS distanceM, races.race_class AS raceClass,
  races.name_source AS nameSource, races.scheduled_date AS scheduledDate,
  races.is_number_confirmed AS isNumberConfirmed`;

/** Evaluates to a DistanceCategory, or to NULL for a jump race and a race with no distance. */
export const DISTANCE_CATEGORY_SQL = `CASE
  WHEN races.surface = 'jump' THEN NULL
  WHEN races.distance_m <= ${MAX_SHORT_DISTANCE_M} THEN 'short'
  WHEN races.distance_m <= ${MAX_MEDIUM_DISTANCE_M} THEN 'medium'
  WHEN races.distance_m IS NOT NULL THEN 'long'
END`;

/** True where DISTANCE_CATEGORY_SQL is NULL. Repeats the condition of races_uncategorized. */
export const NO_DISTANCE_CATEGORY_SQL = `(races.surface = 'jump' OR races.distance_m IS NULL)`;

/** Repeats the condition of the partial index races_of_whole_days. */
export const WHOLE_DAY_SQL = `(races.race_number IS NULL AND races.name_source = 'generated')`;

/** True for a flat race whose distance is unknown. False for a whole day and the course `other`. */
export const MISSING_DISTANCE_SQL = `(
  races.distance_m IS NULL AND races.surface IS NOT 'jump'
  AND races.course_id <> '${OTHER_COURSE_ID}' AND NOT ${WHOLE_DAY_SQL}
)`;

/** Joins on the whole foreign key, so that SQLite can look up a race's bets in bets_by_race. */
export const RACE_JOIN_CONDITION_SQL =
  'bets.race_date = races.date AND bets.race_key = races.race_key';

export function toRace(row: RaceRow): Race {
  return {
    id: row.raceId,
    source: row.source,
    date: row.date,
    scheduledDate: row.scheduledDate,
    courseId: row.courseId,
    raceNumber: row.raceNumber,
    isNumberConfirmed: row.isNumberConfirmed === 1,
    name: { en: row.nameEn, ja: row.nameJa },
    nameSource: row.nameSource,
    grade: row.grade,
    raceClass: row.raceClass,
    surface: row.surface,
    distanceM: row.distanceM,
  };
}

export async function selectRaces(
  connection: SqlConnection,
  conditionSql: string,
  params: SqlValue[],
): Promise<Race[]> {
  const rows = await connection.getAllAsync<RaceRow>(
    `SELECT ${RACE_COLUMNS_SQL} FROM races WHERE ${conditionSql}`,
    params,
  );
  return rows.map(toRace);
}
