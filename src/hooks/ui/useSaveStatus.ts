import { useEffect, useRef, useState } from 'react';

type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

/** Longer than the interval of a double tap. */
const SAVED_DURATION_MS = 700;

/** Tracks a form's save. runSave ignores calls while saveStatus is `saving` or `saved`. */
export function useSaveStatus() {
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  // State would update too late for two presses within one render.
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (saveStatus !== 'saved') {
      return;
    }
    const timer = setTimeout(() => {
      isLockedRef.current = false;
      setSaveStatus('idle');
    }, SAVED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [saveStatus]);

  async function runSave(saveChanges: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setSaveStatus('saving');
    try {
      await saveChanges();
      setSaveStatus('saved');
    } catch {
      isLockedRef.current = false;
      setSaveStatus('failed');
    }
  }

  return { saveStatus, runSave };
}
