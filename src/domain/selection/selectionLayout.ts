import type { BetType } from '@/domain/bet';

import { createWheelSets } from './expandSelection';
import { type HorseSelection, TICKET_RULES } from './selection';

/** Groups of numbers, to be shown in order with separator between them. */
export interface SelectionRun {
  groups: number[][];
  separator: '–' | '→' | '⇄';
}

/** Returns the display form of selection: one run, or one for each combination of a list. */
export function listSelectionRuns(selection: HorseSelection, betType: BetType): SelectionRun[] {
  const { isOrdered = false, positionCount = 1 } = TICKET_RULES[betType] ?? {};
  const separator = isOrdered ? '→' : '–';
  switch (selection.method) {
    case 'single':
      return selection.combinations.map((combination) => ({
        groups: combination.map((number) => [number]),
        separator,
      }));
    case 'box':
      return [{ groups: [selection.numbers], separator }];
    case 'formation':
      return [{ groups: selection.groups, separator }];
    case 'multi':
      return [{ groups: [selection.keys, selection.partners], separator: '⇄' }];
    case 'wheel': {
      const { keys, keyPositions, partners } = selection;
      const groups = isOrdered
        ? createWheelSets(keys, keyPositions, partners, positionCount)
        : [keys, partners];
      return [{ groups: removeRepeatedPartners(groups), separator }];
    }
  }
}

/** A key in first or last position needs its partners only once: `4→1,8` for `4→1,8→1,8`. */
function removeRepeatedPartners(groups: number[][]): number[][] {
  return groups.filter((group, index) => group !== groups[index - 1]);
}
