import { useState } from 'react';

import { useExportSharing } from '@/hooks/export/useExportSharing';
import { launchSession } from '@/services/session/sessionLaunch';

import { useSessionContext } from './useSession';

type ExportStatus = 'idle' | 'exporting' | 'shared' | 'empty' | 'failed';

/** Exports the records of a deleted account. Its database is open only during the export. */
export function useOrphanedRecords(userId: string) {
  const { store, databases } = useSessionContext();
  const { shareExport } = useExportSharing();
  const [status, setStatus] = useState<ExportStatus>('idle');

  function exportRecords() {
    setStatus('exporting');
    databases
      .open(userId)
      .then(shareExport)
      .finally(() => databases.close(userId))
      .then(setStatus, () => setStatus('failed'));
  }

  return { status, exportRecords, lockRecords: () => void launchSession(store) };
}
