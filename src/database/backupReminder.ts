import { DAY_MS } from '@/domain/dates';

import type { Database } from './database';
import { getLastExportTimeMs } from './lastExport';
import { readPreference, writePreference } from './preferences';
import { selectRows } from './selectRows';

const PREFERENCE_KEY = 'backupReminderDismissedAtMs';
const REMINDER_BET_COUNT = 100;
const REMINDER_AGE_MS = 30 * DAY_MS;

/**
 * Returns true when REMINDER_BET_COUNT bets have changed since the last export or dismissal, or
 * when one such change is REMINDER_AGE_MS old.
 */
export async function isBackupDue(database: Database): Promise<boolean> {
  const startTimeMs = Math.max(
    (await getLastExportTimeMs(database)) ?? 0,
    (await readPreference<number>(database, PREFERENCE_KEY)) ?? 0,
  );
  const changes = await selectRows<{ timeMs: number }>(
    database,
    `SELECT updated_at AS timeMs FROM bets WHERE updated_at > ? AND deleted_at IS NULL
     ORDER BY updated_at LIMIT ?`,
    [startTimeMs, REMINDER_BET_COUNT],
  );
  const nowMs = database.getTimeMs();
  return (
    changes.length === REMINDER_BET_COUNT ||
    changes.some(({ timeMs }) => nowMs - timeMs >= REMINDER_AGE_MS)
  );
}

export function dismissBackupReminder(database: Database): Promise<void> {
  return writePreference(database, PREFERENCE_KEY, database.getTimeMs());
}
