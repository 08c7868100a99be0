import type { Bet, BetFilter } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';

import { buildFilterSql } from './betFilterSql';
import { BET_DETAIL_COLUMNS_SQL, type BetDetailsRow, toBetDetails } from './betRows';
import type { Database } from './database';
import { RACE_COLUMNS_SQL, type RaceRow, toRace } from './raceRows';
import { selectRows } from './selectRows';

/** The sort key of the last bet of a page. */
export interface BetCursor {
  date: IsoDate;
  createdAtMs: number;
  betKey: number;
}

export interface BetPage {
  bets: Bet[];
  /** Null on the last page. */
  nextCursor: BetCursor | null;
}

interface BetRow extends BetDetailsRow, BetCursor, RaceRow {
  id: string;
}

// CROSS JOIN keeps bets as the outer loop, so that a page is read in index order.
const SELECT_BETS_SQL = `
  SELECT bets.id, ${BET_DETAIL_COLUMNS_SQL}, bets.created_at AS createdAtMs,
    bets.bet_key AS betKey, ${RACE_COLUMNS_SQL}
  FROM bets CROSS JOIN races USING (race_key)`;

function toBet(row: BetRow): Bet {
  return { ...toBetDetails(row), id: row.id, race: toRace(row) };
}

function toCursor({ date, createdAtMs, betKey }: BetRow): BetCursor {
  return { date, createdAtMs, betKey };
}

function toPage(rows: BetRow[], pageSize: number): BetPage {
  const lastRow = rows[pageSize - 1];
  return {
    bets: rows.slice(0, pageSize).map(toBet),
    nextCursor: lastRow && rows.length > pageSize ? toCursor(lastRow) : null,
  };
}

export async function hasBets(database: Database): Promise<boolean> {
  const rows = await selectRows(
    database,
    'SELECT 1 FROM bets WHERE deleted_at IS NULL LIMIT 1',
    [],
  );
  return rows.length > 0;
}

export async function findBet(database: Database, betId: string): Promise<Bet | null> {
  const [row] = await selectRows<BetRow>(
    database,
    `${SELECT_BETS_SQL} WHERE bets.id = ? AND bets.deleted_at IS NULL`,
    [betId],
  );
  return row ? toBet(row) : null;
}

/** Returns the dates that have a bet matching filter, in ascending order. */
export async function listBetDates(database: Database, filter: BetFilter): Promise<IsoDate[]> {
  const { sql, params } = buildFilterSql(filter);
  const rows = await selectRows<{ date: IsoDate }>(
    database,
    `SELECT DISTINCT race_date AS date FROM bets WHERE ${sql} ORDER BY race_date`,
    params,
  );
  return rows.map((row) => row.date);
}

/** SQLite seeks by one upper bound only, and would scan from the end of the range to cursor. */
function narrowDateRange(filter: BetFilter, cursor: BetCursor): BetFilter {
  return {
    ...filter,
    dateRange: filter.dateRange && { ...filter.dateRange, endDate: cursor.date },
  };
}

interface PageOptions {
  cursor?: BetCursor | null;
  /** The number of bets in a page. */
  limit: number;
}

/** Reads one row beyond limit, to detect whether another page follows. */
function selectBetRows(database: Database, filter: BetFilter, { cursor, limit }: PageOptions) {
  const condition = buildFilterSql(cursor ? narrowDateRange(filter, cursor) : filter);
  const cursorSql = cursor ? 'AND (bets.race_date, bets.created_at, bets.bet_key) < (?, ?, ?)' : '';
  const cursorParams = cursor ? [cursor.date, cursor.createdAtMs, cursor.betKey] : [];
  return selectRows<BetRow>(
    database,
    `${SELECT_BETS_SQL} WHERE ${condition.sql} ${cursorSql}
     ORDER BY bets.race_date DESC, bets.created_at DESC, bets.bet_key DESC LIMIT ?`,
    [...condition.params, ...cursorParams, limit + 1],
  );
}

/** Returns the page after cursor: by race date, createdAt and insertion order, newest first. */
export async function listBets(
  database: Database,
  filter: BetFilter,
  options: PageOptions,
): Promise<BetPage> {
  return toPage(await selectBetRows(database, filter, options), options.limit);
}

/** Like listBets, for up to pageCount pages. One statement reads them, so filter is evaluated once. */
export async function listBetPages(
  database: Database,
  filter: BetFilter,
  { cursor, limit, pageCount }: PageOptions & { pageCount: number },
): Promise<BetPage[]> {
  const rows = await selectBetRows(database, filter, { cursor, limit: limit * pageCount });
  const length = Math.min(pageCount, Math.ceil(rows.length / limit));
  return Array.from({ length }, (_, index) => toPage(rows.slice(index * limit), limit));
}
