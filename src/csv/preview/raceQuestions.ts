import type { TicketFile } from '@/csv/file/readFiles';
import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredBet, StoredRecords } from '@/database/storedRecords';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import type { Race, RaceDetails } from '@/domain/race';
import { findSameRace, getTypedName } from '@/domain/raceIdentity';

/** Asks which of the files' numbered races is a race that the master data leaves unnumbered. */
export interface RaceQuestion {
  /** It has a raceNumber when an earlier import confirmed one. */
  race: Race;
  /** The files' tickets at its meeting that have a race number and no race name. */
  tickets: Ticket[];
  /** The possible answers, ascending. */
  raceNumbers: number[];
  /** The user's answer, or else the preselected one. Null means none of them. */
  raceNumber: number | null;
}

/** The answers that the user gave, by master race id. */
export type RaceAnswers = Readonly<Record<string, number | null>>;

/** A meeting is one day of racing at one course. */
function getMeetingKey({ date, courseId }: RaceDetails): string {
  return `${date} ${courseId}`;
}

function isOnlyNumber(race: RaceDetails): boolean {
  return getTypedName(race) === '';
}

function listRaceNumbers(tickets: Ticket[], settledRaces: Race[]): number[] {
  const numbers = tickets.flatMap(({ race }) => race.raceNumber ?? []);
  return [...new Set(numbers)]
    .filter((number) => !settledRaces.some((race) => race.raceNumber === number))
    .sort((first, second) => first - second);
}

function isStoredTicket({ betType, stakeYen, note }: Ticket, storedBets: StoredBet[]): boolean {
  return (
    note !== '' &&
    storedBets.some(
      (bet) => bet.betType === betType && bet.stakeYen === stakeYen && bet.note === note,
    )
  );
}

/**
 * Returns previousNumber, unless tickets give race another number: by naming it, or by being stored
 * on it already, as in an account that was restored from an export with no race numbers.
 */
function suggestRaceNumber(
  race: Race,
  previousNumber: number | null,
  tickets: Ticket[],
  storedBets: StoredBet[],
): number | null {
  const evidentNumbers = tickets
    .filter((ticket) =>
      isOnlyNumber(ticket.race)
        ? isStoredTicket(ticket, storedBets)
        : findSameRace(ticket.race, [race]),
    )
    .flatMap((ticket) => ticket.race.raceNumber ?? []);
  return (
    evidentNumbers.find((number) => number === previousNumber) ??
    evidentNumbers[0] ??
    previousNumber
  );
}

function getPreviousYearId({ id, date }: Race): string {
  return `${Number(date.slice(0, 4)) - 1}${id.slice(4)}`;
}

/** An export states which bets are on master races, so it raises no question. */
export function listRaceQuestions(
  files: readonly TicketFile[],
  stored: StoredRecords,
  answers: RaceAnswers,
): RaceQuestion[] {
  const fileTickets = files.filter((file) => !file.hasExactRaces).flatMap((file) => file.tickets);
  if (fileTickets.length === 0) {
    return [];
  }

  const bundledNumbers = new Map(listMasterRaces().map((race) => [race.id, race.raceNumber]));
  const masterRaces = stored.races.filter((race) => race.source === 'master');
  const unnumberedRaces = masterRaces.filter((race) => bundledNumbers.get(race.id) === null);
  const dates = new Set(unnumberedRaces.map((race) => race.date));
  const datedTickets = fileTickets.filter(({ race }) => dates.has(race.date));
  const masterRacesByMeeting = groupBy(masterRaces, getMeetingKey);
  const betsByRaceId = groupBy(stored.bets, (bet) => bet.raceId);

  function getRaceNumber(race: Race, meetingTickets: Ticket[]): number | null {
    const answer = answers[race.id];
    if (answer !== undefined) {
      return answer;
    }
    const previousNumber = bundledNumbers.get(getPreviousYearId(race)) ?? null;
    const storedBets = betsByRaceId.get(race.id) ?? [];
    return race.raceNumber ?? suggestRaceNumber(race, previousNumber, meetingTickets, storedBets);
  }

  const ticketsByMeeting = groupBy(datedTickets, ({ race }) => getMeetingKey(race));
  return [...ticketsByMeeting].flatMap(([meetingKey, meetingTickets]) => {
    const tickets = meetingTickets.filter(({ race }) => isOnlyNumber(race));
    const meetingRaces = masterRacesByMeeting.get(meetingKey) ?? [];
    // A confirmed number can be corrected, but only with the file that has its tickets.
    const openRaces = meetingRaces.filter(
      ({ id, raceNumber }) =>
        bundledNumbers.get(id) === null &&
        (raceNumber === null || tickets.some(({ race }) => race.raceNumber === raceNumber)),
    );
    const settledRaces = meetingRaces.filter((race) => !openRaces.includes(race));
    const raceNumbers = listRaceNumbers(tickets, settledRaces);
    const unusedNumbers = new Set<number | null>(raceNumbers);
    // Confirmed races come first, so that no suggestion takes their number.
    openRaces.sort((first, second) => (second.raceNumber ?? 0) - (first.raceNumber ?? 0));

    return (raceNumbers.length === 0 ? [] : openRaces).map((race) => {
      const number = getRaceNumber(race, meetingTickets);
      const raceNumber = unusedNumbers.delete(number) ? number : null;
      return { race, tickets, raceNumbers, raceNumber };
    });
  });
}
