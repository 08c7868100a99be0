import type { SqlConnection } from '@/database/database';

const RACES_TABLE_SQL = `CREATE TABLE races (
  race_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL CHECK (source IN ('master', 'custom')),
  -- The modifier makes date() normalize a day that does not exist, such as 2025-02-30.
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  course_id TEXT NOT NULL,
  race_number INTEGER CHECK (race_number BETWEEN 1 AND 12),
  surface TEXT CHECK (surface IN ('turf', 'dirt')),
  distance_m INTEGER CHECK (distance_m BETWEEN 200 AND 5000),
  grade TEXT CHECK (grade IN ('G1', 'G2', 'G3', 'Jpn1', 'Jpn2', 'Jpn3')),
  name_en TEXT NOT NULL CHECK (length(name_en) BETWEEN 1 AND 100),
  name_ja TEXT NOT NULL CHECK (length(name_ja) BETWEEN 1 AND 100),
  -- Both names after foldText, for search. SQLite cannot fold character width or non-ASCII case.
  folded_names TEXT NOT NULL
) STRICT`;

const BETS_TABLE_SQL = `CREATE TABLE bets (
  -- Ascends in insertion order.
  bet_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  race_date TEXT NOT NULL,
  race_key INTEGER NOT NULL,
  bet_type TEXT NOT NULL CHECK (bet_type IN (
    'win', 'place', 'bracket_quinella', 'quinella', 'quinella_place', 'exacta', 'trio', 'trifecta'
  )),
  stake_yen INTEGER NOT NULL CHECK (stake_yen BETWEEN 100 AND 10000000 AND stake_yen % 100 = 0),
  payout_yen INTEGER NOT NULL CHECK (payout_yen BETWEEN 0 AND 1000000000 AND payout_yen % 10 = 0),
  -- The refund that an import subtracted from stake_yen. It identifies the ticket in an older file.
  refund_yen INTEGER NOT NULL DEFAULT 0 CHECK (refund_yen >= 0),
  note TEXT NOT NULL CHECK (length(note) <= 200),
  folded_note TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  -- race_date lets lists and totals skip the join. The cascade keeps it equal to the race's date.
  FOREIGN KEY (race_date, race_key) REFERENCES races (date, race_key) ON UPDATE CASCADE
) STRICT`;

// A ticket describes its race instead of referring to it, because a race with no bets is purged.
const REFUNDED_TICKETS_TABLE_SQL = `CREATE TABLE refunded_tickets (
  date TEXT NOT NULL,
  course_id TEXT NOT NULL,
  race_number INTEGER,
  name_en TEXT NOT NULL,
  name_ja TEXT NOT NULL,
  bet_type TEXT NOT NULL,
  refund_yen INTEGER NOT NULL CHECK (refund_yen > 0)
) STRICT`;

const MASTER_META_TABLE_SQL = `CREATE TABLE master_meta (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT`;

const LAST_EXPORT_TABLE_SQL = `CREATE TABLE last_export (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  started_at INTEGER NOT NULL
) STRICT`;

const STATEMENTS = [
  RACES_TABLE_SQL,
  BETS_TABLE_SQL,
  REFUNDED_TICKETS_TABLE_SQL,
  MASTER_META_TABLE_SQL,
  LAST_EXPORT_TABLE_SQL,
  'CREATE UNIQUE INDEX races_by_date ON races (date, race_key)',
  // Serves the foreign key, and covers the totals by date and by race.
  'CREATE INDEX bets_by_race ON bets (race_date, race_key, deleted_at, stake_yen, payout_yen)',
  `CREATE INDEX bets_by_type ON bets (bet_type, race_date, stake_yen, payout_yen)
   WHERE deleted_at IS NULL`,
  // SQLite appends bet_key, the last sort key of the list, to every index.
  'CREATE INDEX bets_by_list_order ON bets (race_date, created_at) WHERE deleted_at IS NULL',
  'CREATE INDEX bets_to_purge ON bets (deleted_at) WHERE deleted_at IS NOT NULL',
];

/**
 * Schema version 1. The limits are literals, not the constants of src/domain, because a released
 * migration must never change. Times are milliseconds since the Unix epoch. No table has a user id,
 * because each account has its own file.
 */
export function createInitialSchema(connection: SqlConnection): Promise<void> {
  return connection.execAsync(STATEMENTS.join(';\n'));
}
