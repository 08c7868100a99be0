import { findMergedRace } from '@/domain/gradedNumbers';
import { createCustomRace } from '@/domain/race';
import { createNumberedRace } from '@/domain/raceCompletion';
import type { StoredBet, StoredRecords } from '@/domain/storedRecords';
import { isOneTicket, NO_MATCH_ANSWERS } from '@/import/matching/match';
import { matchDay } from '@/import/matching/matchBets';

import type { RaceQuestion } from './raceQuestions';

function moveBets(
  bets: StoredBet[],
  isMoved: (bet: StoredBet) => boolean,
  raceId: string,
): StoredBet[] {
  return bets.map((bet) => (isMoved(bet) ? { ...bet, raceId } : bet));
}

/** Returns the stored bets of a master race that match the files' rows of its former number. */
function findBetsOfFormerNumber(bets: StoredBet[], { race, rows }: RaceQuestion): Set<StoredBet> {
  const formerRows = rows
    .filter((row) => row.race.raceNumber === race.raceNumber)
    .map((row, index) => ({ ...row, id: String(index), raceId: race.id }));
  const raceBets = bets.filter((bet) => bet.raceId === race.id);
  const day = matchDay(formerRows, raceBets, () => race, NO_MATCH_ANSWERS);
  const matches = day.identicalMatches.concat(day.otherMatches).filter(isOneTicket);
  return new Set(matches.flatMap((match) => match.bets));
}

/** Sets the answered number. The tickets of the former number move to a new custom race. */
function renumberMasterRace(records: StoredRecords, question: RaceQuestion): StoredRecords {
  const { race, raceNumber } = question;
  if (race.raceNumber === raceNumber) {
    return records;
  }
  const masterRace = { ...race, raceNumber, isNumberConfirmed: raceNumber !== null };
  const races = records.races.map((other) => (other === race ? masterRace : other));
  if (race.raceNumber === null) {
    return { races, bets: records.bets };
  }

  const details = createNumberedRace(race);
  const customRace = createCustomRace(`race-former-${race.id}`, details);
  const movedBets = findBetsOfFormerNumber(records.bets, question);
  return {
    races: [...races, customRace],
    bets: moveBets(records.bets, (bet) => movedBets.has(bet), customRace.id),
  };
}

/** Merges the custom race that has the answered number into the master race. */
function mergeCustomRace(records: StoredRecords, question: RaceQuestion): StoredRecords {
  const customRace = findMergedRace(question.race, question.raceNumber, records.races);
  if (!customRace) {
    return records;
  }
  return {
    races: records.races.filter((other) => other !== customRace),
    bets: moveBets(records.bets, (bet) => bet.raceId === customRace.id, question.race.id),
  };
}

/** Returns stored with the race numbers that answer questions. */
export function applyRaceAnswers(
  stored: StoredRecords,
  questions: readonly RaceQuestion[],
): StoredRecords {
  // Every number is released before any is merged, so that two master races can exchange theirs.
  const renumberedRecords = questions.reduce(renumberMasterRace, stored);
  return questions.reduce(mergeCustomRace, renumberedRecords);
}
