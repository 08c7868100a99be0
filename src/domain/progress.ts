/**
 * Receives the completed fraction (0 to 1) of a long operation. The operation awaits it, so the
 * caller can let the screen update, or reject to cancel the operation.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** The number of rows that a long operation processes between two progress reports. */
export const PROGRESS_BATCH_SIZE = 2000;

export const ignoreProgress: ProgressReporter = () => Promise.resolve();

/** Returns a reporter for a stage that covers startFraction to endFraction of the operation. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  startFraction: number,
  endFraction: number,
): ProgressReporter {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Returns a reporter for part partIndex of an operation with partCount equal parts. */
export function splitProgress(
  reportProgress: ProgressReporter,
  partIndex: number,
  partCount: number,
): ProgressReporter {
  return scaleProgress(reportProgress, partIndex / partCount, (partIndex + 1) / partCount);
}

/** Passes items to processBatch in order, and reports progress after each batch. */
export async function processInBatches<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += PROGRESS_BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + PROGRESS_BATCH_SIZE);
    await processBatch(batch);
    await reportProgress((startIndex + batch.length) / items.length);
  }
}
