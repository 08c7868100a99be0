import { createWheelSets } from './expandSelection';
import type { HorseSelection, TicketRules } from './selection';
import {
  type BaseMethod,
  createDraft,
  createEmptyDraft,
  listGroupRules,
  type SelectionDraft,
  toSelection,
} from './selectionDraft';
import { createDefaultKeyPositions, listLeadingNumbers, listNumbers } from './selectionNumbers';

/**
 * Adds number to the group at groupIndex, or removes it. A full group drops its oldest number.
 * Outside a formation a horse is in one group only, so it leaves the others.
 */
export function toggleNumber(
  draft: SelectionDraft,
  groupIndex: number,
  number: number,
  rules: TicketRules,
): SelectionDraft {
  const maxCount = listGroupRules(draft.method, rules)[groupIndex]?.maxCount ?? Infinity;
  const canShareNumbers = rules.usesBrackets || draft.method === 'formation';
  const groups = draft.groups.map((group, index) => {
    const otherNumbers = group.filter((otherNumber) => otherNumber !== number);
    if (index !== groupIndex) {
      return canShareNumbers ? group : otherNumbers;
    }
    return group.includes(number) ? otherNumbers : [...group, number].slice(-maxCount);
  });
  const defaultPositions = createDefaultKeyPositions(groups[0]?.length ?? 0);
  const keyPositions =
    draft.keyPositions.length === defaultPositions.length ? draft.keyPositions : defaultPositions;
  return { ...draft, groups, keyPositions };
}

/** Returns the finishing positions that keyCount keys of an ordered wheel can take. */
export function listKeyPositionOptions(keyCount: number, rules: TicketRules): number[][] {
  if (keyCount === 2) {
    return [
      [1, 2],
      [1, 3],
      [2, 3],
    ];
  }
  return [[1], [2], [3]].slice(0, rules.positionCount);
}

/** Moves the complete combination of a draft of singles to its list, and empties its groups. */
export function startNextCombination(draft: SelectionDraft, rules: TicketRules): SelectionDraft {
  const listedCombinations = [...draft.listedCombinations, draft.groups.flat()];
  return { ...createEmptyDraft('single', rules), listedCombinations };
}

export function removeListedCombination(draft: SelectionDraft, index: number): SelectionDraft {
  const listedCombinations = draft.listedCombinations.filter((_, other) => other !== index);
  return { ...draft, listedCombinations };
}

function listNumbersByPosition(selection: HorseSelection, positionCount: number): number[][] {
  const positionIndexes = Array.from({ length: positionCount }, (_, index) => index);
  switch (selection.method) {
    case 'single':
      return positionIndexes.map((index) => [
        ...new Set(selection.combinations.flatMap((numbers) => numbers.slice(index, index + 1))),
      ]);
    case 'box':
      return positionIndexes.map(() => selection.numbers);
    case 'wheel':
    case 'multi': {
      const { keys, partners } = selection;
      const keyPositions = selection.method === 'wheel' ? selection.keyPositions : [1, 2];
      return createWheelSets(keys, keyPositions, partners, positionCount).map((set) => [...set]);
    }
    case 'formation':
      return selection.groups;
  }
}

/** Returns a draft of method with as many numbers of draft as that method can hold. */
export function changeMethod(
  draft: SelectionDraft,
  method: BaseMethod,
  rules: TicketRules,
): SelectionDraft {
  const selection = toSelection(draft, rules);
  const numbers = listNumbers(selection);
  const leadingNumbers = listLeadingNumbers(selection, rules);
  const keys = leadingNumbers.length < rules.positionCount ? leadingNumbers : [];

  switch (method) {
    case 'single': {
      const combination = numbers.length <= rules.positionCount ? numbers : keys;
      return createDraft({ method, combinations: [combination] }, rules);
    }
    case 'box':
      return createDraft({ method, numbers }, rules);
    case 'wheel': {
      const keyPositions = createDefaultKeyPositions(keys.length);
      const partners = numbers.filter((number) => !keys.includes(number));
      return createDraft({ method, keys, keyPositions, partners }, rules);
    }
    case 'formation': {
      const groups = listNumbersByPosition(selection, rules.positionCount);
      return createDraft({ method, groups }, rules);
    }
  }
}
