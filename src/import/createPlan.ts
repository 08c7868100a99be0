import type { ImportPlan, PlanOperation } from '@/domain/importPlan';
import type { StoredRecords } from '@/domain/storedRecords';

/** No stage mutates a record, so a record is unchanged exactly when it is the same object. */
function listOperations<Record extends { id: string }>(
  recordsBefore: readonly Record[],
  recordsAfter: readonly Record[],
): PlanOperation<Record>[] {
  const remainingById = new Map<string, Record>();
  recordsBefore.forEach((record) => remainingById.set(record.id, record));
  const operations: PlanOperation<Record>[] = [];
  for (const after of recordsAfter) {
    const before = remainingById.get(after.id) ?? null;
    remainingById.delete(after.id);
    if (before !== after) {
      operations.push({ before, after });
    }
  }
  return operations.concat([...remainingById.values()].map((before) => ({ before, after: null })));
}

/** Returns the operations that turn stored into result. A new race with no bet is left out. */
export function createPlan(stored: StoredRecords, result: StoredRecords): ImportPlan {
  const betOperations = listOperations(stored.bets, result.bets);
  const usedRaceIds = new Set(betOperations.map(({ after }) => after?.raceId));
  const raceOperations = listOperations(stored.races, result.races).filter(
    ({ before, after }) => before !== null || usedRaceIds.has(after?.id),
  );
  return { raceOperations, betOperations };
}
