import type { BetFilter } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { Race } from '@/domain/race';
import {
  createRaceDay,
  hasNumberedRaces,
  listActiveCourseIds,
  listEarlierWeekdays,
  type RaceDay,
  type RaceWithBetCount,
} from '@/domain/raceDay';

import { buildJoinedBetsSql } from './betFilterSql';
import type { Database } from './database';
import {
  MISSING_DISTANCE_SQL,
  RACE_COLUMNS_SQL,
  RACE_JOIN_CONDITION_SQL,
  type RaceRow,
  selectRaces,
  toRace,
} from './raceRows';
import { selectRows } from './selectRows';

interface RaceRowWithBetCount extends RaceRow {
  betCount: number;
}

/** The number of latest bets whose courses count as recent. */
const RECENT_BET_COUNT = 200;

function toRaceWithBetCount(row: RaceRowWithBetCount): RaceWithBetCount {
  return { ...toRace(row), betCount: row.betCount };
}

/** Returns the race of a raceKey from listRaceTotals. */
export async function getRaceByKey(database: Database, raceKey: number): Promise<Race | null> {
  const [race] = await database.runQuery((connection) =>
    selectRaces(connection, 'race_key = ?', [raceKey]),
  );
  return race ?? null;
}

/** Returns the master and custom races of date, by course and then race number, unnumbered last. */
export async function listRacesOnDate(
  database: Database,
  date: IsoDate,
): Promise<RaceWithBetCount[]> {
  const rows = await selectRows<RaceRowWithBetCount>(
    database,
    `SELECT ${RACE_COLUMNS_SQL}, (
       SELECT count(*) FROM bets WHERE ${RACE_JOIN_CONDITION_SQL} AND bets.deleted_at IS NULL
     ) AS betCount
     FROM races WHERE date = ?
     ORDER BY course_id, race_number NULLS LAST, race_key`,
    [date],
  );
  return rows.map(toRaceWithBetCount);
}

async function listCourseIdsWithBets(
  database: Database,
  dates: readonly IsoDate[],
): Promise<string[]> {
  const rows = await selectRows<{ courseId: string }>(
    database,
    `SELECT course_id AS courseId FROM races
     WHERE date IN (SELECT value FROM json_each(?)) AND EXISTS (
       SELECT 1 FROM bets WHERE ${RACE_JOIN_CONDITION_SQL} AND bets.deleted_at IS NULL
     )
     GROUP BY course_id ORDER BY max(date) DESC, course_id`,
    [JSON.stringify(dates)],
  );
  return rows.map((row) => row.courseId);
}

export async function getRaceDay(database: Database, date: IsoDate): Promise<RaceDay> {
  const races = await listRacesOnDate(database, date);
  const weekdayCourseIds = await listCourseIdsWithBets(database, listEarlierWeekdays(date));
  return createRaceDay(date, races, weekdayCourseIds);
}

/** Returns, for each of dates, the number of courses with a JRA meeting or a stored race. */
export async function countMeetingsByDate(
  database: Database,
  dates: readonly IsoDate[],
): Promise<Record<IsoDate, number>> {
  const rows = await selectRows<{ date: IsoDate; courseId: string }>(
    database,
    `SELECT DISTINCT date, course_id AS courseId FROM races
     WHERE date IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(dates)],
  );
  return Object.fromEntries(
    dates.map((date) => {
      const rowsOnDate = rows.filter((row) => row.date === date);
      return [date, listActiveCourseIds(date, rowsOnDate).filter(hasNumberedRaces).length];
    }),
  );
}

export async function findLatestRaceDate(
  database: Database,
  onOrBeforeDate: IsoDate,
): Promise<IsoDate | null> {
  const [row] = await selectRows<{ date: IsoDate }>(
    database,
    'SELECT date FROM races WHERE date <= ? ORDER BY date DESC LIMIT 1',
    [onOrBeforeDate],
  );
  return row?.date ?? null;
}

/** Returns the distinct courses of the most recently entered bets, latest first. */
export async function listRecentCourseIds(database: Database): Promise<string[]> {
  const rows = await selectRows<{ courseId: string }>(
    database,
    `SELECT course_id AS courseId
     FROM (
       SELECT bet_key, race_key FROM bets WHERE deleted_at IS NULL ORDER BY bet_key DESC LIMIT ?
     ) CROSS JOIN races USING (race_key)
     GROUP BY course_id ORDER BY max(bet_key) DESC`,
    [RECENT_BET_COUNT],
  );
  return rows.map((row) => row.courseId);
}

/** Returns a page of the races that have no distance and a bet that matches filter, newest first. */
export async function listRacesWithoutDistance(
  database: Database,
  filter: BetFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<RaceWithBetCount[]> {
  const condition = buildJoinedBetsSql(filter);
  const rows = await selectRows<RaceRowWithBetCount>(
    database,
    `SELECT ${RACE_COLUMNS_SQL}, count(*) AS betCount
     FROM races CROSS JOIN bets ON ${RACE_JOIN_CONDITION_SQL}
     WHERE ${MISSING_DISTANCE_SQL} AND ${condition.sql}
     GROUP BY races.race_key
     ORDER BY races.date DESC, races.course_id, races.race_number NULLS LAST, races.race_key
     LIMIT ? OFFSET ?`,
    [...condition.params, limit, offset],
  );
  return rows.map(toRaceWithBetCount);
}

/** Counts the races that listRacesWithoutDistance lists. */
export async function countRacesWithoutDistance(
  database: Database,
  filter: BetFilter,
): Promise<number> {
  const condition = buildJoinedBetsSql(filter);
  const [row] = await selectRows<{ raceCount: number }>(
    database,
    `SELECT count(*) AS raceCount FROM races
     WHERE ${MISSING_DISTANCE_SQL}
       AND EXISTS (SELECT 1 FROM bets WHERE ${RACE_JOIN_CONDITION_SQL} AND ${condition.sql})`,
    condition.params,
  );
  return row?.raceCount ?? 0;
}
