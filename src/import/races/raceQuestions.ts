import type { ValidRow } from '@/domain/fileRows';
import {
  findPossibleMasterRace,
  hasEditableNumber,
  suggestRaceNumber,
} from '@/domain/gradedNumbers';
import { groupBy } from '@/domain/groupBy';
import type { Race, RaceDetails } from '@/domain/race';
import { findSameRace } from '@/domain/raceIdentity';
import { getTypedName } from '@/domain/raceReference';
import type { StoredBet, StoredRecords } from '@/domain/storedRecords';
import type { ImportFile } from '@/import/importFile';
import { getSelectionKey } from '@/import/matching/ticket';

/** Asks which of the files' numbered races is a race that the master data leaves unnumbered. */
export interface RaceQuestion {
  /** It has a raceNumber when the user confirmed one earlier. */
  race: Race;
  /** The files' rows at its meeting whose race depends on the answer. */
  rows: ValidRow[];
  /** The possible answers, ascending. */
  raceNumbers: number[];
  /** The user's answer, or else the preselected one. Null means none of them. */
  raceNumber: number | null;
}

/** The answers that the user gave, by master race id. */
export type RaceAnswers = Readonly<Record<string, number | null>>;

function getMeetingKey({ date, courseId }: RaceDetails): string {
  return `${date} ${courseId}`;
}

function hasNameOf(fileRace: RaceDetails, masterRace: Race): boolean {
  return findSameRace(fileRace, [{ ...masterRace, raceNumber: null }]) !== null;
}

/** Returns the numbered rows of one meeting that may be on a master race with an editable number. */
function listAmbiguousRows(rows: ValidRow[], storedRaces: Race[]): ValidRow[] {
  const editableRaces = storedRaces.filter(hasEditableNumber);
  const unnamedRaces = editableRaces.filter(
    (race) => !rows.some((row) => hasNameOf(row.race, race)),
  );

  function isAmbiguous(fileRace: RaceDetails): boolean {
    if (getTypedName(fileRace) === '' || findPossibleMasterRace(fileRace, unnamedRaces)) {
      return true;
    }
    const isNumberOfCustomRace = storedRaces.some(
      (race) => race.source === 'custom' && race.raceNumber === fileRace.raceNumber,
    );
    return isNumberOfCustomRace && editableRaces.some((race) => hasNameOf(fileRace, race));
  }

  return rows.filter(({ race }) => race.raceNumber !== null && isAmbiguous(race));
}

function isStoredTicket(row: ValidRow, storedBets: StoredBet[]): boolean {
  const getTicketKey = (bet: ValidRow | StoredBet) => getSelectionKey(bet) ?? bet.note;
  return storedBets.some(
    (bet) =>
      bet.betType === row.betType &&
      bet.stakeYen === row.stakeYen &&
      getTicketKey(bet) !== '' &&
      getTicketKey(bet) === getTicketKey(row),
  );
}

/**
 * Returns the suggested number of race, unless rows imply another. A row implies its number when it
 * has the name of race, or equals one of storedBets, as after a restore with no race numbers.
 */
function preselectRaceNumber(race: Race, rows: ValidRow[], storedBets: StoredBet[]): number {
  const suggestedNumber = suggestRaceNumber(race);
  const impliedNumbers = rows
    .filter((row) => hasNameOf(row.race, race) || isStoredTicket(row, storedBets))
    .flatMap((row) => row.race.raceNumber ?? []);
  return impliedNumbers.includes(suggestedNumber)
    ? suggestedNumber
    : (impliedNumbers[0] ?? suggestedNumber);
}

/** Returns the questions about one meeting. No two of them get the same raceNumber. */
function listMeetingQuestions(
  meetingRows: ValidRow[],
  storedRaces: Race[],
  getAnswer: (race: Race) => number | null,
): RaceQuestion[] {
  const rows = listAmbiguousRows(meetingRows, storedRaces);
  const fileNumbers = new Set(rows.flatMap(({ race }) => race.raceNumber ?? []));
  const editableRaces = storedRaces.filter(hasEditableNumber);
  // A confirmed number can be corrected, but only with a file that has its tickets.
  const races = [
    ...editableRaces.filter(({ raceNumber }) => raceNumber !== null && fileNumbers.has(raceNumber)),
    ...editableRaces.filter(({ raceNumber }) => raceNumber === null),
  ];
  const fixedRaces = storedRaces.filter(
    (race) => race.source === 'master' && !races.includes(race),
  );
  const raceNumbers = [...fileNumbers]
    .filter((number) => !fixedRaces.some((race) => race.raceNumber === number))
    .sort((first, second) => first - second);
  const unusedNumbers = new Set<number | null>(raceNumbers);

  return (raceNumbers.length === 0 ? [] : races).map((race) => {
    const answer = getAnswer(race);
    return { race, rows, raceNumbers, raceNumber: unusedNumbers.delete(answer) ? answer : null };
  });
}

/** An export states which bets are on master races, so it raises no question. */
export function listRaceQuestions(
  files: readonly ImportFile[],
  stored: StoredRecords,
  answers: RaceAnswers,
): RaceQuestion[] {
  const dates = new Set(stored.races.filter(hasEditableNumber).map((race) => race.date));
  const rows = files
    .filter((file) => !file.hasExactRaces)
    .flatMap((file) => file.validRows.filter(({ race }) => dates.has(race.date)));
  const racesByMeeting = groupBy(
    stored.races.filter((race) => dates.has(race.date)),
    getMeetingKey,
  );

  return [...groupBy(rows, ({ race }) => getMeetingKey(race))].flatMap(([key, meetingRows]) =>
    listMeetingQuestions(meetingRows, racesByMeeting.get(key) ?? [], (race) => {
      const answer = answers[race.id];
      if (answer !== undefined) {
        return answer;
      }
      const storedBets = stored.bets.filter((bet) => bet.raceId === race.id);
      return race.raceNumber ?? preselectRaceNumber(race, meetingRows, storedBets);
    }),
  );
}
