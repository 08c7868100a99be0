import { type ImportPlan, type PlanSummary, summarizePlan } from '@/domain/importPlan';
import { ignoreProgress, type ProgressReporter, scaleProgress } from '@/domain/progress';

import type { Database } from './database';
import { type ExecutablePlan, executePlan, invertPlan, preparePlan } from './planExecution';
import { checkRevision, getRecordRevision, selectRevision } from './recordRevision';

interface ImportRequest {
  plan: ImportPlan;
  /** The value of getRecordRevision before the records of plan were read. */
  revision: number;
  fileNames: string[];
}

export interface LastImport {
  fileNames: string[];
  timeMs: number;
  summary: PlanSummary;
}

interface AppliedImport extends LastImport {
  plan: ExecutablePlan;
  /** The revision directly after the import. */
  revision: number;
}

/** In memory, because Undo ends when the app closes. */
const appliedImports = new WeakMap<Database, AppliedImport>();

/**
 * Writes plan in one transaction. It writes nothing when a statement fails, when reportProgress
 * rejects, or when a bet or a race has changed: then it rejects with StaleRevisionError.
 */
export async function applyImport(
  database: Database,
  request: ImportRequest,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { plan, revision } = await database.runTransaction(async (connection) => {
    await checkRevision(connection, request.revision);
    const reportPreparing = scaleProgress(reportProgress, 0, 0.1);
    const executablePlan = await preparePlan(connection, database, request.plan, reportPreparing);
    await executePlan(connection, executablePlan, scaleProgress(reportProgress, 0.1, 1));
    return { plan: executablePlan, revision: await selectRevision(connection) };
  });
  appliedImports.set(database, {
    plan,
    revision,
    fileNames: request.fileNames,
    timeMs: database.getTimeMs(),
    summary: summarizePlan(plan),
  });
}

/** Returns the import that undoLastImport would undo, or null when there is none. */
export async function getLastImport(database: Database): Promise<LastImport | null> {
  const appliedImport = appliedImports.get(database);
  if (!appliedImport || appliedImport.revision !== (await getRecordRevision(database))) {
    return null;
  }
  const { fileNames, timeMs, summary } = appliedImport;
  return { fileNames, timeMs, summary };
}

/** Restores the records from before the last import. Rejects when getLastImport returns null. */
export async function undoLastImport(database: Database): Promise<void> {
  const appliedImport = appliedImports.get(database);
  if (!appliedImport) {
    throw new Error('Cannot undo: database has no applied import');
  }
  await database.runTransaction(async (connection) => {
    await checkRevision(connection, appliedImport.revision);
    await executePlan(connection, invertPlan(appliedImport.plan), ignoreProgress);
  });
  appliedImports.delete(database);
}
