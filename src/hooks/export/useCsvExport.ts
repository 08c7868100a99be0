import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLastExportTimeMs, recordExportStart } from '@/database/lastExport';
import { getDateInJapan, type IsoDate } from '@/domain/dates';
import { TaskCancelledError } from '@/hooks/app/useLongTask';
import { useDatabase } from '@/hooks/database/useDatabase';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useToast } from '@/hooks/ui/useToast';

import { useExportSharing } from './useExportSharing';

interface CsvExport {
  exportCsv: () => void;
  isExporting: boolean;
  /** From 0 to 1 while isExporting. */
  progress: number;
  /** The date in Japan on which the share sheet last opened, or null when it never has. */
  lastExportDate: IsoDate | null;
}

export const LAST_EXPORT_QUERY_KEY = ['lastExport'];
const EXPORT_MUTATION_KEY = ['export'];

/** Exports every bet through the share sheet. An empty account or a failure shows a toast. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { progress, shareExport } = useExportSharing();
  const { data: lastExportTimeMs } = useDatabaseQuery(LAST_EXPORT_QUERY_KEY, getLastExportTimeMs);

  async function shareBets() {
    if ((await shareExport(database)) === 'empty') {
      showToast({ message: t('csv.export.empty'), tone: 'info' });
      return;
    }
    // The export has succeeded, even when a full disk prevents recording its date.
    await recordExportStart(database).catch(() => undefined);
    await queryClient.invalidateQueries({ queryKey: LAST_EXPORT_QUERY_KEY });
  }

  const { mutate, isPending } = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: shareBets,
    onError: (error) => {
      if (!(error instanceof TaskCancelledError)) {
        showToast({ message: t('csv.export.failed'), tone: 'error' });
      }
    },
  });

  function exportCsv() {
    // Several screens can start an export, and only one share sheet can be open.
    if (queryClient.isMutating({ mutationKey: EXPORT_MUTATION_KEY }) === 0) {
      mutate();
    }
  }

  return {
    exportCsv,
    isExporting: isPending,
    progress,
    lastExportDate: lastExportTimeMs ? getDateInJapan(lastExportTimeMs) : null,
  };
}
