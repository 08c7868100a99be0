import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import { deleteExpiredChallenges } from './database/challenges';
import { deleteExpiredRequestCounts } from './database/requestCounts';
import { deleteExpiredSessions } from './database/sessions';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

/** Deletes expired rows at start-up and at an interval. It only frees space: reads check expiry. */
export function scheduleExpiredRowCleanup(app: FastifyInstance, context: Context): void {
  async function deleteExpiredRows(): Promise<void> {
    try {
      await deleteExpiredChallenges(context);
      await deleteExpiredSessions(context);
      await deleteExpiredRequestCounts(context);
    } catch (error) {
      app.log.warn({ err: error }, 'Failed to delete expired rows');
    }
  }

  const timer = setInterval(() => void deleteExpiredRows(), CLEANUP_INTERVAL_MS);
  app.addHook('onReady', deleteExpiredRows);
  app.addHook('onClose', () => clearInterval(timer));
}
