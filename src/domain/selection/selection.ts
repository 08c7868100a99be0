import type { BetType } from '@/domain/bet';

/** These codes are stored in the database: never rename one. */
export const SELECTION_METHODS = ['single', 'box', 'wheel', 'multi', 'formation'] as const;
export type SelectionMethod = (typeof SELECTION_METHODS)[number];

/** A ticket's horses, or its brackets for a bracket type. It is stored as JSON. */
export type HorseSelection =
  | { method: 'single'; combinations: number[][] }
  | { method: 'box'; numbers: number[] }
  | {
      method: 'wheel';
      keys: number[];
      /** The finishing position of each key, from 1, ascending. An unordered type ignores them. */
      keyPositions: number[];
      partners: number[];
    }
  | { method: 'multi'; keys: number[]; partners: number[] }
  | { method: 'formation'; groups: number[][] };

/** Text that parseSelection rejects, and any selection of the types `win5` and `other`. */
export interface TextSelection {
  method: 'text';
  text: string;
}

export type Selection = HorseSelection | TextSelection;

export const MAX_HORSE_NUMBER = 18;
export const MAX_OVERSEAS_HORSE_NUMBER = 24;
export const MAX_BRACKET_NUMBER = 8;
export const MAX_SELECTION_TEXT_LENGTH = 2000;

export interface TicketRules {
  /** The count of numbers in one combination. */
  positionCount: 1 | 2 | 3;
  isOrdered: boolean;
  /** Brackets, unlike horses, can pair with themselves. */
  usesBrackets: boolean;
  /** The methods that the type is known to be sold with. */
  methods: readonly SelectionMethod[];
}

const UNORDERED_METHODS = ['single', 'box', 'wheel', 'formation'] as const;
const ONE_HORSE = { isOrdered: false, usesBrackets: false, methods: ['single'] } as const;
const UNORDERED = { isOrdered: false, usesBrackets: false, methods: UNORDERED_METHODS };
const ORDERED = { isOrdered: true, usesBrackets: false, methods: SELECTION_METHODS };

/** Null for a type whose selection is only text. */
export const TICKET_RULES: Record<BetType, TicketRules | null> = {
  win: { ...ONE_HORSE, positionCount: 1 },
  place: { ...ONE_HORSE, positionCount: 1 },
  bracket_quinella: { ...UNORDERED, positionCount: 2, usesBrackets: true },
  quinella: { ...UNORDERED, positionCount: 2 },
  quinella_place: { ...UNORDERED, positionCount: 2 },
  exacta: { ...ORDERED, positionCount: 2 },
  trio: { ...UNORDERED, positionCount: 3 },
  trifecta: { ...ORDERED, positionCount: 3 },
  bracket_exacta: { ...ORDERED, positionCount: 2, usesBrackets: true, methods: ['single', 'box'] },
  win5: null,
  other: null,
};
