import type { ImportChanges } from '@/csv/preview/importChanges';
import type { ImportBet, ImportRace } from '@/csv/preview/importRecords';
import { processInBatches, type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { Race } from '@/domain/race';

import { runInBatches } from './batchInsert';
import { insertBets, type NewBet } from './betWrites';
import type { Database, SqlConnection } from './database';
import { mergeCustomRace, upsertRaces } from './raceWrites';
import { getRevision } from './storedRecords';

function updateAmounts(
  connection: SqlConnection,
  bets: ImportChanges['updatedBets'],
  timeMs: number,
) {
  return runInBatches(connection, bets, {
    createSql: (valuesSql) => `
      WITH results (id, stake_yen, payout_yen, refund_yen, time_ms) AS (${valuesSql})
      UPDATE bets
      SET stake_yen = results.stake_yen, payout_yen = results.payout_yen,
        refund_yen = results.refund_yen, updated_at = time_ms
      FROM results WHERE bets.id = results.id`,
    getParams: (bet) => [bet.id, bet.stakeYen, bet.payoutYen, bet.refundYen, timeMs],
  });
}

function deleteBets(connection: SqlConnection, betIds: string[], timeMs: number) {
  return runInBatches(connection, betIds, {
    createSql: (valuesSql) => `
      WITH refunds (id, time_ms) AS (${valuesSql})
      UPDATE bets SET deleted_at = time_ms, updated_at = time_ms
      FROM refunds WHERE bets.id = refunds.id`,
    getParams: (betId) => [betId, timeMs],
  });
}

function moveBets(connection: SqlConnection, bets: NewBet[], timeMs: number) {
  return runInBatches(connection, bets, {
    createSql: (valuesSql) => `
      WITH moves (id, race_id, time_ms) AS (${valuesSql})
      UPDATE bets SET race_date = races.date, race_key = races.race_key, updated_at = time_ms
      FROM moves JOIN races ON races.id = race_id WHERE bets.id = moves.id`,
    getParams: (bet) => [bet.id, bet.raceId, timeMs],
  });
}

/**
 * Writes changes in one transaction. It writes nothing when a statement fails, when reportProgress
 * rejects, or when the database changed after the preview, whose counts would then be wrong.
 */
export function writeImport(
  database: Database,
  changes: ImportChanges,
  reportProgress: ProgressReporter,
): Promise<void> {
  const newRaceIds = new Map<ImportRace, string>();

  function getRaceId(race: ImportRace): string {
    let raceId = race.storedRace?.id ?? newRaceIds.get(race);
    if (raceId === undefined) {
      raceId = database.createUuid();
      newRaceIds.set(race, raceId);
    }
    return raceId;
  }

  function toRace(race: ImportRace): Race {
    return { ...race, id: getRaceId(race) };
  }

  function toBet(bet: ImportBet): NewBet {
    return { ...bet, id: bet.storedBet?.id ?? database.createUuid(), raceId: getRaceId(bet.race) };
  }

  return database.runTransaction(async (connection) => {
    const revision = await getRevision(connection);
    if (revision !== changes.revision) {
      throw new Error(
        `Stale import preview: revision is ${revision}, expected ${changes.revision}`,
      );
    }
    const timeMs = database.getTimeMs();
    const races = changes.newRaces.concat(changes.completedRaces);

    await deleteBets(connection, changes.deletedBetIds, timeMs);
    await processInBatches(changes.updatedBets, scaleProgress(reportProgress, 0, 0.05), (batch) =>
      updateAmounts(connection, batch, timeMs),
    );
    await processInBatches(races, scaleProgress(reportProgress, 0.05, 0.25), (batch) =>
      upsertRaces(connection, batch.map(toRace)),
    );
    await moveBets(connection, changes.movedBets.map(toBet), timeMs);
    for (const { customRaceId, masterRaceId } of changes.mergedRaces) {
      await mergeCustomRace(connection, customRaceId, masterRaceId);
    }
    await insertBets(
      connection,
      changes.refundedTickets.map((bet) => ({ ...toBet(bet), id: database.createUuid() })),
      timeMs,
    );
    await processInBatches(changes.addedBets, scaleProgress(reportProgress, 0.25, 1), (batch) =>
      insertBets(connection, batch.map(toBet), timeMs),
    );
  });
}
