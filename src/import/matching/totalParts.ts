import { getGrossStake } from '@/domain/bet';
import { OTHER_COURSE_ID } from '@/domain/race';
import { isWholeDay } from '@/domain/raceReference';

import { hasRefundConflict, listCombinations, type Ticket } from './ticket';

type AmountGetter = (ticket: Ticket) => number;

/** A total may have been written before or after a refund. */
const STAKE_GETTERS: readonly AmountGetter[] = [getGrossStake, (ticket) => ticket.stakeYen];

export function coversOneRace({ race }: Ticket): boolean {
  return race.courseId !== OTHER_COURSE_ID && !isWholeDay(race);
}

/** The type `other`, a whole day and the course `other` cover every type, race and course. */
function coversRaceAndType({ betType, race }: Ticket, ticket: Ticket): boolean {
  const coversRace =
    race.courseId === OTHER_COURSE_ID
      ? race.raceNumber === null || race.raceNumber === ticket.race.raceNumber
      : race === ticket.race || (isWholeDay(race) && race.courseId === ticket.race.courseId);
  return coversRace && (betType === 'other' || betType === ticket.betType);
}

/** Returns the tickets that may be parts of total. A selection covers only its own combinations. */
export function filterCoveredTickets(total: Ticket, tickets: Ticket[]): Ticket[] {
  const candidates = tickets.filter((ticket) => coversRaceAndType(total, ticket));
  if (total.selectionKey === null || candidates.length === 0) {
    return candidates;
  }
  const combinations = new Set(listCombinations(total));
  return candidates.filter(
    (ticket) =>
      ticket.selectionKey !== null &&
      listCombinations(ticket).every((combination) => combinations.has(combination)),
  );
}

/** Returns how many of the selection, type, race and course of total match any value. */
export function countWildcardFields(total: Ticket): number {
  const isAnyCourse = total.race.courseId === OTHER_COURSE_ID;
  return [
    total.selectionKey === null,
    total.betType === 'other',
    !coversOneRace(total),
    isAnyCourse,
  ].filter(Boolean).length;
}

function sumAmounts(tickets: readonly Ticket[], getAmount: AmountGetter): number {
  return tickets.reduce((sum, ticket) => sum + getAmount(ticket), 0);
}

/** parts must be covered by total, so that equal counts mean equal combinations. */
function buysEveryCombination(total: Ticket, parts: Ticket[]): boolean {
  return new Set(parts.flatMap(listCombinations)).size === listCombinations(total).length;
}

function areValidParts(total: Ticket, parts: Ticket[]): boolean {
  const isAlike = (part: Ticket) => part.race === total.race && part.betType === total.betType;
  // A single alike ticket makes a pair, which an earlier question has covered.
  const isSplit =
    total.selectionKey === null
      ? parts.length > 1 || !parts.every(isAlike)
      : parts.length > 1 && buysEveryCombination(total, parts);
  return isSplit && !hasRefundConflict([total], parts);
}

/** Yields tickets when all of them add up to total. */
export function* findCompleteParts(total: Ticket, tickets: Ticket[]): Generator<Ticket[]> {
  const addsUp = STAKE_GETTERS.some(
    (getStake) => getStake(total) > 0 && sumAmounts(tickets, getStake) === getStake(total),
  );
  if (addsUp && areValidParts(total, tickets)) {
    yield tickets;
  }
}

/** Yields each run of tickets that adds up to total: tickets that are bought together are adjacent. */
export function* findConsecutiveParts(total: Ticket, tickets: Ticket[]): Generator<Ticket[]> {
  const hasRefund = [total, ...tickets].some((ticket) => ticket.refundYen > 0);
  for (const getStake of hasRefund ? STAKE_GETTERS : [getGrossStake]) {
    const startIndexesBySum = new Map([[0, 0]]);
    let sumYen = 0;
    for (const [index, ticket] of tickets.entries()) {
      sumYen += getStake(ticket);
      const startIndex = startIndexesBySum.get(sumYen - getStake(total));
      const parts = startIndex === undefined ? [] : tickets.slice(startIndex, index + 1);
      if (getStake(total) > 0 && areValidParts(total, parts)) {
        yield parts;
      }
      startIndexesBySum.set(sumYen, index + 1);
    }
  }
}

/**
 * Some run of a day's tickets nearly always sums to the stake of total. So unless parts are all of
 * coveredTickets, their payouts must sum to its payout too, or it must be on one race and have none.
 */
export function isLikelyTotal(total: Ticket, parts: Ticket[], coveredTickets: Ticket[]): boolean {
  const payoutYen = sumAmounts(parts, (part) => part.payoutYen);
  return (
    parts.length === coveredTickets.length ||
    (total.payoutYen === 0 ? coversOneRace(total) : total.payoutYen === payoutYen)
  );
}
