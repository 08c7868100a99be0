import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressReporter } from '@/domain/progress';

/** How long a task may block the JavaScript thread before it yields to input and rendering. */
const TIME_SLICE_MS = 40;

export class TaskCancelledError extends Error {
  override readonly name = 'TaskCancelledError';
}

function createProgressReporter(
  signal: AbortSignal,
  setProgress: (fraction: number) => void,
): ProgressReporter {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (!signal.aborted && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      setProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal.aborted) {
      throw new TaskCancelledError(`The task was cancelled at fraction ${fraction}`);
    }
  };
}

/**
 * Tracks one long task at a time. startTask returns the task's reporter, which rejects with
 * TaskCancelledError after cancelTask, another startTask or unmount.
 */
export function useLongTask() {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);

  const startTask = useCallback(() => {
    cancelTask();
    controllerRef.current = new AbortController();
    setProgress(0);
    return createProgressReporter(controllerRef.current.signal, setProgress);
  }, [cancelTask]);

  useEffect(() => cancelTask, [cancelTask]);

  return { progress, startTask, cancelTask };
}
