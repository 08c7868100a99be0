import type { DateRange, IsoDate } from '@/domain/dates';
import { PROGRESS_BATCH_SIZE, type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { StoredBet, StoredRecords } from '@/domain/storedRecords';

import { BET_DETAIL_COLUMNS_SQL, type BetDetailsRow, toBetDetails } from './betRows';
import type { Database, SqlConnection } from './database';
import { RACE_COLUMNS_SQL, type RaceRow, toRace } from './raceRows';

type StoredBetRow = BetDetailsRow & Pick<StoredBet, 'id' | 'raceId'>;

interface PagedQuery {
  columnsSql: string;
  /** A table and a condition with two parameters: the first and the last date. */
  sourceSql: string;
  orderSql: string;
}

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

const RACES_QUERY: PagedQuery = {
  columnsSql: RACE_COLUMNS_SQL,
  sourceSql: 'races WHERE date BETWEEN ? AND ?',
  orderSql: 'date, race_key',
};

// Unlike a join, the subquery does not run for the rows that OFFSET skips.
const BETS_QUERY: PagedQuery = {
  columnsSql: `id, ${BET_DETAIL_COLUMNS_SQL},
    (SELECT id FROM races WHERE races.race_key = bets.race_key) AS raceId`,
  sourceSql: 'bets WHERE deleted_at IS NULL AND race_date BETWEEN ? AND ?',
  orderSql: 'race_date, created_at, bet_key',
};

/** Extends dateRange to the actual dates of the races that were postponed from within it. */
async function extendToPostponedRaces(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<DateRange> {
  const rows = await connection.getAllAsync<{ date: IsoDate }>(
    'SELECT date FROM races WHERE scheduled_date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  const dates = [startDate, endDate, ...rows.map((row) => row.date)].sort();
  return { startDate: dates[0] ?? startDate, endDate: dates.at(-1) ?? endDate };
}

async function selectInPages<Row>(
  connection: SqlConnection,
  { columnsSql, sourceSql, orderSql }: PagedQuery,
  { startDate, endDate }: DateRange,
  reportProgress: ProgressReporter,
): Promise<Row[]> {
  const [count] = await connection.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${sourceSql}`,
    [startDate, endDate],
  );
  const rowCount = count?.rowCount ?? 0;
  const rows: Row[] = [];
  for (let offset = 0; offset < rowCount; offset += PROGRESS_BATCH_SIZE) {
    const page = await connection.getAllAsync<Row>(
      `SELECT ${columnsSql} FROM ${sourceSql} ORDER BY ${orderSql} LIMIT ? OFFSET ?`,
      [startDate, endDate, PROGRESS_BATCH_SIZE, offset],
    );
    rows.push(...page);
    await reportProgress(rows.length / rowCount);
  }
  return rows;
}

/** Reads the races and bets of requestedRange in one queued operation, so that no write intervenes. */
export function readStoredRecords(
  database: Database,
  reportProgress: ProgressReporter,
  requestedRange = ALL_DATES,
): Promise<StoredRecords> {
  return database.runQuery(async (connection) => {
    const dateRange = await extendToPostponedRaces(connection, requestedRange);
    const reportRaces = scaleProgress(reportProgress, 0, 0.3);
    const reportBets = scaleProgress(reportProgress, 0.3, 1);
    const raceRows = await selectInPages<RaceRow>(connection, RACES_QUERY, dateRange, reportRaces);
    const betRows = await selectInPages<StoredBetRow>(
      connection,
      BETS_QUERY,
      dateRange,
      reportBets,
    );
    const bets = betRows.map((row) => ({ ...toBetDetails(row), id: row.id, raceId: row.raceId }));
    return { races: raceRows.map(toRace), bets };
  });
}
