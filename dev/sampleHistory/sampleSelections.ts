import {
  type HorseSelection,
  MAX_BRACKET_NUMBER,
  type TicketRules,
} from '@/domain/selection/selection';
import { sortNumbers } from '@/domain/selection/selectionNumbers';

import type { Random } from './random';

const HORSE_COUNT = 16;

function pickNumbers(random: Random, count: number, maxNumber: number): number[] {
  const numbers = new Set<number>();
  while (numbers.size < count) {
    numbers.add(random.nextInteger(1, maxNumber));
  }
  return [...numbers];
}

/** Returns a selection of a few horses, by any method that rules allow. */
export function generateSelection(random: Random, rules: TicketRules): HorseSelection {
  const { positionCount, isOrdered, usesBrackets, methods } = rules;
  const method = random.pickElement(methods);
  const numberCount = positionCount + (method === 'single' ? 0 : random.nextInteger(1, 2));
  const numbers = pickNumbers(random, numberCount, usesBrackets ? MAX_BRACKET_NUMBER : HORSE_COUNT);
  const keys = numbers.slice(0, 1);
  const partners = sortNumbers(numbers.slice(1));
  switch (method) {
    case 'single':
      return { method, combinations: [isOrdered ? numbers : sortNumbers(numbers)] };
    case 'box':
      return { method, numbers: sortNumbers(numbers) };
    case 'wheel':
      return { method, keys, keyPositions: [1], partners };
    case 'multi':
      return { method, keys, partners };
    case 'formation': {
      const groups = [sortNumbers(numbers.slice(0, 2)), partners, sortNumbers(numbers)];
      return { method, groups: groups.slice(0, positionCount) };
    }
  }
}
