import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatExportFile, getExportFileName } from '@/csv/exportFile';
import { getLastExportTimeMs, recordExportStart } from '@/database/lastExport';
import { readStoredRecords } from '@/database/storedRecords';
import { getDateInJapan, type IsoDate } from '@/domain/dates';
import { scaleProgress } from '@/domain/progress';

import { useDatabase } from './useDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLanguage } from './useLanguage';
import { TaskCancelledError, useLongTask } from './useLongTask';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useToday } from './useToday';

interface CsvExport {
  exportCsv: () => void;
  isExporting: boolean;
  /** From 0 to 1 while isExporting. */
  progress: number;
  /** The date in Japan on which the share sheet last opened, or null when it never has. */
  lastExportDate: IsoDate | null;
}

const LAST_EXPORT_QUERY_KEY = ['lastExport'];
const EXPORT_MUTATION_KEY = ['export'];

/** Exports every bet through the share sheet. An empty account or a failure shows a toast. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { fileExchange } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const today = useToday();
  const showToast = useToast();
  const { progress, startTask } = useLongTask();
  const { data: lastExportTimeMs } = useDatabaseQuery(LAST_EXPORT_QUERY_KEY, getLastExportTimeMs);

  async function shareBets() {
    const reportProgress = startTask();
    const records = await readStoredRecords(database, scaleProgress(reportProgress, 0, 0.6));
    if (records.bets.length === 0) {
      showToast({ message: t('csv.export.empty'), tone: 'info' });
      return;
    }
    const text = await formatExportFile(records, language, scaleProgress(reportProgress, 0.6, 1));
    await fileExchange.shareCsv(getExportFileName(today), text);
    await recordExportStart(database);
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
