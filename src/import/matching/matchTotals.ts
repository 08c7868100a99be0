import { groupBy } from '@/domain/groupBy';

import { createQuestion, isOneTicket, type Match, type MatchAnswers } from './match';
import type { Ticket } from './ticket';
import {
  countWildcardFields,
  coversOneRace,
  filterCoveredTickets,
  findConsecutiveParts,
  findCompleteParts,
  isLikelyTotal,
} from './totalParts';

/** A ticket that may be the sum of several tickets of the other side. */
interface Total {
  ticket: Ticket;
  isStored: boolean;
}

/** The search for parts gives the same result for totals with an equal key. */
function createSearchKey({ ticket, isStored }: Total): string {
  const { raceId, betType, selectionKey, stakeYen, refundYen, payoutYen } = ticket;
  return [isStored, raceId, betType, selectionKey, stakeYen, refundYen, payoutYen > 0].join();
}

function createTotalQuestion(
  { ticket, isStored }: Total,
  parts: Ticket[],
  isLikely: boolean,
  answers: MatchAnswers,
): Match {
  const records = parts.map((part) => part.record);
  const answer = isLikely ? 'same' : 'separate';
  return createQuestion(
    isStored
      ? { kind: 'storedTotal', rows: records, bets: [ticket.record], answer }
      : { kind: 'fileTotal', rows: [ticket.record], bets: records, answer },
    answers,
  );
}

/**
 * Matches totals with the tickets that add up to them. rows and bets are the tickets of one date
 * that no pair has merged.
 */
export function matchTotals(rows: Ticket[], bets: Ticket[], answers: MatchAnswers): Match[] {
  const matchesById = new Map<string, Match>();
  const mergedTickets = new Set<Ticket>();
  const rowsByRace = groupBy(rows, (row) => row.race);
  const betsByRace = groupBy(bets, (bet) => bet.race);

  function listCoveredTickets({ ticket, isStored }: Total): Ticket[] {
    const [tickets, ticketsByRace] = isStored ? [rows, rowsByRace] : [bets, betsByRace];
    const candidates = coversOneRace(ticket) ? (ticketsByRace.get(ticket.race) ?? []) : tickets;
    return filterCoveredTickets(
      ticket,
      candidates.filter((candidate) => !mergedTickets.has(candidate)),
    );
  }

  /** Creates a question, and another after each likely one that the user rejects. False with none. */
  function matchTotal(total: Total, findParts: typeof findCompleteParts): boolean {
    const coveredTickets = listCoveredTickets(total);
    let hasQuestion = false;
    for (const parts of findParts(total.ticket, coveredTickets)) {
      const isLikely = isLikelyTotal(total.ticket, parts, coveredTickets);
      const match = createTotalQuestion(total, parts, isLikely, answers);
      matchesById.set(match.id, match);
      hasQuestion = true;
      if (isOneTicket(match)) {
        [total.ticket, ...parts].forEach((ticket) => mergedTickets.add(ticket));
      }
      if (isOneTicket(match) || !isLikely || !answers.byMatchId.has(match.id)) {
        break;
      }
    }
    return hasQuestion;
  }

  const totals = new Set(
    [
      ...bets.map((ticket) => ({ ticket, isStored: true })),
      ...rows.map((ticket) => ({ ticket, isStored: false })),
    ].sort(
      (first, second) => countWildcardFields(first.ticket) - countWildcardFields(second.ticket),
    ),
  );
  for (const findParts of [findCompleteParts, findConsecutiveParts]) {
    const failedKeys = new Set<string>();
    for (const total of totals) {
      const key = createSearchKey(total);
      if (mergedTickets.has(total.ticket) || failedKeys.has(key)) {
        continue;
      }
      if (matchTotal(total, findParts)) {
        totals.delete(total);
      } else {
        failedKeys.add(key);
      }
    }
  }
  return [...matchesById.values()];
}
