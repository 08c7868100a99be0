import { type ImportPlan, type PlanSummary, summarizePlan } from '@/domain/importPlan';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';
import { createRaceLookup, type StoredRecords } from '@/domain/storedRecords';

import { createPlan } from './createPlan';
import type { ImportFile } from './importFile';
import { applyMatches, type UnpairedDay } from './matching/applyMatches';
import { type Match, type MatchAnswers, NO_MATCH_ANSWERS } from './matching/match';
import { matchBets } from './matching/matchBets';
import { applyRaceAnswers } from './races/applyRaceAnswers';
import { listRaceQuestions, type RaceAnswers, type RaceQuestion } from './races/raceQuestions';
import { resolveRaces } from './races/resolveRaces';

export interface ImportAnswers {
  races: RaceAnswers;
  matches: MatchAnswers;
}

export interface ImportPreview {
  raceQuestions: RaceQuestion[];
  /** Duplicates, updates and questions, each with its answer. */
  matches: Match[];
  unpairedDays: UnpairedDay[];
  /** The stored records after the import. Its races include those of every match. */
  result: StoredRecords;
  plan: ImportPlan;
  summary: PlanSummary;
}

export const NO_ANSWERS: ImportAnswers = { races: {}, matches: NO_MATCH_ANSWERS };

/**
 * Computes what importing files changes in stored, which must cover their dates. Each file is
 * matched with stored and with the result of the files before it, never with itself.
 */
export async function createImportPreview(
  files: readonly ImportFile[],
  stored: StoredRecords,
  answers: ImportAnswers,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const raceQuestions = listRaceQuestions(files, stored, answers.races);
  let result = applyRaceAnswers(stored, raceQuestions);
  let matches: Match[] = [];
  let unpairedDays: UnpairedDay[] = [];

  for (const [index, file] of files.entries()) {
    const reportFile = scaleProgress(reportProgress, index / files.length, (index + 1) / files.length);
    const { races, rows } = await resolveRaces(file, result.races, scaleProgress(reportFile, 0, 0.5));
    const getRace = createRaceLookup(races);
    const reportMatching = scaleProgress(reportFile, 0.5, 1);
    const days = await matchBets(rows, result.bets, getRace, answers.matches, reportMatching);
    const applied = applyMatches(rows, result.bets, days, getRace);

    result = { races, bets: applied.bets };
    matches = matches.concat(days.flatMap((day) => day.matches));
    unpairedDays = unpairedDays.concat(applied.unpairedDays);
  }

  const plan = createPlan(stored, result);
  return { raceQuestions, matches, unpairedDays, result, plan, summary: summarizePlan(plan) };
}
