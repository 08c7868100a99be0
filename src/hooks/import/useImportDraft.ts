import { useEffect, useEffectEvent, useState } from 'react';

import type { ColumnMapping } from '@/csv/columns/mapping';
import type { FailedFile } from '@/csv/table/fileError';
import { readPreference, writePreference } from '@/database/preferences';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';
import { TaskCancelledError, useLongTask } from '@/hooks/app/useLongTask';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';
import { useDatabase } from '@/hooks/database/useDatabase';
import { NO_ANSWERS } from '@/import/importPreview';
import type { Match, MatchAnswers } from '@/import/matching/match';
import type { RaceAnswers } from '@/import/races/raceQuestions';
import type { PickedFile } from '@/services/appServices';

import {
  answerDraft,
  applyMapping,
  createDraft,
  type ImportDraft,
  type OpenedFile,
  openFiles,
  readFiles,
} from './importPipeline';

/** The step that the user sees before the write. A step with no question is skipped. */
export type DraftStep = {
  /** Set when the user came from this draft's preview, to which Back returns. */
  previewDraft?: ImportDraft;
} & (
  | { name: 'reading' | 'failed' | 'fileErrors' }
  | { name: 'columns'; file: OpenedFile; files: OpenedFile[] }
  | { name: 'matches'; draft: ImportDraft; questions: Match[] }
  | { name: 'races' | 'unpairedDays'; draft: ImportDraft }
  /** While isUpdating, the preview of draft does not yet reflect its answers. */
  | { name: 'preview'; draft: ImportDraft; isUpdating?: boolean }
);

/** Returns the questions of draft that the user has not answered, or else its preview. */
function getMatchStep(draft: ImportDraft): DraftStep {
  const { byMatchId, keepsOthersSeparate } = draft.answers.matches;
  const questions = draft.preview.matchQuestions.filter(({ id }) => !byMatchId.has(id));
  return questions.length > 0 && !keepsOthersSeparate
    ? { name: 'matches', draft, questions }
    : { name: 'preview', draft };
}

function getFirstStep(draft: ImportDraft): DraftStep {
  // A confirmed number does not open this step. The user can open it from the preview.
  const hasUnansweredQuestion = draft.preview.raceQuestions.some(
    ({ race }) => race.raceNumber === null && !(race.id in draft.answers.races),
  );
  return hasUnansweredQuestion ? { name: 'races', draft } : getMatchStep(draft);
}

/** Reads pickedFiles on mount, and holds the current step: a question, the preview or a failure. */
export function useImportDraft(pickedFiles: readonly PickedFile[]) {
  const { fileExchange } = useServices();
  const database = useDatabase();
  const today = useToday();
  const { progress, startTask } = useLongTask();
  const [step, setStep] = useState<DraftStep>({ name: 'reading' });
  const [failedFiles, setFailedFiles] = useState<FailedFile[]>([]);

  function loadStep(getStep: (reportProgress: ProgressReporter) => Promise<DraftStep>) {
    const reportProgress = startTask();
    getStep(reportProgress)
      // The last report rejects when a later task has replaced this one.
      .then((nextStep) => reportProgress(1).then(() => setStep(nextStep)))
      .catch((error: unknown) => {
        if (!(error instanceof TaskCancelledError)) {
          setStep({ name: 'failed' });
        }
      });
  }

  function replaceStep(getStep: Parameters<typeof loadStep>[0], interimStep?: DraftStep) {
    setStep(interimStep ?? { name: 'reading' });
    loadStep(getStep);
  }

  async function previewFiles(
    files: OpenedFile[],
    reportProgress: ProgressReporter,
  ): Promise<DraftStep> {
    const unmappedFile = files.find((file) => file.needsColumnsStep);
    if (unmappedFile) {
      return { name: 'columns', file: unmappedFile, files };
    }
    const rows = await readFiles(files, today, scaleProgress(reportProgress, 0, 0.4));
    const reportDraft = scaleProgress(reportProgress, 0.4, 1);
    return getFirstStep(await createDraft(database, rows, NO_ANSWERS, reportDraft));
  }

  async function openPickedFiles(reportProgress: ProgressReporter): Promise<DraftStep> {
    const opened = await openFiles(
      pickedFiles.map((file) => ({ ...file, readBytes: () => fileExchange.readBytes(file) })),
      (mappingKey) => readPreference<ColumnMapping>(database, mappingKey),
      scaleProgress(reportProgress, 0, 0.25),
    );
    setFailedFiles(opened.failedFiles);
    return opened.files.length === 0
      ? { name: 'fileErrors' }
      : previewFiles(opened.files, scaleProgress(reportProgress, 0.25, 1));
  }

  function confirmMapping(files: OpenedFile[], file: OpenedFile, mapping: ColumnMapping) {
    replaceStep(async (reportProgress) => {
      if (file.mappingKey !== null && mapping.hasHeader) {
        await writePreference(database, file.mappingKey, mapping);
      }
      return previewFiles(applyMapping(files, file, mapping), reportProgress);
    });
  }

  function answerRaces(draft: ImportDraft, races: RaceAnswers) {
    replaceStep(async (reportProgress) =>
      getMatchStep(await answerDraft(draft, { ...draft.answers, races }, reportProgress)),
    );
  }

  /** An answer that is given in the preview keeps it on the screen, at its scroll position. */
  function answerMatches(draft: ImportDraft, matches: MatchAnswers) {
    const answers = { ...draft.answers, matches };
    replaceStep(
      async (reportProgress) => getMatchStep(await answerDraft(draft, answers, reportProgress)),
      step.name === 'preview'
        ? { name: 'preview', draft: { ...draft, answers }, isUpdating: true }
        : undefined,
    );
  }

  /** Previews the files of draft against the current records, with the answers given so far. */
  function refreshDraft({ files, answers }: ImportDraft) {
    replaceStep(async (reportProgress) =>
      getFirstStep(await createDraft(database, files, answers, reportProgress)),
    );
  }

  const loadFirstStep = useEffectEvent(() => loadStep(openPickedFiles));
  useEffect(() => loadFirstStep(), []);

  return {
    step,
    progress,
    failedFiles,
    showStep: setStep,
    restart: () => replaceStep(openPickedFiles),
    confirmMapping,
    answerRaces,
    answerMatches,
    refreshDraft,
  };
}
