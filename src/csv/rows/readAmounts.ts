import {
  findStatus,
  listYenValues,
  parseNetStake,
  parsePayoutCell,
  parseProfit,
  parseTotalStake,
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
import { parsePayout, parseStake, STAKE_LIMITS } from '@/domain/validation';

type Amounts = Pick<BetDetails, 'stakeYen' | 'refundYen' | 'payoutYen' | 'isPending'>;

const HIT_LABEL = '的中';
const REFUND_LABEL = '返還';
/** A dividend is the payout for this stake. */
const DIVIDEND_STAKE_YEN = 100;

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

function addProfit(stakeYen: number, profitYen: number): CellResult<number> {
  const payoutYen = stakeYen + profitYen;
  const payout = parsePayout(String(payoutYen));
  return payout.isValid
    ? payout
    : createCellError('profit', payoutYen < 0 ? 'lossAboveStake' : payout.reason);
}

function isConsistentRefund({ stakeYen, refundYen, payoutYen }: Amounts): boolean {
  return (
    (stakeYen === 0 ? payoutYen === 0 : stakeYen > 0 && stakeYen % STAKE_LIMITS.step === 0) &&
    parseStake(String(stakeYen + refundYen)).isValid
  );
}

export function createAmountsReader(indexes: FieldIndexes): (row: Row) => CellResult<Amounts> {
  // Beside an export's `refunded_stake`, the stake is already net.
  const isStakeNet = 'refundedStake' in indexes;
  const refundField: Field = isStakeNet ? 'refundedStake' : 'refund';
  const payoutFields = ['payout', 'payoutOrRefund'] as const;
  const payoutField = payoutFields.find((field) => field in indexes) ?? 'profit';

  const readStake = createCellReader(
    indexes,
    'stake',
    isStakeNet ? parseNetStake : parseTotalStake,
  );
  const readRefund = createCellReader(indexes, refundField, parsePayoutCell);
  const parseAmount = payoutField === 'profit' ? parseProfit : parsePayoutCell;
  const readAmount = createCellReader(indexes, payoutField, parseAmount);
  const readStatus = createLenientReader(indexes, 'status', findStatus);
  const readPayoutStatus = createLenientReader(indexes, payoutField, findStatus);

  /** Returns the payout, together with the refund in JRA's layout of 12 columns. */
  function readPayout(row: Row, netStakeYen: number, hasStatus: boolean): CellResult<number> {
    const amount = readAmount(row);
    if (payoutField !== 'profit') {
      return amount;
    }
    // A ticket that is pending, lost or refunded has no payout, whatever profit is shown for it.
    if (hasStatus && !(amount.isValid && amount.value > 0)) {
      return { isValid: true, value: 0 };
    }
    return amount.isValid ? addProfit(Math.max(netStakeYen, 0), amount.value) : amount;
  }

  return (row) => {
    const stake = readStake(row);
    if (!stake.isValid) {
      return stake;
    }
    const refund = readRefund(row);
    if (!refund.isValid) {
      return refund;
    }
    const status = readStatus(row) ?? readPayoutStatus(row);
    const grossStakeYen = isStakeNet ? stake.value + refund.value : stake.value;
    const payout = readPayout(row, grossStakeYen - refund.value, status !== null);
    if (!payout.isValid) {
      return payout;
    }

    let refundYen = refund.value;
    let payoutYen = payout.value;
    if (payoutField === 'payoutOrRefund') {
      const refundPartYen = findRefundPart(payoutYen, row, indexes);
      if (refundPartYen === null) {
        return createCellError(payoutField, 'unclearRefund');
      }
      refundYen = refundPartYen;
      payoutYen -= refundPartYen;
    } else if (status === 'refunded' && refundYen === 0 && [0, grossStakeYen].includes(payoutYen)) {
      // A sheet with no refund column shows a returned stake as its payout, or not at all.
      refundYen = grossStakeYen;
      payoutYen = 0;
    }

    const stakeYen = grossStakeYen - refundYen;
    const isPending = status === 'pending' && payoutYen === 0 && stakeYen > 0;
    const amounts = { stakeYen, refundYen, payoutYen, isPending };
    if (grossStakeYen === 0) {
      return createCellError('stake', 'tooSmall');
    }
    return refundYen === 0 || isConsistentRefund(amounts)
      ? { isValid: true, value: amounts }
      : createCellError(
          payoutField === 'payoutOrRefund' ? payoutField : refundField,
          'unclearRefund',
        );
  };
}
