import type { HorseSelection, SelectionMethod, TicketRules } from './selection';
import { createDefaultKeyPositions, createSingles, sortNumbers } from './selectionNumbers';

/** A selection while it is edited on number grids. Any of its groups can be empty. */
export interface SelectionDraft {
  method: SelectionMethod;
  /** The numbers of each grid of listGroupRules, in the order in which they were chosen. */
  groups: number[][];
  /** For a wheel: the finishing position of each key. */
  keyPositions: number[];
  /** For a list of singles: the combinations before the one in groups. */
  listedCombinations: number[][];
}

/** A multi is a wheel whose keys take any position, so it is edited as one. */
export type BaseMethod = Exclude<SelectionMethod, 'multi'>;

export function getBaseMethod(method: SelectionMethod): BaseMethod {
  return method === 'multi' ? 'wheel' : method;
}

export interface GroupRules {
  /** `position` is the finishing position, or for an unordered type the column, of its index. */
  role: 'all' | 'keys' | 'partners' | 'position';
  maxCount: number;
}

/** Returns one element for each number grid of method. */
export function listGroupRules(method: SelectionMethod, rules: TicketRules): GroupRules[] {
  const { positionCount, isOrdered, usesBrackets } = rules;
  const listPositions = (maxCount: number) =>
    Array.from({ length: positionCount }, (): GroupRules => ({ role: 'position', maxCount }));

  switch (method) {
    case 'single':
      if (isOrdered || usesBrackets) {
        return listPositions(1);
      }
      // For win and place, each number is a combination of its own.
      return [{ role: 'all', maxCount: positionCount === 1 ? Infinity : positionCount }];
    case 'box':
      return [{ role: 'all', maxCount: Infinity }];
    case 'wheel':
    case 'multi':
      return [
        { role: 'keys', maxCount: positionCount - 1 },
        { role: 'partners', maxCount: Infinity },
      ];
    case 'formation':
      return listPositions(Infinity);
  }
}

export function createEmptyDraft(method: SelectionMethod, rules: TicketRules): SelectionDraft {
  const groups = listGroupRules(method, rules).map(() => []);
  return { method, groups, keyPositions: [1], listedCombinations: [] };
}

function createSinglesDraft(combinations: number[][], rules: TicketRules): SelectionDraft {
  const draft = createEmptyDraft('single', rules);
  if (rules.positionCount === 1) {
    return { ...draft, groups: [combinations.flat()] };
  }
  const numbers = combinations.at(-1) ?? [];
  const groups =
    draft.groups.length === 1
      ? [numbers]
      : draft.groups.map((_, index) => numbers.slice(index, index + 1));
  return { ...draft, groups, listedCombinations: combinations.slice(0, -1) };
}

export function createDraft(selection: HorseSelection, rules: TicketRules): SelectionDraft {
  const draft = createEmptyDraft(selection.method, rules);
  switch (selection.method) {
    case 'single':
      return createSinglesDraft(selection.combinations, rules);
    case 'box':
      return { ...draft, groups: [selection.numbers] };
    case 'wheel':
    case 'multi': {
      const { keys, partners } = selection;
      const keyPositions =
        selection.method === 'wheel'
          ? selection.keyPositions
          : createDefaultKeyPositions(keys.length);
      return { ...draft, groups: [keys, partners], keyPositions };
    }
    case 'formation':
      return { ...draft, groups: selection.groups };
  }
}

function listCombinations(draft: SelectionDraft, { positionCount }: TicketRules): number[][] {
  const numbers = draft.groups.flat();
  if (positionCount === 1) {
    return sortNumbers(numbers).map((number) => [number]);
  }
  return numbers.length === 0 ? draft.listedCombinations : [...draft.listedCombinations, numbers];
}

/** The result can be incomplete. */
export function toSelection(draft: SelectionDraft, rules: TicketRules): HorseSelection {
  const { method, keyPositions } = draft;
  const groups = draft.groups.map(sortNumbers);
  const [firstGroup = [], partners = []] = groups;

  switch (method) {
    case 'single':
      return createSingles(listCombinations(draft, rules), rules);
    case 'box':
      return { method, numbers: firstGroup };
    case 'wheel': {
      // The keys of an ordered type take keyPositions in the order in which they were chosen.
      const keys = rules.isOrdered ? (draft.groups[0] ?? []) : firstGroup;
      return { method, keys, keyPositions, partners };
    }
    case 'multi':
      return { method, keys: firstGroup, partners };
    case 'formation':
      return { method, groups };
  }
}
