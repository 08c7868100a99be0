import type { ImportPlan, PlanOperation } from '@/domain/importPlan';
import { processInBatches, type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { Race } from '@/domain/race';
import type { StoredBet } from '@/domain/storedRecords';

import { type BetMetadata, type BetRecord, insertBetRecords } from './betWrites';
import type { Database, SqlConnection } from './database';
import { upsertRaces } from './raceWrites';

/** A plan whose records have their final ids and every column, so that its inverse is exact. */
export interface ExecutablePlan {
  raceOperations: PlanOperation<Race>[];
  betOperations: PlanOperation<BetRecord>[];
}

function listIdsJson(records: readonly { id: string }[]): string {
  return JSON.stringify(records.map((record) => record.id));
}

async function selectMetadata(
  connection: SqlConnection,
  bets: StoredBet[],
): Promise<Map<string, BetMetadata>> {
  const rows = await connection.getAllAsync<BetMetadata & { id: string }>(
    `SELECT id, bet_key AS betKey, created_at AS createdAtMs, updated_at AS updatedAtMs
     FROM bets WHERE id IN (SELECT value FROM json_each(?))`,
    [listIdsJson(bets)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Replaces the provisional ids of plan, and adds the metadata of each bet. */
export async function preparePlan(
  connection: SqlConnection,
  { createUuid, getTimeMs }: Database,
  plan: ImportPlan,
  reportProgress: ProgressReporter,
): Promise<ExecutablePlan> {
  const newRaceIds = new Map<string, string>();
  const raceOperations = plan.raceOperations.map(({ before, after }) => {
    if (before || !after) {
      return { before, after };
    }
    const race = { ...after, id: createUuid() };
    newRaceIds.set(after.id, race.id);
    return { before, after: race };
  });

  const timeMs = getTimeMs();
  const betOperations: PlanOperation<BetRecord>[] = [];
  await processInBatches(plan.betOperations, reportProgress, async (batch) => {
    const storedBets = batch.flatMap(({ before }) => before ?? []);
    const metadataById = await selectMetadata(connection, storedBets);
    for (const { before, after } of batch) {
      const metadata = before && metadataById.get(before.id);
      betOperations.push({
        before: metadata ? { ...before, ...metadata } : null,
        after: after && {
          ...after,
          id: before?.id ?? createUuid(),
          raceId: newRaceIds.get(after.raceId) ?? after.raceId,
          betKey: metadata?.betKey ?? null,
          createdAtMs: metadata?.createdAtMs ?? timeMs,
          updatedAtMs: timeMs,
        },
      });
    }
  });
  return { raceOperations, betOperations };
}

export function invertPlan({ raceOperations, betOperations }: ExecutablePlan): ExecutablePlan {
  const invertOperation = <Record>({ before, after }: PlanOperation<Record>) => ({
    before: after,
    after: before,
  });
  return {
    raceOperations: raceOperations.map(invertOperation),
    betOperations: betOperations.map(invertOperation),
  };
}

async function deleteBets(connection: SqlConnection, bets: BetRecord[]): Promise<void> {
  await connection.runAsync('DELETE FROM bets WHERE id IN (SELECT value FROM json_each(?))', [
    listIdsJson(bets),
  ]);
}

/** Purges the soft-deleted bets of races first, because their foreign key blocks the deletion. */
async function deleteRaces(connection: SqlConnection, races: Race[]): Promise<void> {
  const conditionSql = 'id IN (SELECT value FROM json_each(?))';
  const params = [listIdsJson(races)];
  await connection.runAsync(
    `DELETE FROM bets WHERE deleted_at IS NOT NULL
     AND race_key IN (SELECT race_key FROM races WHERE ${conditionSql})`,
    params,
  );
  await connection.runAsync(`DELETE FROM races WHERE ${conditionSql}`, params);
}

/** Replaces every record before an operation with the record after it. Call it in a transaction. */
export async function executePlan(
  connection: SqlConnection,
  { raceOperations, betOperations }: ExecutablePlan,
  reportProgress: ProgressReporter,
): Promise<void> {
  const oldBets = betOperations.flatMap(({ before }) => before ?? []);
  const newBets = betOperations.flatMap(({ after }) => after ?? []);
  // The bets that have a key come first, so that no new bet takes one of their keys.
  const orderedBets = newBets
    .filter((bet) => bet.betKey !== null)
    .concat(newBets.filter((bet) => bet.betKey === null));
  const newRaces = raceOperations.flatMap(({ after }) => after ?? []);
  const removedRaces = raceOperations.flatMap(({ before, after }) => (after ? [] : (before ?? [])));

  await processInBatches(oldBets, scaleProgress(reportProgress, 0, 0.05), (batch) =>
    deleteBets(connection, batch),
  );
  await processInBatches(newRaces, scaleProgress(reportProgress, 0.05, 0.25), (batch) =>
    upsertRaces(connection, batch),
  );
  await processInBatches(orderedBets, scaleProgress(reportProgress, 0.25, 0.95), (batch) =>
    insertBetRecords(connection, batch),
  );
  await processInBatches(removedRaces, scaleProgress(reportProgress, 0.95, 1), (batch) =>
    deleteRaces(connection, batch),
  );
  await reportProgress(1);
}
