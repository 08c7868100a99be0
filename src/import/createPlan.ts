import type { ImportPlan, PlanOperation } from '@/domain/importPlan';
import type { StoredRecords } from '@/domain/storedRecords';

/**
 * No stage mutates or reorders records: recordsAfter holds the remaining ones in their order, then
 * the added ones. A record is unchanged exactly when it is the same object.
 */
function listOperations<Record extends { id: string }>(
  recordsBefore: readonly Record[],
  recordsAfter: readonly Record[],
): PlanOperation<Record>[] {
  const updates: PlanOperation<Record>[] = [];
  const removals: PlanOperation<Record>[] = [];
  recordsBefore.forEach((before, index) => {
    const after = recordsAfter[index - removals.length];
    if (after?.id !== before.id) {
      removals.push({ before, after: null });
    } else if (after !== before) {
      updates.push({ before, after });
    }
  });
  const additions = recordsAfter
    .slice(recordsBefore.length - removals.length)
    .map((after) => ({ before: null, after }));
  return updates.concat(additions, removals);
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
