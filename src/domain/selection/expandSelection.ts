import type { BetType } from '@/domain/bet';

import { type HorseSelection, type Selection, TICKET_RULES, type TicketRules } from './selection';
import { sortNumbers } from './selectionNumbers';

/** One set of numbers for each finishing position. */
type PositionSets = number[][];

/** Up to three numbers packed into one integer, which avoids an allocation: 3-7-12 is 30712. */
type Combination = number;

const POSITIONS = [1, 2, 3];

export function createWheelSets(
  keys: readonly number[],
  keyPositions: readonly number[],
  partners: number[],
  positionCount: number,
): PositionSets {
  return POSITIONS.slice(0, positionCount).map((position) => {
    const key = keys[keyPositions.indexOf(position)];
    return key === undefined ? partners : [key];
  });
}

function listPermutations<Element>(elements: readonly Element[]): Element[][] {
  if (elements.length <= 1) {
    return [[...elements]];
  }
  return elements.flatMap((element, index) =>
    listPermutations(elements.filter((_, otherIndex) => otherIndex !== index)).map((rest) => [
      element,
      ...rest,
    ]),
  );
}

/** Returns the Cartesian products whose union is selection. */
function listProducts(selection: HorseSelection, { positionCount }: TicketRules): PositionSets[] {
  switch (selection.method) {
    case 'single':
      return selection.combinations.map((combination) => combination.map((number) => [number]));
    case 'box':
      return [POSITIONS.slice(0, positionCount).map(() => selection.numbers)];
    case 'wheel': {
      const { keys, keyPositions, partners } = selection;
      return keys.length === keyPositions.length
        ? [createWheelSets(keys, keyPositions, partners, positionCount)]
        : [];
    }
    case 'multi': {
      const { keys, partners } = selection;
      const sets = createWheelSets(keys, [1, 2], partners, positionCount);
      return keys.length > 0 ? listPermutations(sets) : [];
    }
    case 'formation':
      return [selection.groups];
  }
}

/** One number of a Combination takes two decimal digits. */
const COMBINATION_BASE = 100;
/** Fills the positions that a bet type lacks. */
const PADDING_SET = [0];

function encodeCombination(first: number, second: number, third: number): Combination {
  return (first * COMBINATION_BASE + second) * COMBINATION_BASE + third;
}

function encodeAscending(first: number, second: number, third: number): Combination {
  const min = Math.min(first, second, third);
  const max = Math.max(first, second, third);
  return encodeCombination(min, first + second + third - min - max, max);
}

export function decodeCombination(combination: Combination): number[] {
  return [2, 1, 0]
    .map((exponent) => Math.floor(combination / COMBINATION_BASE ** exponent) % COMBINATION_BASE)
    .filter((number) => number > 0);
}

function listCombinations(
  [firsts = [], seconds = PADDING_SET, thirds = PADDING_SET]: PositionSets,
  isOrdered: boolean,
  allowsRepeats: boolean,
): Combination[] {
  const encodeNumbers = isOrdered ? encodeCombination : encodeAscending;
  const combinations: Combination[] = [];
  for (const first of firsts) {
    for (const second of seconds) {
      for (const third of thirds) {
        const hasRepeat = first === second || first === third || (second === third && third > 0);
        if (allowsRepeats || !hasRepeat) {
          combinations.push(encodeNumbers(first, second, third));
        }
      }
    }
  }
  return combinations;
}

function hasTuple(sets: PositionSets, allowsRepeats: boolean, prefix: number[] = []): boolean {
  const numbers = sets[prefix.length];
  return (
    numbers === undefined ||
    numbers.some(
      (number) =>
        (allowsRepeats || !prefix.includes(number)) &&
        hasTuple(sets, allowsRepeats, prefix.concat(number)),
    )
  );
}

function canRepeatNumbers({ method }: HorseSelection, { usesBrackets }: TicketRules): boolean {
  return usesBrackets && method !== 'box';
}

/** Returns true when each part of selection buys a combination. It expands nothing. */
export function isSelectionComplete(selection: HorseSelection, rules: TicketRules): boolean {
  const products = listProducts(selection, rules);
  const allowsRepeats = canRepeatNumbers(selection, rules);
  return (
    products.length > 0 &&
    products.every((sets) => sets.length === rules.positionCount && hasTuple(sets, allowsRepeats))
  );
}

/**
 * Returns the distinct combinations that selection buys: in finishing order for an ordered type,
 * otherwise ascending. Text and an incomplete selection buy none.
 */
export function expandSelection(selection: Selection, betType: BetType): Set<Combination> {
  const rules = TICKET_RULES[betType];
  const combinations = new Set<Combination>();
  if (rules === null || selection.method === 'text') {
    return combinations;
  }
  const allowsRepeats = canRepeatNumbers(selection, rules);
  for (const sets of listProducts(selection, rules)) {
    if (sets.length !== rules.positionCount) {
      continue;
    }
    for (const combination of listCombinations(sets, rules.isOrdered, allowsRepeats)) {
      combinations.add(combination);
    }
  }
  return combinations;
}

export function countCombinations(selection: Selection, betType: BetType): number {
  return expandSelection(selection, betType).size;
}

/**
 * Returns a key that is equal for two selections of betType exactly when they buy the same
 * combinations. Text and a missing selection give null.
 */
export function createSelectionKey(selection: Selection | null, betType: BetType): string | null {
  const combinations = selection ? [...expandSelection(selection, betType)] : [];
  return combinations.length === 0 ? null : sortNumbers(combinations).join(' ');
}
