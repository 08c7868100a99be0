import type { SqlConnection } from '@/database/database';
import { foldText } from '@/domain/textFolding';

const REBUILD_BETS_SQL = `
CREATE TABLE new_bets (
  -- Ascends in insertion order.
  bet_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  race_date TEXT NOT NULL,
  race_key INTEGER NOT NULL,
  bet_type TEXT NOT NULL CHECK (bet_type IN (
    'win', 'place', 'bracket_quinella', 'quinella', 'quinella_place', 'exacta', 'trio', 'trifecta',
    'bracket_exacta', 'win5', 'other'
  )),
  -- Net of refund_yen, so 0 for a fully refunded bet.
  stake_yen INTEGER NOT NULL CHECK (stake_yen >= 0 AND stake_yen % 100 = 0),
  refund_yen INTEGER NOT NULL CHECK (refund_yen >= 0 AND refund_yen % 100 = 0),
  payout_yen INTEGER NOT NULL CHECK (payout_yen BETWEEN 0 AND 1000000000 AND payout_yen % 10 = 0),
  is_pending INTEGER NOT NULL DEFAULT 0 CHECK (is_pending IN (0, 1)),
  -- The method of selection, or NULL when that is absent or only text.
  selection_method TEXT,
  -- A Selection as JSON.
  selection TEXT,
  folded_selection TEXT NOT NULL DEFAULT '',
  note TEXT NOT NULL CHECK (length(note) <= 200),
  folded_note TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  CHECK (stake_yen + refund_yen BETWEEN 100 AND 10000000),
  CHECK (stake_yen > 0 OR payout_yen = 0),
  CHECK (NOT is_pending OR (stake_yen > 0 AND payout_yen = 0)),
  -- race_date lets lists and totals skip the join. The cascade keeps it equal to the race's date.
  FOREIGN KEY (race_date, race_key) REFERENCES races (date, race_key) ON UPDATE CASCADE
) STRICT;

-- Version 1 kept refund_yen when the user raised the stake, so their sum can exceed the limit.
INSERT INTO new_bets (
  bet_key, id, race_date, race_key, bet_type, stake_yen, refund_yen, payout_yen,
  note, folded_note, created_at, updated_at, deleted_at
)
SELECT bet_key, id, race_date, race_key, bet_type, stake_yen,
  min(refund_yen, 10000000 - stake_yen), payout_yen,
  note, folded_note, created_at, updated_at, deleted_at
FROM bets;

DROP TABLE bets;
ALTER TABLE new_bets RENAME TO bets;
`;

const CREATE_INDEXES_SQL = `
-- Serves the foreign key, and covers the totals by date, race and method.
CREATE INDEX bets_by_race ON bets (
  race_date, race_key, selection_method, deleted_at, stake_yen, payout_yen, is_pending
);
-- Covers the totals by bet type, and all totals within one bet type.
CREATE INDEX bets_by_type ON bets (bet_type, race_date, race_key, stake_yen, payout_yen, is_pending)
  WHERE deleted_at IS NULL;
-- With race_key, a filter on races skips a bet without reading its row.
CREATE INDEX bets_by_list_order ON bets (race_date, created_at, bet_key, race_key)
  WHERE deleted_at IS NULL;
-- With no statistics, the planner prefers this index only for an equality on its first column.
CREATE INDEX bets_pending ON bets (is_pending, race_date, created_at)
  WHERE deleted_at IS NULL AND is_pending = 1;
-- Search reads only the bets that have text of their own.
CREATE INDEX bets_with_text ON bets (folded_note, selection_method, folded_selection)
  WHERE folded_note <> '' OR (selection_method IS NULL AND folded_selection <> '');
CREATE INDEX bets_by_update ON bets (updated_at);
CREATE INDEX bets_to_purge ON bets (deleted_at) WHERE deleted_at IS NOT NULL;
`;

const RANDOM_UUID_SQL = `lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))
))`;

/** The race of a row of refunded_tickets. Overseas, the name holds the foreign course. */
const TICKET_RACE_KEY_SQL = `(
  SELECT min(race_key) FROM races
  WHERE races.date = tickets.date AND races.course_id = tickets.course_id AND CASE
    WHEN races.race_number IS NULL OR tickets.race_number IS NULL
      THEN races.name_ja = tickets.name_ja
    ELSE races.race_number = tickets.race_number
      AND (races.course_id <> 'overseas' OR races.name_ja = tickets.name_ja)
  END
)`;

interface TicketRace {
  rowId: number;
  names: string;
}

/** Adds the races that a launch purged because their only tickets were refunded. */
async function addRacesOfRefundedTickets(connection: SqlConnection): Promise<void> {
  const ticketRaces = await connection.getAllAsync<TicketRace>(
    `SELECT rowid AS rowId, name_en || char(10) || name_ja AS names FROM refunded_tickets`,
    [],
  );
  // One statement for each ticket, so that a later ticket finds the race of an earlier one.
  for (const { rowId, names } of ticketRaces) {
    await connection.runAsync(
      `INSERT INTO races (
         id, source, date, course_id, race_number, name_en, name_ja, folded_names, name_source
       )
       SELECT ${RANDOM_UUID_SQL}, 'custom', date, course_id, race_number, name_en, name_ja, ?,
         iif(name_en = name_ja, 'user', 'generated')
       FROM refunded_tickets AS tickets WHERE rowid = ? AND ${TICKET_RACE_KEY_SQL} IS NULL`,
      [foldText(names), rowId],
    );
  }
}

// A ticket has no time of entry, so it takes the start of its race day.
const CONVERT_REFUNDED_TICKETS_SQL = `
INSERT INTO bets (
  id, race_date, race_key, bet_type, stake_yen, refund_yen, payout_yen,
  note, folded_note, created_at, updated_at
)
SELECT ${RANDOM_UUID_SQL}, date, ${TICKET_RACE_KEY_SQL}, bet_type, 0, refund_yen, 0,
  '', '', unixepoch(date, '-9 hours') * 1000, unixepoch(date, '-9 hours') * 1000
FROM refunded_tickets AS tickets;

DROP TABLE refunded_tickets;
`;

/** Schema version 4: three more bet types, selections, pending bets, and refunds on the bet alone. */
export async function rebuildBets(connection: SqlConnection): Promise<void> {
  await connection.execAsync(REBUILD_BETS_SQL);
  await addRacesOfRefundedTickets(connection);
  await connection.execAsync(CONVERT_REFUNDED_TICKETS_SQL);
  await connection.execAsync(CREATE_INDEXES_SQL);
}
