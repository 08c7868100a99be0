import type { HorseSelection, SelectionMethod, TicketRules } from './selection';
import { createDefaultKeyPositions } from './selectionNumbers';

export interface Notation {
  /** Null when the text names no method. */
  method: SelectionMethod | null;
  /** The positions in a method such as `1・3着ながし`. */
  keyPositions: number[] | null;
  /** The text without its method. */
  numbersText: string;
}

function createWheel(
  method: 'wheel' | 'multi',
  keys: number[],
  keyPositions: number[],
  partners: number[],
  { positionCount, isOrdered }: TicketRules,
): HorseSelection | null {
  const validPositions = new Set(keyPositions.filter((position) => position <= positionCount));
  const hasPositionForEachKey =
    keyPositions.length === keys.length && validPositions.size === keys.length;
  if (keys.length >= positionCount || !hasPositionForEachKey) {
    return null;
  }
  if (method === 'multi') {
    return { method, keys, partners };
  }
  const positions = isOrdered ? keyPositions : createDefaultKeyPositions(keys.length);
  return { method, keys, keyPositions: positions, partners };
}

/** Reads one group for each finishing position, of which all but one hold a single key. */
function readPositionalWheel(
  method: 'wheel' | 'multi',
  groups: number[][],
  statedPositions: number[] | null,
  rules: TicketRules,
): HorseSelection | null {
  const positions = groups.map((_, index) => index + 1);
  const keyPositions =
    statedPositions ??
    positions.filter((position) => groups[position - 1]?.length === 1).slice(0, groups.length - 1);
  const keys = keyPositions.flatMap((position) => groups[position - 1] ?? []);
  const [partners, ...otherGroups] = groups.filter((_, index) => !keyPositions.includes(index + 1));
  return partners && otherGroups.length === 0
    ? createWheel(method, keys, keyPositions, partners, rules)
    : null;
}

/** Returns the wheel or multi that groups describe, or null when its keys are ambiguous. */
export function readWheel(
  method: 'wheel' | 'multi',
  groups: number[][],
  { keyPositions, numbersText }: Notation,
  rules: TicketRules,
): HorseSelection | null {
  const [keys, partners] = groups;
  // JRA writes `keys／partners` whatever the keys' positions. Dashes and arrows give the order.
  const hasKeysFirst = numbersText.includes('/');
  if (keys && partners && groups.length === 2 && (hasKeysFirst || rules.positionCount === 3)) {
    const isOrderAmbiguous = method === 'wheel' && rules.isOrdered && hasKeysFirst && !keyPositions;
    const positions = keyPositions ?? createDefaultKeyPositions(keys.length);
    return isOrderAmbiguous ? null : createWheel(method, keys, positions, partners, rules);
  }
  return groups.length === rules.positionCount
    ? readPositionalWheel(method, groups, keyPositions, rules)
    : null;
}
