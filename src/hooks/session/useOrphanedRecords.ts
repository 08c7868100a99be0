import { useState } from 'react';

import { useExportSharing } from '@/hooks/export/useExportSharing';
import { wipeAccount } from '@/services/session/accountWipe';
import { endSession } from '@/services/session/signOut';

import type { DeletionState } from './useAccountDeletion';
import { useSessionContext } from './useSession';

type ExportStatus = 'idle' | 'exporting' | 'shared' | 'empty' | 'failed';

/** Exports or erases the records of a deleted account. Its database is open only during an export. */
export function useOrphanedRecords(userId: string) {
  const { store, databases } = useSessionContext();
  const { shareExport } = useExportSharing();
  const [exportStatus, setExportStatus] = useState<ExportStatus>('idle');
  const [deletionState, setDeletionState] = useState<DeletionState>({ status: 'idle' });

  function exportRecords() {
    setExportStatus('exporting');
    databases
      .open(userId)
      .then(shareExport)
      .finally(() => databases.close(userId))
      .then(setExportStatus, () => setExportStatus('failed'));
  }

  async function eraseRecords() {
    setDeletionState({ status: 'deleting' });
    const result = await wipeAccount(store.services, userId);
    if (result === 'wipeFailed') {
      setDeletionState({ status: 'failed', failure: result });
    } else {
      await endSession(store, result);
    }
  }

  return {
    exportStatus,
    deletionState,
    exportRecords,
    eraseRecords: () => void eraseRecords(),
    lockRecords: () => void endSession(store, null),
  };
}
