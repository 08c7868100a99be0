import { useState } from 'react';

import { deleteAccount } from '@/services/session/accountDeletion';
import type { RequestFailure } from '@/services/session/requestFailure';

import { useSessionContext } from './useSession';

export type DeletionState =
  { status: 'idle' | 'deleting' } | { status: 'failed'; failure: RequestFailure | 'wipeFailed' };

/** Deletes the open account. Success unmounts the caller, and a failure is stored nowhere else. */
export function useAccountDeletion() {
  const { store, databases } = useSessionContext();
  const [state, setState] = useState<DeletionState>({ status: 'idle' });

  async function runDeletion() {
    setState({ status: 'deleting' });
    const failure = await deleteAccount(store, databases.close);
    setState(failure ? { status: 'failed', failure } : { status: 'idle' });
  }

  return { state, startDeletion: () => void runDeletion() };
}
