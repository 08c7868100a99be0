import { useTranslation } from 'react-i18next';

import type { ImportDraft } from '@/hooks/import/importPipeline';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';
import type { useImportDraft } from '@/hooks/import/useImportDraft';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { ColumnsStep } from './columns/ColumnsStep';
import { FileErrorScreen } from './FileErrorScreen';
import { PreviewStep } from './preview/PreviewStep';
import { UnpairedDaysStep } from './preview/UnpairedDaysStep';
import { MatchQuestionsStep } from './questions/MatchQuestionsStep';
import { RaceQuestionsStep } from './questions/RaceQuestionsStep';
import { ImportFailure } from './result/ImportFailure';
import { ImportProgress } from './result/ImportProgress';
import { StepHeader } from './StepHeader';

interface DraftStepsProps {
  importDraft: ReturnType<typeof useImportDraft>;
  /** True when the preview was computed again, because the records changed. */
  isRefreshed: boolean;
  onImport: (draft: ImportDraft) => void;
}

/** Everything from the picked files to the Import button. */
export function DraftSteps({ importDraft, isRefreshed, onImport }: DraftStepsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickFiles = useCsvImportPicker();
  const { step, progress, failedFiles, showStep, ...actions } = importDraft;
  const { previewDraft } = step;
  const closeScreen = () => navigation.goBack();
  const showPreview = previewDraft && (() => showStep({ name: 'preview', draft: previewDraft }));
  useBackButton(showPreview ?? closeScreen);

  switch (step.name) {
    case 'reading':
      return (
        <>
          <StepHeader title={t('csv.title')} />
          <ImportProgress stage="reading" progress={progress} onCancel={closeScreen} />
        </>
      );
    case 'failed':
      return (
        <>
          <StepHeader title={t('csv.title')} />
          <ImportFailure stage="reading" onRetry={actions.restart} />
        </>
      );
    case 'fileErrors':
      return (
        <FileErrorScreen
          failedFiles={failedFiles}
          onChooseFiles={pickFiles}
          onClose={closeScreen}
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          key={step.file.id}
          fileName={step.file.name}
          table={step.file.table}
          initialMapping={step.file.mapping}
          onConfirm={(mapping) => actions.confirmMapping(step.files, step.file, mapping)}
          onBack={showPreview ?? closeScreen}
        />
      );
    case 'races':
      return (
        <>
          <StepHeader title={t('csv.races.answer')} onBack={showPreview} />
          <RaceQuestionsStep
            initialQuestions={step.draft.preview.raceQuestions}
            stored={step.draft.stored}
            onConfirm={(answers) => actions.answerRaces(step.draft, answers)}
          />
        </>
      );
    case 'matches':
      return (
        <>
          <StepHeader
            title={t('csv.matches.title', { count: step.questions.length })}
            onBack={showPreview}
          />
          <MatchQuestionsStep
            key={step.questions[0]?.id}
            draft={step.draft}
            initialQuestions={step.questions}
            onConfirm={(answers) => actions.answerMatches(step.draft, answers)}
          />
        </>
      );
    case 'unpairedDays':
      return (
        <>
          <StepHeader title={t('csv.unpaired.title')} onBack={showPreview} />
          <UnpairedDaysStep preview={step.draft.preview} />
        </>
      );
    case 'preview':
      return (
        <>
          <StepHeader title={t('csv.previewTitle')} />
          <PreviewStep
            draft={step.draft}
            failedFiles={failedFiles}
            isRefreshed={isRefreshed}
            isUpdating={step.isUpdating ?? false}
            onShowStep={(nextStep) => showStep({ ...nextStep, previewDraft: step.draft })}
            onAnswer={(answers) => actions.answerMatches(step.draft, answers)}
            onImport={() => onImport(step.draft)}
            onClose={closeScreen}
          />
        </>
      );
  }
}
