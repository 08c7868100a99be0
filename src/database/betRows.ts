import type { BetDetails, BetType } from '@/domain/bet';
import { formatSelection } from '@/domain/selection/formatSelection';
import { type Selection, TICKET_RULES } from '@/domain/selection/selection';
import { sortNumbers } from '@/domain/selection/selectionNumbers';
import { foldText } from '@/domain/textFolding';

import type { SqlValue } from './database';

/** The result of selecting BET_DETAIL_COLUMNS_SQL. */
export interface BetDetailsRow extends Omit<BetDetails, 'isPending' | 'selection'> {
  isPending: 0 | 1;
  selection: string | null;
}

export const BET_DETAIL_COLUMNS_SQL = `
  bets.bet_type AS betType, bets.stake_yen AS stakeYen, bets.refund_yen AS refundYen,
  bets.payout_yen AS payoutYen, bets.is_pending AS isPending, bets.selection, bets.note`;

export function toBetDetails(row: BetDetailsRow): BetDetails {
  return {
    betType: row.betType,
    stakeYen: row.stakeYen,
    refundYen: row.refundYen,
    payoutYen: row.payoutYen,
    isPending: row.isPending === 1,
    selection: row.selection === null ? null : (JSON.parse(row.selection) as Selection),
    note: row.note,
  };
}

/** The columns that hold a BetDetails, in the order of listBetDetailValues. */
export const WRITTEN_DETAIL_COLUMNS_SQL = `
  bet_type, stake_yen, refund_yen, payout_yen, is_pending,
  selection_method, selection, folded_selection, note, folded_note`;

/** Returns the value of folded_selection, in which an unordered combination is in ascending order. */
function foldSelection(selection: Selection, betType: BetType): string {
  const normalizedSelection =
    selection.method === 'single' && !TICKET_RULES[betType]?.isOrdered
      ? { ...selection, combinations: selection.combinations.map(sortNumbers) }
      : selection;
  return foldText(formatSelection(normalizedSelection, betType));
}

export function listBetDetailValues(details: BetDetails): SqlValue[] {
  const { betType, selection, note } = details;
  return [
    betType,
    details.stakeYen,
    details.refundYen,
    details.payoutYen,
    Number(details.isPending),
    selection === null || selection.method === 'text' ? null : selection.method,
    selection && JSON.stringify(selection),
    selection === null ? '' : foldSelection(selection, betType),
    note,
    foldText(note),
  ];
}
