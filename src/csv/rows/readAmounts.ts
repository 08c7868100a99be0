import {
  findStatus,
  listYenValues,
  parseNetStake,
  parsePayoutCell,
  parseProfit,
  parseTotalStake,
  type TicketStatus,
} from '@/csv/cells/amountCells';
import {
  type CellResult,
  createCellError,
  createCellReader,
  createLenientReader,
} from '@/csv/cells/cellReader';
import type { FieldIndexes } from '@/csv/columns/mapping';
import { getShortCell, type Row } from '@/csv/table/table';
import type { BetDetails } from '@/domain/bet';
import type { Field } from '@/domain/fileRows';
import { parsePayout, STAKE_LIMITS } from '@/domain/validation';

type Amounts = Pick<BetDetails, 'stakeYen' | 'refundYen' | 'payoutYen' | 'isPending'>;

const HIT_LABEL = '的中';
const REFUND_LABEL = '返還';
/** A dividend is the payout for this stake. */
const DIVIDEND_STAKE_YEN = 100;
const NO_PAYOUT: CellResult<number> = { isValid: true, value: 0 };

/** Returns the refunded part of JRA's `払戻／返還金額`, or null when row does not determine it. */
function findRefundPart(amountYen: number, row: Row, indexes: FieldIndexes): number | null {
  const outcome = getShortCell(row, indexes.outcome);
  if (!outcome.includes(REFUND_LABEL)) {
    return 0;
  }
  if (!outcome.includes(HIT_LABEL)) {
    return amountYen;
  }
  const [unitYen = 0] = listYenValues(getShortCell(row, indexes.stake));
  const dividends = listYenValues(getShortCell(row, indexes.dividend));
  const dividendSum = dividends.reduce((sum, dividend) => sum + dividend, 0);
  const payoutYen = (dividendSum * unitYen) / DIVIDEND_STAKE_YEN;
  return payoutYen > 0 && payoutYen < amountYen ? amountYen - payoutYen : null;
}

function convertProfitToPayout(
  profit: CellResult<number>,
  netStakeYen: number,
  status: TicketStatus | null,
): CellResult<number> {
  // With a status such as `ハズレ`, the profit cell need not hold an amount.
  if (!profit.isValid) {
    return status === null ? profit : NO_PAYOUT;
  }
  // Sheets show a pending ticket with a profit of 0, or of minus its stake.
  if (status === 'pending' && profit.value <= 0) {
    return NO_PAYOUT;
  }
  const payoutYen = Math.max(netStakeYen, 0) + profit.value;
  const payout = parsePayout(String(payoutYen));
  return payout.isValid
    ? payout
    : createCellError('profit', payoutYen < 0 ? 'lossAboveStake' : payout.reason);
}

function createAmounts(
  grossStakeYen: number,
  refundYen: number,
  payoutYen: number,
  status: TicketStatus | null,
): Amounts {
  // A sheet with no refund column shows a returned stake as its payout, or not at all.
  if (status === 'refunded' && refundYen === 0 && payoutYen <= grossStakeYen) {
    const returnedYen = payoutYen === 0 ? grossStakeYen : payoutYen;
    const stakeYen = grossStakeYen - returnedYen;
    return { stakeYen, refundYen: returnedYen, payoutYen: 0, isPending: false };
  }
  const stakeYen = grossStakeYen - refundYen;
  const isPending = status === 'pending' && payoutYen === 0 && stakeYen > 0;
  return { stakeYen, refundYen, payoutYen, isPending };
}

function checkRefund(amounts: Amounts, refundField: Field): CellResult<Amounts> {
  const { stakeYen, refundYen, payoutYen } = amounts;
  const hasValidRemainder =
    stakeYen === 0 ? payoutYen === 0 : stakeYen > 0 && stakeYen % STAKE_LIMITS.step === 0;
  return hasValidRemainder &&
    stakeYen + refundYen <= STAKE_LIMITS.max &&
    refundYen % STAKE_LIMITS.step === 0
    ? { isValid: true, value: amounts }
    : createCellError(refundField, 'unclearRefund');
}

export function createAmountsReader(indexes: FieldIndexes): (row: Row) => CellResult<Amounts> {
  // Beside an export's `refunded_stake`, the stake is already net.
  const isStakeNet = 'refundedStake' in indexes;
  const refundField = isStakeNet ? 'refundedStake' : 'refund';
  const amountFields = ['payout', 'payoutOrRefund'] as const;
  const amountField = amountFields.find((field) => field in indexes) ?? 'profit';
  const parseStakeCell = isStakeNet ? parseNetStake : parseTotalStake;
  const parseAmountCell = amountField === 'profit' ? parseProfit : parsePayoutCell;

  const readStake = createCellReader(indexes, 'stake', parseStakeCell);
  const readRefund = createCellReader(indexes, refundField, parsePayoutCell);
  const readAmount = createCellReader(indexes, amountField, parseAmountCell);
  const readStatus = createLenientReader(indexes, 'status', findStatus);
  const readAmountStatus = createLenientReader(indexes, amountField, findStatus);

  return (row) => {
    const stake = readStake(row);
    if (!stake.isValid) {
      return stake;
    }
    const refund = readRefund(row);
    if (!refund.isValid) {
      return refund;
    }
    const grossStakeYen = isStakeNet ? stake.value + refund.value : stake.value;
    if (grossStakeYen === 0) {
      return createCellError('stake', 'tooSmall');
    }
    const status = readStatus(row) ?? readAmountStatus(row);
    const amount =
      amountField === 'profit'
        ? convertProfitToPayout(readAmount(row), grossStakeYen - refund.value, status)
        : readAmount(row);
    if (!amount.isValid) {
      return amount;
    }
    if (amountField !== 'payoutOrRefund') {
      return checkRefund(
        createAmounts(grossStakeYen, refund.value, amount.value, status),
        refundField,
      );
    }
    const refundYen = findRefundPart(amount.value, row, indexes);
    return refundYen === null
      ? createCellError(amountField, 'unclearRefund')
      : checkRefund(
          createAmounts(grossStakeYen, refundYen, amount.value - refundYen, status),
          amountField,
        );
  };
}
