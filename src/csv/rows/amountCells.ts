import type { Column, ColumnIndexes } from '@/csv/file/columns';
import type { Amounts } from '@/domain/totals';
import {
  type IntegerErrorReason,
  type ParseResult,
  parsePayout,
  parseStake,
  parseYen,
  STAKE_LIMITS,
} from '@/domain/validation';

import { type CellResult, getCell, parseCell, type RowReader } from './cellReader';
import { memoizeReader } from './memoizeReader';

/** stakeYen is net of refundYen, so it is 0 for a fully refunded ticket. */
export interface TicketAmounts extends Amounts {
  refundYen: number;
}

const AMOUNT_COLUMNS: Column[] = [
  'refund',
  'stake',
  'payout',
  'payoutOrRefund',
  'dividend',
  'outcome',
];
const VALUE_SEPARATOR_PATTERN = /[/／]/;
/** Excel's accounting format writes 0 as `¥ -`. */
const ACCOUNTING_ZERO_PATTERN = /^[¥￥\\]\s*-$/;
const HIT_LABEL = '的中';
const REFUND_LABEL = '返還';
/** A dividend is the payout for this stake. */
const DIVIDEND_STAKE_YEN = 100;

/** Also reads JRA's `100／600`: the stake of each combination, then the total, which it returns. */
export function parseTotalStake(text: string): ParseResult<number, IntegerErrorReason> {
  const [unitText = '', totalText, ...otherTexts] = text.split(VALUE_SEPARATOR_PATTERN);
  if (totalText === undefined) {
    return parseStake(text);
  }
  const unitYen = parseYen(unitText);
  const totalYen = parseYen(totalText);
  return unitYen && totalYen && totalYen % unitYen === 0 && otherTexts.length === 0
    ? parseStake(totalText)
    : { isValid: false, reason: 'notANumber' };
}

function parsePayoutCell(text: string): ParseResult<number, IntegerErrorReason> {
  return parsePayout(text.replace(ACCOUNTING_ZERO_PATTERN, ''));
}

function listYenValues(text: string): number[] {
  return text.split(VALUE_SEPARATOR_PATTERN).map((part) => parseYen(part) ?? 0);
}

/** Returns the refunded part of JRA's `払戻／返還金額`, or null when the row does not determine it. */
function findRefund(amountYen: number, cells: readonly string[], indexes: ColumnIndexes) {
  const outcome = getCell(cells, indexes.outcome);
  if (!outcome.includes(REFUND_LABEL)) {
    return 0;
  }
  if (!outcome.includes(HIT_LABEL)) {
    return amountYen;
  }
  const [unitYen = 0] = listYenValues(getCell(cells, indexes.stake));
  const dividends = listYenValues(getCell(cells, indexes.dividend));
  const dividendSum = dividends.reduce((sum, dividend) => sum + dividend, 0);
  const payoutYen = (dividendSum * unitYen) / DIVIDEND_STAKE_YEN;
  return payoutYen > 0 && payoutYen < amountYen ? amountYen - payoutYen : null;
}

function subtractRefund(
  grossStakeYen: number,
  payoutYen: number,
  refundYen: number,
  refundColumn: Column,
): CellResult<TicketAmounts> {
  const stakeYen = grossStakeYen - refundYen;
  const isConsistent =
    stakeYen === 0 ? payoutYen === 0 : stakeYen > 0 && stakeYen % STAKE_LIMITS.step === 0;
  return isConsistent
    ? { isValid: true, value: { stakeYen, payoutYen, refundYen } }
    : { isValid: false, column: refundColumn, reason: 'unclearRefund' };
}

function readAmountCells(
  cells: readonly string[],
  indexes: ColumnIndexes,
): CellResult<TicketAmounts> {
  const stake = parseCell(cells, indexes, 'stake', parseTotalStake);
  if (!stake.isValid) {
    return stake;
  }
  const payoutColumn = 'payout' in indexes ? 'payout' : 'payoutOrRefund';
  const payout = parseCell(cells, indexes, payoutColumn, parsePayoutCell);
  if (!payout.isValid) {
    return payout;
  }
  if (payoutColumn === 'payout') {
    const refund = parseCell(cells, indexes, 'refund', parsePayoutCell);
    return refund.isValid
      ? subtractRefund(stake.value, payout.value, refund.value, 'refund')
      : refund;
  }
  const refundYen = findRefund(payout.value, cells, indexes);
  return refundYen === null
    ? { isValid: false, column: payoutColumn, reason: 'unclearRefund' }
    : subtractRefund(stake.value, payout.value - refundYen, refundYen, payoutColumn);
}

export function createAmountsReader(indexes: ColumnIndexes): RowReader<TicketAmounts> {
  return memoizeReader(indexes, AMOUNT_COLUMNS, (cells) => readAmountCells(cells, indexes));
}
