import { type BetDetails, type BetType, getGrossStake } from '@/domain/bet';
import { formatInteger } from '@/domain/numberFormat';
import { convertSelection } from '@/domain/selection/convertSelection';
import { countCombinations } from '@/domain/selection/expandSelection';
import type { HorseSelection, Selection } from '@/domain/selection/selection';
import { isBlank, parseYen } from '@/domain/validation';

/** A selection and the bet type that it was entered for. */
export interface EnteredSelection {
  selection: Selection;
  betType: BetType;
}

/** The result of the Horses screen. */
export interface ChosenHorses {
  /** Null removes the horses. */
  selection: HorseSelection | null;
  unitStakeYen: number;
}

export interface BetFormInput {
  betType: BetType;
  /** A change of betType does not modify this, so that reverting it restores every number. */
  enteredSelection: EnteredSelection | null;
  /** The stake of each combination while stakeText follows the selection, otherwise null. */
  unitStakeYen: number | null;
  /** The gross stake, before any refund. */
  stakeText: string;
  /** True while stakeText is that of the previous bet: the first digit or shortcut replaces it. */
  isStakeCarriedOver: boolean;
  payoutText: string;
  /** Null while the refund field is hidden. */
  refundText: string | null;
  /** The state of the pending switch, or null while it follows the race's date. */
  pendingOverride: boolean | null;
  note: string;
}

export const NEW_BET_INPUT: BetFormInput = {
  betType: 'win',
  enteredSelection: null,
  unitStakeYen: null,
  stakeText: '',
  isStakeCarriedOver: false,
  payoutText: '',
  refundText: null,
  pendingOverride: null,
  note: '',
};

export function toBetFormInput(details: BetDetails): BetFormInput {
  const { betType, selection, payoutYen, refundYen } = details;
  return {
    ...NEW_BET_INPUT,
    betType,
    enteredSelection: selection && { selection, betType },
    stakeText: formatInteger(getGrossStake(details)),
    // The placeholder shows a payout of 0. As text, that 0 could end up after the typed digits.
    payoutText: payoutYen === 0 ? '' : formatInteger(payoutYen),
    refundText: refundYen === 0 ? null : formatInteger(refundYen),
    pendingOverride: details.isPending,
    note: details.note,
  };
}

/**
 * Returns the form that follows "Save and add another": the same ticket, with no result or note.
 * A WIN5 is on no race, so an empty form on the chosen race follows it.
 */
export function createNextBetInput(savedInput: BetFormInput): BetFormInput {
  if (savedInput.betType === 'win5') {
    return NEW_BET_INPUT;
  }
  return {
    ...savedInput,
    isStakeCarriedOver: true,
    payoutText: '',
    refundText: null,
    pendingOverride: null,
    note: '',
  };
}

/** Returns the part of enteredSelection that applies to betType. It can be incomplete. */
export function getSelection({
  enteredSelection,
  betType,
}: Pick<BetFormInput, 'enteredSelection' | 'betType'>): Selection | null {
  return (
    enteredSelection &&
    convertSelection(enteredSelection.selection, enteredSelection.betType, betType)
  );
}

/** Any payout, even a typed 0, settles the bet. */
export function isResultPending(
  { payoutText, pendingOverride }: Pick<BetFormInput, 'payoutText' | 'pendingOverride'>,
  isRaceToday: boolean,
): boolean {
  return isBlank(payoutText) && (pendingOverride ?? isRaceToday);
}

/** Returns the changes for a stake that the user enters directly. */
export function enterStake(stakeText: string): Partial<BetFormInput> {
  return { stakeText, isStakeCarriedOver: false, unitStakeYen: null };
}

export function addToStake(input: BetFormInput, incrementYen: number): Partial<BetFormInput> {
  const stakeYen = input.isStakeCarriedOver ? 0 : (parseYen(input.stakeText) ?? 0);
  return enterStake(formatInteger(stakeYen + incrementYen));
}

export const NO_SELECTION = { enteredSelection: null, unitStakeYen: null };

/** Returns the changes for selection, whose combinations at unitStakeYen each make up the stake. */
export function enterHorses(
  { selection, unitStakeYen }: ChosenHorses,
  betType: BetType,
): Partial<BetFormInput> {
  if (selection === null) {
    return NO_SELECTION;
  }
  const stakeText = formatInteger(countCombinations(selection, betType) * unitStakeYen);
  return {
    enteredSelection: { selection, betType },
    unitStakeYen,
    stakeText,
    isStakeCarriedOver: false,
  };
}

/** A stake that follows the selection is recalculated for the combinations of betType. */
export function changeBetType(input: BetFormInput, betType: BetType): Partial<BetFormInput> {
  const selection = getSelection({ ...input, betType });
  const combinationCount = selection ? countCombinations(selection, betType) : 0;
  return input.unitStakeYen === null || combinationCount === 0
    ? { betType }
    : {
        betType,
        stakeText: formatInteger(combinationCount * input.unitStakeYen),
        isStakeCarriedOver: false,
      };
}
