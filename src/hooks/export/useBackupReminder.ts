import { dismissBackupReminder, isBackupDue } from '@/database/backupReminder';
import { useToday } from '@/hooks/app/useToday';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

import { LAST_EXPORT_QUERY_KEY } from './useCsvExport';

export function useBackupReminder() {
  const today = useToday();
  // An export invalidates every query under LAST_EXPORT_QUERY_KEY.
  const { data } = useDatabaseQuery([...LAST_EXPORT_QUERY_KEY, 'isBackupDue', today], isBackupDue);
  const dismissal = useDatabaseMutation(dismissBackupReminder);

  return {
    // A dismissal that cannot be stored still hides the reminder until the next launch.
    isVisible: data === true && !dismissal.isError,
    dismissReminder: () => dismissal.mutate(),
  };
}
