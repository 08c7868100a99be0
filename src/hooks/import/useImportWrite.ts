import { useEffect, useRef, useState } from 'react';

import { applyImport } from '@/database/importWrites';
import { StaleRevisionError } from '@/database/recordRevision';
import type { PlanSummary } from '@/domain/importPlan';
import { TaskCancelledError, useLongTask } from '@/hooks/app/useLongTask';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import type { ImportDraft } from './importPipeline';

/** After `stale` and `idle` nothing is written, and the user is back at the preview. */
type WriteState =
  { status: 'idle' | 'stale' | 'writing' | 'failed' } | { status: 'done'; summary: PlanSummary };

interface WriteCallbacks {
  /** A bet or a race changed after draft was computed. */
  onStale: (draft: ImportDraft) => void;
  /** The user closed the screen during the commit, which can no longer be cancelled. */
  onDoneAfterClose: (summary: PlanSummary) => void;
}

export function useImportWrite({ onStale, onDoneAfterClose }: WriteCallbacks) {
  const navigation = useRootNavigation();
  const { progress, startTask, cancelTask } = useLongTask();
  const [state, setState] = useState<WriteState>({ status: 'idle' });
  const isClosedRef = useRef(false);
  const { mutateAsync: writeDraft } = useDatabaseMutation(
    (database, { files, revision, preview }: ImportDraft) => {
      const fileNames = files.map((file) => file.name);
      return applyImport(database, { plan: preview.plan, revision, fileNames }, startTask());
    },
  );

  // The screen stays mounted while it slides away, which would let a write finish.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isClosedRef.current = true;
        cancelTask();
      }),
    [navigation, cancelTask],
  );

  async function importDraft(draft: ImportDraft): Promise<void> {
    setState({ status: 'writing' });
    try {
      await writeDraft(draft);
      setState({ status: 'done', summary: draft.preview.summary });
      if (isClosedRef.current) {
        onDoneAfterClose(draft.preview.summary);
      }
    } catch (error) {
      if (error instanceof StaleRevisionError) {
        setState({ status: 'stale' });
        onStale(draft);
      } else {
        setState({ status: error instanceof TaskCancelledError ? 'idle' : 'failed' });
      }
    }
  }

  return {
    state,
    progress,
    startImport: (draft: ImportDraft) => void importDraft(draft),
    cancelImport: cancelTask,
    dismissFailure: () => setState({ status: 'idle' }),
  };
}
