import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCsvImport } from '@/hooks/import/useCsvImport';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import type { PickedFile } from '@/services/appServices';

import { ImportDone } from './ImportDone';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { ImportRefusal } from './ImportRefusal';
import { PreviewSummary } from './PreviewSummary';
import { RaceConfirmation } from './RaceConfirmation';
import { ResultConfirmation } from './ResultConfirmation';

export function ImportFlow({ pickedFiles }: { pickedFiles: PickedFile[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { state, progress, ...actions } = useCsvImport(pickedFiles);
  const closeScreen = () => navigation.goBack();

  function renderState() {
    switch (state.status) {
      case 'reading':
        return <ImportProgress stage="reading" progress={progress} onCancel={closeScreen} />;
      case 'refused':
        return <ImportRefusal refusedFiles={state.refusedFiles} />;
      case 'races':
        return (
          <RaceConfirmation
            initialQuestions={state.preview.raceQuestions}
            onConfirm={actions.answerRaces}
          />
        );
      case 'results':
        return (
          <ResultConfirmation
            pairs={state.preview.resultPairs}
            onAnswer={(areSameTickets) =>
              actions.answerResults({ ...state.preview.answers, areSameTickets })
            }
          />
        );
      case 'summary':
        return (
          <PreviewSummary
            files={state.files}
            preview={state.preview}
            onShowStep={actions.showStep}
            onImport={() => actions.startImport(state.preview.changes)}
            onClose={closeScreen}
          />
        );
      case 'importing':
        return (
          <ImportProgress stage="importing" progress={progress} onCancel={actions.reloadPreview} />
        );
      case 'done':
        return <ImportDone changes={state.changes} />;
      case 'failed':
        return <ImportFailure onRetry={actions.reloadPreview} />;
    }
  }

  return (
    <>
      <ScreenHeader
        title={t('preview' in state ? 'csv.previewTitle' : 'csv.title')}
        backKind="close"
        onBack={closeScreen}
      />
      {renderState()}
    </>
  );
}
