import { foldText, normalizeWidth } from '@/domain/textFolding';
import {
  type IntegerErrorReason,
  isBlank,
  type ParseResult,
  parsePayout,
  parseStake,
  parseYen,
} from '@/domain/validation';

type AmountResult<Value = number> = ParseResult<Value, IntegerErrorReason>;

export type TicketStatus = 'pending' | 'refunded' | 'lost';

const VALUE_SEPARATOR_PATTERN = /[/／]/;
/** Excel's accounting format writes 0 as `¥ -`. */
const ACCOUNTING_ZERO_PATTERN = /^[¥￥\\]\s*-$/;
/** A sign before or after the yen sign, or the parentheses in which accountants write a loss. */
const SIGNED_AMOUNT_PATTERN = /^[¥\\]?\s*(?:([-−‐–—―ー▲△(])|[+±])?\s*([^-)]+)\)?$/;

const STATUSES_BY_WORD = new Map<string, TicketStatus>([
  ...['pending', '未確定', '結果待ち'].map((word) => [word, 'pending'] as const),
  ...['refunded', '返還'].map((word) => [word, 'refunded'] as const),
  ...['lost', 'ハズレ', 'はずれ', '外れ', '不的中', '×', '✕', 'x'].map(
    (word) => [word, 'lost'] as const,
  ),
]);

export function findStatus(text: string): TicketStatus | null {
  return STATUSES_BY_WORD.get(foldText(text)) ?? null;
}

/** Reads each amount of `100／600` or `520／760`. An unreadable one is 0. */
export function listYenValues(text: string): number[] {
  return text.split(VALUE_SEPARATOR_PATTERN).map((part) => parseYen(part) ?? 0);
}

/** Also reads JRA's `100／600`: the stake of each combination, then the total, which it returns. */
export function parseTotalStake(text: string): AmountResult {
  const [unitYen, totalYen, ...otherValues] = listYenValues(text);
  if (totalYen === undefined) {
    return parseStake(text);
  }
  return unitYen && totalYen && totalYen % unitYen === 0 && otherValues.length === 0
    ? parseStake(String(totalYen))
    : { isValid: false, reason: 'notANumber' };
}

/** Like parseTotalStake, but accepts the 0 that remains of a fully refunded stake. */
export function parseNetStake(text: string): AmountResult {
  return parseYen(text) === 0 ? { isValid: true, value: 0 } : parseTotalStake(text);
}

/** Reads a payout or a refund. Blank text, and a word for a status, is 0. */
export function parsePayoutCell(text: string): AmountResult {
  const isZero = findStatus(text) !== null || ACCOUNTING_ZERO_PATTERN.test(text);
  return parsePayout(isZero ? '' : text);
}

/** Reads `2,800`, `+2,800`, `-1,000`, `▲1,000` or `(1,000)`. */
export function parseProfit(text: string): AmountResult {
  if (ACCOUNTING_ZERO_PATTERN.test(text)) {
    return { isValid: true, value: 0 };
  }
  if (isBlank(text)) {
    return { isValid: false, reason: 'required' };
  }
  const [, lossSign, amountText = ''] = SIGNED_AMOUNT_PATTERN.exec(normalizeWidth(text)) ?? [];
  const amountYen = parseYen(amountText);
  return amountYen === null
    ? { isValid: false, reason: 'notANumber' }
    : { isValid: true, value: lossSign ? -amountYen : amountYen };
}
