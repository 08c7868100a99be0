import { useTranslation } from 'react-i18next';

import { useImportDraft } from '@/hooks/import/useImportDraft';
import { useImportWrite } from '@/hooks/import/useImportWrite';
import { useToast } from '@/hooks/ui/useToast';
import type { PickedFile } from '@/services/appServices';

import { DraftSteps } from './DraftSteps';
import { getMainChange } from './planChanges';
import { ImportDone } from './result/ImportDone';
import { ImportFailure } from './result/ImportFailure';
import { ImportProgress } from './result/ImportProgress';
import { StepHeader } from './StepHeader';

export function ImportFlow({ pickedFiles }: { pickedFiles: PickedFile[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const importDraft = useImportDraft(pickedFiles);
  const { state, progress, startImport, cancelImport, dismissFailure } = useImportWrite({
    onStale: importDraft.refreshDraft,
    onDoneAfterClose: (summary) => {
      const { kind, count } = getMainChange(summary);
      showToast({ message: t(`csv.done.${kind}`, { count }), tone: 'success' });
    },
  });

  if (state.status === 'idle' || state.status === 'stale') {
    return (
      <DraftSteps
        importDraft={importDraft}
        isRefreshed={state.status === 'stale'}
        onImport={startImport}
      />
    );
  }

  return (
    <>
      <StepHeader title={t('csv.title')} />
      {state.status === 'writing' && (
        <ImportProgress stage="importing" progress={progress} onCancel={cancelImport} />
      )}
      {state.status === 'failed' && <ImportFailure stage="importing" onRetry={dismissFailure} />}
      {state.status === 'done' && <ImportDone summary={state.summary} />}
    </>
  );
}
