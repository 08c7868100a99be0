import { useState } from 'react';

import {
  deleteAccount,
  type DeletionFailure,
  keepAccount,
} from '@/services/session/accountDeletion';

import { useSessionContext } from './useSession';

type DeletionState =
  { status: 'idle' | 'deleting' } | { status: 'failed'; failure: DeletionFailure };

/** Acts on the open account, or on the one whose deletion is pending. Success unmounts the caller. */
export function useAccountDeletion() {
  const { store, databases } = useSessionContext();
  const [state, setState] = useState<DeletionState>({ status: 'idle' });
  const [isDeclining, setIsDeclining] = useState(false);

  async function runDeletion() {
    setState({ status: 'deleting' });
    const failure = await deleteAccount(store, databases.close);
    setState(failure ? { status: 'failed', failure } : { status: 'idle' });
  }

  function declineDeletion() {
    setIsDeclining(true);
    void keepAccount(store);
  }

  return { state, isDeclining, startDeletion: () => void runDeletion(), declineDeletion };
}
