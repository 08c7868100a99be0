import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type ImportFiles, readFiles, type RefusedFile } from '@/csv/file/readFiles';
import type { ImportChanges } from '@/csv/preview/importChanges';
import {
  createImportPreview,
  type ImportAnswers,
  type ImportPreview,
  INITIAL_ANSWERS,
} from '@/csv/preview/importPreview';
import type { RaceAnswers } from '@/csv/preview/raceQuestions';
import { writeImport } from '@/database/importWrites';
import { readStoredRecords } from '@/database/storedRecords';
import { scaleProgress } from '@/domain/progress';
import { TaskCancelledError, useLongTask } from '@/hooks/app/useLongTask';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';
import { useDatabase } from '@/hooks/database/useDatabase';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import type { PickedFile } from '@/services/appServices';

/** The steps of the preview, in order. A step with no question is skipped. */
export type PreviewStep = 'races' | 'results' | 'summary';

type ImportState =
  | { status: 'reading' | 'importing' | 'failed' }
  | { status: 'refused'; refusedFiles: RefusedFile[] }
  | { status: PreviewStep; files: ImportFiles; preview: ImportPreview }
  | { status: 'done'; changes: ImportChanges };

function findStep(earliestStep: PreviewStep, preview: ImportPreview): PreviewStep {
  // A number that an earlier import confirmed is not asked for again. The summary leads back to it.
  const hasOpenQuestion = preview.raceQuestions.some(({ race }) => race.raceNumber === null);
  if (earliestStep === 'races' && hasOpenQuestion) {
    return 'races';
  }
  return earliestStep !== 'summary' && preview.resultPairs.length > 0 ? 'results' : 'summary';
}

/** Reads pickedFiles on mount, and leads from their preview to the write. */
export function useCsvImport(pickedFiles: readonly PickedFile[]) {
  const { fileExchange } = useServices();
  const database = useDatabase();
  const navigation = useRootNavigation();
  const today = useToday();
  const { progress, startTask, cancelTask } = useLongTask();
  const [state, setState] = useState<ImportState>({ status: 'reading' });
  const lastInputRef = useRef<{ files: ImportFiles; answers: ImportAnswers; step: PreviewStep }>(
    null,
  );
  const { mutateAsync: writeChanges } = useDatabaseMutation((_database, changes: ImportChanges) =>
    writeImport(database, changes, startTask()),
  );

  async function loadPreview(answers: ImportAnswers, step: PreviewStep): Promise<ImportState> {
    const reportProgress = startTask();
    const sourceFiles = pickedFiles.map((file) => ({
      ...file,
      readBytes: () => fileExchange.readBytes(file),
    }));
    const files =
      lastInputRef.current?.files ??
      (await readFiles(sourceFiles, today, scaleProgress(reportProgress, 0, 0.5)));
    if (files.ticketFiles.length === 0) {
      return { status: 'refused', refusedFiles: files.refusedFiles };
    }
    lastInputRef.current = { files, answers, step };

    const dateRange = files.dateRange ?? { startDate: today, endDate: today };
    const stored = await readStoredRecords(
      database,
      scaleProgress(reportProgress, 0.5, 0.75),
      dateRange,
    );
    const reportPreview = scaleProgress(reportProgress, 0.75, 1);
    const preview = await createImportPreview(files.ticketFiles, stored, answers, reportPreview);
    return { status: findStep(step, preview), files, preview };
  }

  function showOutcome(outcome: Promise<ImportState>) {
    outcome.then(setState, (error: unknown) => {
      if (!(error instanceof TaskCancelledError)) {
        setState({ status: 'failed' });
      }
    });
  }

  function showPreview(answers: ImportAnswers, step: PreviewStep) {
    setState({ status: 'reading' });
    showOutcome(loadPreview(answers, step));
  }

  async function importChanges(changes: ImportChanges): Promise<ImportState> {
    setState({ status: 'importing' });
    await writeChanges(changes);
    // A cancellation during the commit comes too late, and must not bring the preview back.
    cancelTask();
    return { status: 'done', changes };
  }

  const readPickedFiles = useEffectEvent(() => showOutcome(loadPreview(INITIAL_ANSWERS, 'races')));
  useEffect(() => readPickedFiles(), []);
  // The screen stays mounted while it slides away, which would let a write finish.
  useEffect(() => navigation.addListener('beforeRemove', cancelTask), [navigation, cancelTask]);

  return {
    state,
    progress,
    showStep: (step: PreviewStep) =>
      setState('preview' in state ? { ...state, status: step } : state),
    answerRaces: (raceNumbers: RaceAnswers) =>
      showPreview({ ...INITIAL_ANSWERS, raceNumbers }, 'results'),
    answerResults: (answers: ImportAnswers) => showPreview(answers, 'summary'),
    /** Cancels any write, and previews the files again with the answers given so far. */
    reloadPreview: () =>
      showPreview(
        lastInputRef.current?.answers ?? INITIAL_ANSWERS,
        lastInputRef.current?.step ?? 'races',
      ),
    startImport: (changes: ImportChanges) => showOutcome(importChanges(changes)),
  };
}
