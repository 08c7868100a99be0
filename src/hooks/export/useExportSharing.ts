import { formatExportFile, getExportFileName } from '@/csv/exportFile';
import type { Database } from '@/database/database';
import { readStoredRecords } from '@/database/storedRecords';
import { scaleProgress } from '@/domain/progress';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useLongTask } from '@/hooks/app/useLongTask';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';

export function useExportSharing() {
  const { fileExchange } = useServices();
  const language = useLanguage();
  const today = useToday();
  const { progress, startTask } = useLongTask();

  /** Opens the share sheet with every bet of database, unless it has none. */
  async function shareExport(database: Database): Promise<'shared' | 'empty'> {
    const reportProgress = startTask();
    const records = await readStoredRecords(database, scaleProgress(reportProgress, 0, 0.6));
    if (records.bets.length === 0) {
      return 'empty';
    }
    const text = await formatExportFile(records, language, scaleProgress(reportProgress, 0.6, 1));
    await fileExchange.shareCsv(getExportFileName(today), text);
    return 'shared';
  }

  return { progress, shareExport };
}
