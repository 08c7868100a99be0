import { OVERSEAS_COURSE_ID } from '@/domain/race';

import {
  type HorseSelection,
  MAX_BRACKET_NUMBER,
  MAX_HORSE_NUMBER,
  MAX_OVERSEAS_HORSE_NUMBER,
  type TicketRules,
} from './selection';

export function sortNumbers(numbers: readonly number[]): number[] {
  return [...numbers].sort((first, second) => first - second);
}

function listGroups(selection: HorseSelection): number[][] {
  switch (selection.method) {
    case 'single':
      return selection.combinations;
    case 'box':
      return [selection.numbers];
    case 'wheel':
    case 'multi':
      return [selection.keys, selection.partners];
    case 'formation':
      return selection.groups;
  }
}

/** Returns the distinct numbers of selection, in order of appearance. */
export function listNumbers(selection: HorseSelection): number[] {
  return [...new Set(listGroups(selection).flat())];
}

/** Returns the keys or first-position numbers of selection, or all numbers when none is ranked. */
export function listLeadingNumbers(selection: HorseSelection, rules: TicketRules): number[] {
  if (selection.method !== 'single') {
    return listGroups(selection)[0] ?? [];
  }
  return rules.isOrdered
    ? [...new Set(selection.combinations.flatMap((combination) => combination.slice(0, 1)))]
    : listNumbers(selection);
}

/** Returns `[1]` for one key and `[1, 2]` for two. */
export function createDefaultKeyPositions(keyCount: number): number[] {
  return keyCount === 2 ? [1, 2] : [1];
}

/** Returns a list of singles without its repeated combinations, each sorted unless isOrdered. */
export function createSingles(
  combinations: number[][],
  { isOrdered }: TicketRules,
): HorseSelection {
  const normalizedCombinations = isOrdered ? combinations : combinations.map(sortNumbers);
  const combinationsByText = new Map(
    normalizedCombinations.map((combination) => [combination.join(), combination]),
  );
  return { method: 'single', combinations: [...combinationsByText.values()] };
}

/** Returns the highest number to offer. A selection from an overseas race keeps its whole range. */
export function getMaxNumber(
  courseId: string,
  selection: HorseSelection | null,
  { usesBrackets }: TicketRules,
): number {
  if (usesBrackets) {
    return MAX_BRACKET_NUMBER;
  }
  const hasOverseasNumber = selection && Math.max(...listNumbers(selection)) > MAX_HORSE_NUMBER;
  return courseId === OVERSEAS_COURSE_ID || hasOverseasNumber
    ? MAX_OVERSEAS_HORSE_NUMBER
    : MAX_HORSE_NUMBER;
}
