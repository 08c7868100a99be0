import { compareBets } from './compareBets';
import { addImportRace, type ImportBet, type ImportRace, type RacesByDate } from './importRecords';
import type { RaceQuestion } from './raceQuestions';

interface RaceMerge {
  customRaceId: string;
  masterRaceId: string;
}

/** What the confirmed race numbers change in the stored records. */
export interface RaceCorrections {
  /** Stored bets that an earlier, wrong answer put on a master race. Each has its new race. */
  movedBets: ImportBet[];
  /** Stored custom races that turned out to be master races. */
  mergedRaces: RaceMerge[];
}

function getMasterRace(racesByDate: RacesByDate, { race }: RaceQuestion): ImportRace {
  const masterRace = racesByDate.get(race.date)?.find(({ storedRace }) => storedRace === race);
  if (!masterRace) {
    throw new Error(`racesByDate has no race with raceId "${race.id}"`);
  }
  return masterRace;
}

/** Gives the master race its answer, and returns the tickets of its former number to that number. */
function renumberMasterRace(racesByDate: RacesByDate, question: RaceQuestion): ImportBet[] {
  const masterRace = getMasterRace(racesByDate, question);
  const formerNumber = masterRace.raceNumber;
  masterRace.raceNumber = question.raceNumber;
  const tickets = question.tickets.filter(({ race }) => race.raceNumber === formerNumber);
  if (!tickets[0] || formerNumber === question.raceNumber) {
    return [];
  }

  const customRace = addImportRace(racesByDate, tickets[0].race);
  const rows = tickets.map((ticket) => ({ ...ticket, race: customRace }));
  const { duplicatePairs, resultPairs } = compareBets(rows, masterRace.bets);
  const movedBets = duplicatePairs.concat(resultPairs).map(({ bet }) => bet);
  moveBets(movedBets, masterRace, customRace);
  return movedBets;
}

/** A custom race with the confirmed number is the master race. */
function mergeCustomRace(racesByDate: RacesByDate, question: RaceQuestion): RaceMerge[] {
  const { race, raceNumber } = question;
  const races = racesByDate.get(race.date) ?? [];
  const customRace = races.find(
    (other) =>
      other.source === 'custom' &&
      other.courseId === race.courseId &&
      other.raceNumber === raceNumber,
  );
  if (!customRace || raceNumber === null) {
    return [];
  }

  moveBets(customRace.bets, customRace, getMasterRace(racesByDate, question));
  races.splice(races.indexOf(customRace), 1);
  const { storedRace } = customRace;
  return storedRace ? [{ customRaceId: storedRace.id, masterRaceId: race.id }] : [];
}

function moveBets(bets: ImportBet[], sourceRace: ImportRace, targetRace: ImportRace): void {
  for (const bet of bets) {
    bet.race = targetRace;
    targetRace.bets.push(bet);
  }
  sourceRace.bets = sourceRace.bets.filter((bet) => bet.race === sourceRace);
}

export function applyRaceAnswers(
  racesByDate: RacesByDate,
  questions: readonly RaceQuestion[],
): RaceCorrections {
  // Every number is released before any is merged, so that two master races can exchange theirs.
  const movedBets = questions.flatMap((question) => renumberMasterRace(racesByDate, question));
  const mergedRaces = questions.flatMap((question) => mergeCustomRace(racesByDate, question));
  return { movedBets, mergedRaces };
}
