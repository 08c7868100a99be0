import type { TicketFile } from '@/csv/file/readFiles';
import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredBet, StoredRecords } from '@/database/storedRecords';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import type { Race, RaceDetails } from '@/domain/race';
import { findSameRace, getTypedName } from '@/domain/raceIdentity';

/** Asks which of the files' numbered races is a master race that has no number. */
export interface RaceQuestion {
  race: Race;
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

function listRaceNumbers(tickets: Ticket[], masterRaces: Race[]): number[] {
  const numbers = tickets.flatMap(({ race }) =>
    isOnlyNumber(race) ? (race.raceNumber ?? []) : [],
  );
  return [...new Set(numbers)]
    .filter((number) => !masterRaces.some((race) => race.raceNumber === number))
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
 * on it already. Importing a file again must not put its tickets on a second race.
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
  const masterRaces = stored.races.filter((race) => race.source === 'master');
  const unnumberedRaces = masterRaces.filter((race) => race.raceNumber === null);
  const dates = new Set(unnumberedRaces.map((race) => race.date));
  const datedTickets = files
    .filter((file) => !file.hasExactRaces)
    .flatMap((file) => file.tickets.filter(({ race }) => dates.has(race.date)));
  if (datedTickets.length === 0) {
    return [];
  }

  const ticketsByMeeting = groupBy(datedTickets, ({ race }) => getMeetingKey(race));
  const masterRacesByMeeting = groupBy(masterRaces, getMeetingKey);
  const betsByRaceId = groupBy(stored.bets, (bet) => bet.raceId);
  const numbersByRaceId = new Map(listMasterRaces().map((race) => [race.id, race.raceNumber]));

  return [...groupBy(unnumberedRaces, getMeetingKey)].flatMap(([meetingKey, races]) => {
    const tickets = ticketsByMeeting.get(meetingKey) ?? [];
    const raceNumbers = listRaceNumbers(tickets, masterRacesByMeeting.get(meetingKey) ?? []);
    const unusedNumbers = new Set<number | null>(raceNumbers);

    return (raceNumbers.length === 0 ? [] : races).map((race) => {
      const previousNumber = numbersByRaceId.get(getPreviousYearId(race)) ?? null;
      const answer = answers[race.id];
      const number =
        answer === undefined
          ? suggestRaceNumber(race, previousNumber, tickets, betsByRaceId.get(race.id) ?? [])
          : answer;
      return { race, raceNumbers, raceNumber: unusedNumbers.delete(number) ? number : null };
    });
  });
}
