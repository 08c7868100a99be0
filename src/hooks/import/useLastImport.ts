import { useTranslation } from 'react-i18next';

import { getLastImport, undoLastImport } from '@/database/importWrites';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useToast } from '@/hooks/ui/useToast';

/** Returns the import that can be undone, or null. */
export function useLastImport() {
  return useDatabaseQuery(['lastImport'], getLastImport).data ?? null;
}

/** Undoes the last import, and reports a failure in a toast. */
export function useUndoImport() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutateAsync, isPending, isSuccess } = useDatabaseMutation(undoLastImport);

  function undoImport(onUndone?: () => void) {
    mutateAsync().then(onUndone, () => showToast({ message: t('csv.undo.failed'), tone: 'error' }));
  }

  return { undoImport, isUndoing: isPending, isUndone: isSuccess };
}
