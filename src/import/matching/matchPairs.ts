import { findPairs, type Pair } from './findPairs';
import {
  createCertainMatch,
  createQuestion,
  isOneTicket,
  isQuestion,
  type Match,
  type MatchAnswers,
} from './match';
import { PAIRING_RULES, type PairingRule } from './pairingRules';
import type { Ticket } from './ticket';

function createMatch(rule: PairingRule, { row, bet }: Pair, answers: MatchAnswers): Match {
  const { kind, preselectedAnswer = 'same' } = rule;
  return kind === 'certain'
    ? createCertainMatch(row.record, bet.record, answers)
    : createQuestion(
        { kind, rows: [row.record], bets: [bet.record], answer: preselectedAnswer },
        answers,
      );
}

/**
 * Pairs the rows and bets of one date, rule by rule. After the answer `separate`, the row and the
 * bet can pair with other tickets, but no pair with the same two signatures is proposed again.
 */
export function matchPairs(rows: Ticket[], bets: Ticket[], answers: MatchAnswers): Match[] {
  const matches: Match[] = [];
  // A row with no selection can pair with any bet, so those rows are ordered last.
  const unpairedRows = new Set([...rows.filter((row) => row.selectionKey !== null), ...rows]);
  const unpairedBets = new Set(bets);
  const rejectedKeys = new Set<string>();
  const getPairKey = (row: Ticket, bet: Ticket) => row.signature + bet.signature;
  const isRejected = (row: Ticket, bet: Ticket) => rejectedKeys.has(getPairKey(row, bet));

  function applyRule(rule: PairingRule): void {
    if (unpairedRows.size === 0 || unpairedBets.size === 0) {
      return;
    }
    let hasRejectedPair = false;
    for (const pair of findPairs(rule, [...unpairedRows], [...unpairedBets], isRejected)) {
      const match = createMatch(rule, pair, answers);
      matches.push(match);
      if (isOneTicket(match) || !isQuestion(match)) {
        unpairedRows.delete(pair.row);
        unpairedBets.delete(pair.bet);
      } else {
        rejectedKeys.add(getPairKey(pair.row, pair.bet));
        hasRejectedPair ||=
          answers.byMatchId.has(match.id) && rule.preselectedAnswer !== 'separate';
      }
    }
    // After the user rejects a pair, the same rule searches for other candidates.
    if (hasRejectedPair) {
      applyRule(rule);
    }
  }

  PAIRING_RULES.forEach(applyRule);
  return matches;
}
