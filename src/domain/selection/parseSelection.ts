import type { BetType } from '@/domain/bet';
import { foldText } from '@/domain/textFolding';

import { isSelectionComplete } from './expandSelection';
import {
  type HorseSelection,
  MAX_BRACKET_NUMBER,
  MAX_OVERSEAS_HORSE_NUMBER,
  type Selection,
  TICKET_RULES,
  type TicketRules,
} from './selection';
import { type Notation, readWheel } from './wheelNotation';

/** Every combination of an 18-horse trifecta. */
const MAX_LIST_LENGTH = 4896;
/** Fits a list of MAX_LIST_LENGTH combinations, as formatSelection writes it. */
const MAX_NOTATION_LENGTH = 50_000;

const METHOD_PATTERN = new RegExp(
  [
    '(?<multi>(?:軸[12]頭)?(?:ながし|流し|wheel)? ?(?:マルチ|multi))',
    '(?<wheel>(?:軸[12]頭|(?<positions>[123](?:・[123])?)着)?(?:ながし|流し|wheel))',
    '(?<box>box|ボックス)',
    '(?<formation>フォーメーション|formation)',
    '(?<single>通常|single)',
  ].join('|'),
);
const METHODS = ['multi', 'wheel', 'box', 'formation', 'single'] as const;
const GROUP_SEPARATOR_PATTERN = /[-‐–—―−ー=→⇒>/]/;
const NUMBER_SEPARATOR_PATTERN = /[;,、.・ ]/;
const PADDED_SEPARATOR_PATTERN = / ?([^\d ]) ?/g;
const NUMBER_PATTERN = /^\d{1,2}$/;
/** Odds such as `5.2` look like two numbers. */
const DECIMAL_PATTERN = /^\d+\.\d+$/;

function splitNotation(text: string): Notation {
  const foldedText = foldText(text).replace(/\s+/g, ' ');
  const match = METHOD_PATTERN.exec(foldedText);
  return {
    method: METHODS.find((method) => match?.groups?.[method]) ?? null,
    keyPositions: match?.groups?.positions?.split('・').map(Number) ?? null,
    numbersText: (match ? foldedText.replace(match[0], ' ') : foldedText)
      .trim()
      .replace(PADDED_SEPARATOR_PATTERN, '$1'),
  };
}

/** Splits text twice. Returns null when any part is not a number from 1 to maxNumber. */
function readNumbers(
  text: string,
  outerSeparator: RegExp,
  innerSeparator: RegExp,
  maxNumber: number,
): number[][] | null {
  const groups = text.split(outerSeparator).map((group) => group.split(innerSeparator));
  const isValid = groups.every((group) =>
    group.every((part) => NUMBER_PATTERN.test(part) && +part >= 1 && +part <= maxNumber),
  );
  return isValid ? groups.map((group) => group.map(Number)) : null;
}

/** Reads groups whose text names no method, such as `3,7`, `4-1,8,10` or `1,2-3,4`. */
function inferSelection(
  groups: number[][],
  notation: Notation,
  rules: TicketRules,
): HorseSelection | null {
  const [firstGroup = []] = groups;
  if (groups.length === 1) {
    return rules.isOrdered ? null : { method: 'single', combinations: groups };
  }
  if (groups.length === 2 && firstGroup.length === 1) {
    return readWheel('wheel', groups, notation, rules);
  }
  return { method: 'formation', groups };
}

function readNotation(notation: Notation, rules: TicketRules): HorseSelection | null {
  const { method, numbersText } = notation;
  const maxNumber = rules.usesBrackets ? MAX_BRACKET_NUMBER : MAX_OVERSEAS_HORSE_NUMBER;
  if (method === null || method === 'single') {
    const list = readNumbers(
      numbersText,
      NUMBER_SEPARATOR_PATTERN,
      GROUP_SEPARATOR_PATTERN,
      maxNumber,
    );
    if (list?.every((combination) => combination.length === rules.positionCount)) {
      return list.length <= MAX_LIST_LENGTH ? { method: 'single', combinations: list } : null;
    }
  }
  const groups = readNumbers(
    numbersText,
    GROUP_SEPARATOR_PATTERN,
    NUMBER_SEPARATOR_PATTERN,
    maxNumber,
  );
  if (groups === null) {
    return null;
  }
  switch (method) {
    case 'box':
      return { method, numbers: groups.flat() };
    case 'formation':
      return { method, groups };
    case 'wheel':
    case 'multi':
      return readWheel(method, groups, notation, rules);
    default:
      return inferSelection(groups, notation, rules);
  }
}

/**
 * Reads JRA's notation, and what people type: `3-7`, `7→3`, `4-1,8,10`, `BOX 1,4,9`, `1-3, 1-5`.
 * Returns null for text with no certain reading as a selection of betType.
 */
export function parseSelection(text: string, betType: BetType): HorseSelection | null {
  const rules = TICKET_RULES[betType];
  if (rules === null || text.length > MAX_NOTATION_LENGTH) {
    return null;
  }
  const notation = splitNotation(text);
  // For an ordered type, some write `3=7` for one order and some for both.
  const hasUnclearOrder = rules.isOrdered && notation.numbersText.includes('=');
  if (hasUnclearOrder || (!notation.method && DECIMAL_PATTERN.test(notation.numbersText))) {
    return null;
  }
  const selection = readNotation(notation, rules);
  return selection &&
    rules.methods.includes(selection.method) &&
    isSelectionComplete(selection, rules)
    ? selection
    : null;
}

/** Like parseSelection, but keeps unreadable text as text. Returns null for blank text. */
export function readSelection(text: string, betType: BetType): Selection | null {
  const trimmedText = text.trim();
  return trimmedText === ''
    ? null
    : (parseSelection(trimmedText, betType) ?? { method: 'text', text: trimmedText });
}
