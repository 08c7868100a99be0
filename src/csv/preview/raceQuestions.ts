import type { TicketFile } from '@/csv/file/readFiles';
import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredRecords } from '@/database/storedRecords';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import type { Race, RaceDetails } from '@/domain/race';
import { findSameRace, getTypedName } from '@/domain/raceIdentity';

import { suggestRaceNumber } from './raceSuggestion';

/** Asks which of the files' numbered races is a race that the master data leaves unnumbered. */
export interface RaceQuestion {
  /** It has a raceNumber when an earlier import confirmed one. */
  race: Race;
  /** The files' tickets at its meeting whose race depends on the answer. */
  tickets: Ticket[];
  /** The possible answers, ascending. */
  raceNumbers: number[];
  /** The user's answer, or else the preselected one. Null means none of them. */
  raceNumber: number | null;
}

/** The answers that the user gave, by master race id. */
export type RaceAnswers = Readonly<Record<string, number | null>>;

/** One day of racing at one course. */
interface Meeting {
  fileTickets: Ticket[];
  storedRaces: Race[];
  /** The storedRaces that have no number in the master data. */
  unnumberedRaces: Race[];
}

function getMeetingKey({ date, courseId }: RaceDetails): string {
  return `${date} ${courseId}`;
}

/** Returns true for a race with no name, and for a master race's name with a custom race's number. */
function needsConfirmation(fileRace: RaceDetails, storedRaces: Race[]): boolean {
  return (
    getTypedName(fileRace) === '' ||
    (findSameRace(fileRace, storedRaces)?.source === 'custom' &&
      findSameRace(fileRace, storedRaces.filter(isMasterRace)) !== null)
  );
}

function isMasterRace(race: Race): boolean {
  return race.source === 'master';
}

function listRaceNumbers(tickets: Ticket[], settledRaces: Race[]): number[] {
  const numbers = tickets.flatMap(({ race }) => race.raceNumber ?? []);
  return [...new Set(numbers)]
    .filter((number) => !settledRaces.some((race) => race.raceNumber === number))
    .sort((first, second) => first - second);
}

function getPreviousYearId({ id, date }: Race): string {
  return `${Number(date.slice(0, 4)) - 1}${id.slice(4)}`;
}

/** Returns the questions about one meeting. No two of them get the same raceNumber. */
function listMeetingQuestions(
  { fileTickets, storedRaces, unnumberedRaces }: Meeting,
  getRaceNumber: (race: Race, fileTickets: Ticket[]) => number | null,
): RaceQuestion[] {
  const tickets = fileTickets.filter(({ race }) => needsConfirmation(race, storedRaces));
  // A confirmed number can be corrected, but only with a file that has its tickets.
  const confirmedRaces = unnumberedRaces.filter(
    ({ raceNumber }) =>
      raceNumber !== null && tickets.some(({ race }) => race.raceNumber === raceNumber),
  );
  const races = confirmedRaces.concat(unnumberedRaces.filter((race) => race.raceNumber === null));
  const settledRaces = storedRaces.filter((race) => isMasterRace(race) && !races.includes(race));
  const raceNumbers = listRaceNumbers(tickets, settledRaces);
  const unusedNumbers = new Set<number | null>(raceNumbers);

  return (raceNumbers.length === 0 ? [] : races).map((race) => {
    const number = getRaceNumber(race, fileTickets);
    return { race, tickets, raceNumbers, raceNumber: unusedNumbers.delete(number) ? number : null };
  });
}

/** An export states which bets are on master races, so it raises no question. */
export function listRaceQuestions(
  files: readonly TicketFile[],
  stored: StoredRecords,
  answers: RaceAnswers,
): RaceQuestion[] {
  const tickets = files.filter((file) => !file.hasExactRaces).flatMap((file) => file.tickets);
  if (tickets.length === 0) {
    return [];
  }

  const bundledNumbers = new Map(listMasterRaces().map((race) => [race.id, race.raceNumber]));
  const isUnnumbered = (race: Race) => bundledNumbers.get(race.id) === null;
  const dates = new Set(stored.races.filter(isUnnumbered).map((race) => race.date));
  const datedRaces = stored.races.filter((race) => dates.has(race.date));
  const datedTickets = tickets.filter(({ race }) => dates.has(race.date));
  const ticketsByMeeting = groupBy(datedTickets, ({ race }) => getMeetingKey(race));
  const betsByRaceId = groupBy(stored.bets, (bet) => bet.raceId);

  function getRaceNumber(race: Race, fileTickets: Ticket[]): number | null {
    const answer = answers[race.id];
    if (answer !== undefined) {
      return answer;
    }
    const previousNumber = bundledNumbers.get(getPreviousYearId(race)) ?? null;
    const storedBets = betsByRaceId.get(race.id) ?? [];
    return race.raceNumber ?? suggestRaceNumber(race, previousNumber, fileTickets, storedBets);
  }

  return [...groupBy(datedRaces, getMeetingKey)].flatMap(([meetingKey, storedRaces]) => {
    const fileTickets = ticketsByMeeting.get(meetingKey) ?? [];
    const unnumberedRaces = storedRaces.filter(isUnnumbered);
    return listMeetingQuestions({ fileTickets, storedRaces, unnumberedRaces }, getRaceNumber);
  });
}
