import {
  type ImportPlan,
  listAddedBets,
  type PlanSummary,
  summarizePlan,
} from '@/domain/importPlan';
import { type ProgressReporter, scaleProgress, splitProgress } from '@/domain/progress';
import { createRaceLookup, type StoredRecords } from '@/domain/storedRecords';

import { createPlan } from './createPlan';
import type { ImportFile } from './importFile';
import { applyMatches, type MatchOutcomes } from './matching/applyMatches';
import { isQuestion, type Match, type MatchAnswers, NO_MATCH_ANSWERS } from './matching/match';
import { matchBets } from './matching/matchBets';
import { applyRaceAnswers } from './races/applyRaceAnswers';
import { listRaceQuestions, type RaceAnswers, type RaceQuestion } from './races/raceQuestions';
import { resolveRaces } from './races/resolveRaces';

export interface ImportAnswers {
  races: RaceAnswers;
  matches: MatchAnswers;
}

export interface ImportPreview extends MatchOutcomes {
  raceQuestions: RaceQuestion[];
  matchQuestions: Match[];
  /** The stored records after the import. Its races include those of every match. */
  result: StoredRecords;
  plan: ImportPlan;
  summary: PlanSummary;
  /** The number of added bets that are on master races, without fully refunded ones. */
  masterRaceBetCount: number;
}

export const NO_ANSWERS: ImportAnswers = { races: {}, matches: NO_MATCH_ANSWERS };

function countMasterRaceBets(plan: ImportPlan, { races }: StoredRecords): number {
  const raceIds = new Set(races.filter((race) => race.source === 'master').map((race) => race.id));
  return listAddedBets(plan).filter((bet) => bet.stakeYen > 0 && raceIds.has(bet.raceId)).length;
}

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
  const fileOutcomes: (MatchOutcomes & { questions: Match[] })[] = [];

  for (const [index, file] of files.entries()) {
    const reportFile = splitProgress(reportProgress, index, files.length);
    const { races, rows } = await resolveRaces(
      file,
      result.races,
      scaleProgress(reportFile, 0, 0.5),
    );
    const getRace = createRaceLookup(races);
    const reportMatching = scaleProgress(reportFile, 0.5, 1);
    const days = await matchBets(rows, result.bets, getRace, answers.matches, reportMatching);
    const { bets, ...outcomes } = applyMatches(rows, result.bets, days, getRace);

    result = { races, bets };
    const questions = days.flatMap((day) => day.otherMatches.filter(isQuestion));
    fileOutcomes.push({ ...outcomes, questions });
  }

  const plan = createPlan(stored, result);
  return {
    raceQuestions,
    matchQuestions: fileOutcomes.flatMap((outcomes) => outcomes.questions),
    duplicates: fileOutcomes.flatMap((outcomes) => outcomes.duplicates),
    updates: fileOutcomes.flatMap((outcomes) => outcomes.updates),
    unpairedDays: fileOutcomes.flatMap((outcomes) => outcomes.unpairedDays),
    result,
    plan,
    summary: summarizePlan(plan),
    masterRaceBetCount: countMasterRaceBets(plan, stored),
  };
}
