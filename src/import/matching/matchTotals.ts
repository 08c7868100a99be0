import { getGrossStake } from '@/domain/bet';
import { groupBy } from '@/domain/groupBy';
import { OTHER_COURSE_ID } from '@/domain/race';
import { isWholeDay } from '@/domain/raceIdentity';

import { createQuestion, isOneTicket, type Match, type MatchAnswers } from './match';
import { hasRefundConflict, type Ticket } from './ticket';

/** A ticket with no selection, which may stand for several tickets of the other side. */
interface Total {
  ticket: Ticket;
  isStored: boolean;
}

type StakeGetter = (ticket: Ticket) => number;

const STAKE_GETTERS: readonly StakeGetter[] = [getGrossStake, (ticket) => ticket.stakeYen];

function coversOneRace({ race }: Ticket): boolean {
  return race.courseId !== OTHER_COURSE_ID && !isWholeDay(race);
}

/** The type `other`, a whole day and the course `other` cover every type, race and course. */
function coversTicket({ betType, race }: Ticket, ticket: Ticket): boolean {
  const coversRace =
    race.courseId === OTHER_COURSE_ID
      ? race.raceNumber === null || race.raceNumber === ticket.race.raceNumber
      : race === ticket.race || (isWholeDay(race) && race.courseId === ticket.race.courseId);
  return coversRace && (betType === 'other' || betType === ticket.betType);
}

/** Returns a number that is higher for a total that covers more tickets. */
function getBreadth({ ticket }: Total): number {
  const isAnyCourse = ticket.race.courseId === OTHER_COURSE_ID;
  return (
    Number(ticket.betType === 'other') +
    Number(!coversOneRace(ticket)) * 2 +
    Number(isAnyCourse) * 2
  );
}

function sumAmounts(tickets: readonly Ticket[], getAmount: StakeGetter): number {
  return tickets.reduce((sum, ticket) => sum + getAmount(ticket), 0);
}

/** Returns the first consecutive tickets whose stakes add up to stakeYen, or none. */
function findRun(tickets: Ticket[], stakeYen: number, getStake: StakeGetter): Ticket[] {
  const startIndexesBySum = new Map([[0, 0]]);
  let sumYen = 0;
  for (const [index, ticket] of tickets.entries()) {
    sumYen += getStake(ticket);
    const startIndex = startIndexesBySum.get(sumYen - stakeYen);
    if (startIndex !== undefined) {
      return tickets.slice(startIndex, index + 1);
    }
    startIndexesBySum.set(sumYen, index + 1);
  }
  return [];
}

type PartsFinder = typeof findRun;

/** Every total first tries all the tickets that it covers. Tickets bought together are adjacent. */
const PARTS_FINDERS: readonly PartsFinder[] = [
  (tickets, stakeYen, getStake) => (sumAmounts(tickets, getStake) === stakeYen ? tickets : []),
  findRun,
];

function areValidParts(total: Ticket, parts: Ticket[]): boolean {
  const isAlike = (part: Ticket) => part.race === total.race && part.betType === total.betType;
  // A single alike ticket makes a pair, which an earlier question has covered.
  return (parts.length > 1 || !parts.every(isAlike)) && !hasRefundConflict([total], parts);
}

/** Some tickets of a day nearly always add up to a total, so such a run needs more evidence. */
function isLikelyTotal(total: Ticket, parts: Ticket[], coveredTickets: Ticket[]): boolean {
  const payoutYen = sumAmounts(parts, (part) => part.payoutYen);
  return (
    parts.length === coveredTickets.length ||
    (total.payoutYen === 0 ? coversOneRace(total) : total.payoutYen === payoutYen)
  );
}

/**
 * Matches totals with the tickets that add up to them. rows and bets are the tickets of one date
 * that no pair has merged, and canBeTotal excludes those that the user has already decided on.
 */
export function matchTotals(
  rows: Ticket[],
  bets: Ticket[],
  canBeTotal: (ticket: Ticket) => boolean,
  answers: MatchAnswers,
): Match[] {
  const matches: Match[] = [];
  const mergedTickets = new Set<Ticket>();
  const rowsByRace = groupBy(rows, (row) => row.race);
  const betsByRace = groupBy(bets, (bet) => bet.race);

  function listCoveredTickets({ ticket, isStored }: Total): Ticket[] {
    const [tickets, ticketsByRace] = isStored ? [rows, rowsByRace] : [bets, betsByRace];
    return (coversOneRace(ticket) ? (ticketsByRace.get(ticket.race) ?? []) : tickets).filter(
      (other) => !mergedTickets.has(other) && coversTicket(ticket, other),
    );
  }

  /** Returns true when total now has a match. */
  function matchTotal(total: Total, findParts: PartsFinder): boolean {
    const { ticket, isStored } = total;
    const coveredTickets = listCoveredTickets(total);
    const parts = STAKE_GETTERS.filter((getStake) => getStake(ticket) > 0)
      .map((getStake) => findParts(coveredTickets, getStake(ticket), getStake))
      .find((candidates) => areValidParts(ticket, candidates));
    if (!parts) {
      return false;
    }
    const records = parts.map((part) => part.record);
    const answer = isLikelyTotal(ticket, parts, coveredTickets) ? 'same' : 'separate';
    const match = createQuestion(
      isStored
        ? { kind: 'storedTotal', rows: records, bets: [ticket.record], answer }
        : { kind: 'fileTotal', rows: [ticket.record], bets: records, answer },
      answers,
    );
    matches.push(match);
    if (isOneTicket(match)) {
      [ticket, ...parts].forEach((merged) => mergedTickets.add(merged));
    }
    return true;
  }

  const totals = new Set(
    [
      ...bets.map((ticket) => ({ ticket, isStored: true })),
      ...rows.map((ticket) => ({ ticket, isStored: false })),
    ]
      .filter(({ ticket }) => ticket.selectionKey === null && canBeTotal(ticket))
      .sort((first, second) => getBreadth(first) - getBreadth(second)),
  );
  for (const findParts of PARTS_FINDERS) {
    // Equal totals fail alike, so thousands of them cost one search.
    const failedKeys = new Set<string>();
    for (const total of totals) {
      const { ticket, isStored } = total;
      const key = `${isStored} ${ticket.raceId} ${ticket.betType} ${ticket.stakeYen} ${ticket.refundYen}`;
      if (mergedTickets.has(ticket) || failedKeys.has(key)) {
        continue;
      }
      if (matchTotal(total, findParts)) {
        totals.delete(total);
      } else {
        failedKeys.add(key);
      }
    }
  }
  return matches;
}
