const LOCK_NAME = 'hanasa-database';

let lockPromise: Promise<void> | undefined;

async function requestLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) {
    onBlocked();
  }
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // A promise that never settles holds the lock until the tab closes.
      return new Promise(() => {});
    });
  });
}

/** Resolves when no other tab runs the app. Calls onBlocked if it has to wait for one to close. */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  // Fast Refresh repeats the call, and a second request would wait for this tab's own lock.
  lockPromise ??= requestLock(onBlocked);
  return lockPromise;
}
