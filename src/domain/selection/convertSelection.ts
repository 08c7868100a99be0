import type { BetType } from '@/domain/bet';

import { decodeCombination, expandSelection } from './expandSelection';
import { readSelection } from './parseSelection';
import { type HorseSelection, type Selection, TICKET_RULES, type TicketRules } from './selection';
import {
  createDefaultKeyPositions,
  createSingles,
  listLeadingNumbers,
  listNumbers,
  sortNumbers,
} from './selectionNumbers';

type KeyedSelection = Extract<HorseSelection, { keys: number[] }>;
type SingleSelection = Extract<HorseSelection, { method: 'single' }>;

function convertSingles(
  selection: SingleSelection,
  fromRules: TicketRules,
  toRules: TicketRules,
): HorseSelection {
  const { positionCount } = toRules;
  if (
    positionCount === fromRules.positionCount ||
    (fromRules.isOrdered && positionCount < fromRules.positionCount)
  ) {
    const combinations = selection.combinations.map((numbers) => numbers.slice(0, positionCount));
    return createSingles(combinations, toRules);
  }
  const numbers = listNumbers(selection);
  if (numbers.length >= positionCount) {
    return { method: 'box', numbers: sortNumbers(numbers) };
  }
  const keyPositions = createDefaultKeyPositions(numbers.length);
  return { method: 'wheel', keys: numbers, keyPositions, partners: [] };
}

/** A key that toRules has no position for becomes a partner. */
function convertKeyedSelection(selection: KeyedSelection, toRules: TicketRules): HorseSelection {
  const keys = selection.keys.slice(0, toRules.positionCount - 1);
  const partners = sortNumbers([...selection.keys.slice(keys.length), ...selection.partners]);
  if (selection.method === 'multi' && toRules.isOrdered) {
    return { method: 'multi', keys, partners };
  }
  const canKeepPositions =
    selection.method === 'wheel' &&
    toRules.isOrdered &&
    selection.keyPositions.length === keys.length &&
    selection.keyPositions.every((position) => position <= toRules.positionCount);
  const keyPositions = canKeepPositions
    ? selection.keyPositions
    : createDefaultKeyPositions(keys.length);
  return { method: 'wheel', keys, keyPositions, partners };
}

function convertHorses(
  selection: HorseSelection,
  fromRules: TicketRules,
  toRules: TicketRules,
): HorseSelection {
  if (toRules.positionCount === 1) {
    const numbers = listLeadingNumbers(selection, fromRules);
    return createSingles(
      numbers.map((number) => [number]),
      toRules,
    );
  }
  switch (selection.method) {
    case 'single':
      return convertSingles(selection, fromRules, toRules);
    case 'box':
      return selection;
    case 'wheel':
    case 'multi':
      return convertKeyedSelection(selection, toRules);
    case 'formation':
      return {
        method: 'formation',
        groups: Array.from(
          { length: toRules.positionCount },
          (_, index) => selection.groups[index] ?? [],
        ),
      };
  }
}

/**
 * Returns the part of selection, made for fromType, that applies to toType, or null when none does.
 * The result is incomplete when toType needs more numbers than selection has.
 */
export function convertSelection(
  selection: Selection,
  fromType: BetType,
  toType: BetType,
): Selection | null {
  if (fromType === toType) {
    return selection;
  }
  // WIN5 spans five races, so it shares no selection with another type.
  if (fromType === 'win5' || toType === 'win5') {
    return null;
  }
  if (selection.method === 'text') {
    return readSelection(selection.text, toType);
  }
  const fromRules = TICKET_RULES[fromType];
  const toRules = TICKET_RULES[toType];
  if (!fromRules || !toRules || fromRules.usesBrackets !== toRules.usesBrackets) {
    return null;
  }
  const convertedSelection = convertHorses(selection, fromRules, toRules);
  if (toRules.methods.includes(convertedSelection.method)) {
    return convertedSelection;
  }
  const combinations = [...expandSelection(convertedSelection, toType)];
  return createSingles(combinations.map(decodeCombination), toRules);
}
