import type { SqlConnection } from '@/database/database';

const CREATE_INDEXES_SQL = `
-- Covers the totals by method. The planner rates it as covering only with deleted_at among its columns.
CREATE INDEX bets_by_method ON bets (
  selection_method, race_date, race_key, stake_yen, payout_yen, is_pending, deleted_at
) WHERE deleted_at IS NULL AND stake_yen > 0;
-- The first entry that matches a filter is its biggest win.
CREATE INDEX bets_by_profit ON bets (
  payout_yen - stake_yen DESC, stake_yen, payout_yen, race_date, race_key
) WHERE deleted_at IS NULL AND payout_yen > stake_yen;

-- Lets the totals by class read the races in the order of their groups.
CREATE INDEX races_by_class ON races (coalesce(grade, race_class), date);
-- With no statistics, the planner prefers this index only for an equality on its first column.
CREATE INDEX races_of_whole_days ON races (race_number, date)
  WHERE race_number IS NULL AND name_source = 'generated';
-- Holds the races that the heatmap excludes.
CREATE INDEX races_uncategorized ON races (date) WHERE surface = 'jump' OR distance_m IS NULL;
`;

/** Schema version 6: indexes with which Analysis and Breakdown avoid a sort or a second scan. */
export function createAnalysisIndexes(connection: SqlConnection): Promise<void> {
  return connection.execAsync(CREATE_INDEXES_SQL);
}
