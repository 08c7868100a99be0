import type { BetType } from '@/domain/bet';
import { foldText } from '@/domain/textFolding';

import { isSelectionComplete } from './expandSelection';
import {
  type HorseSelection,
  MAX_BRACKET_NUMBER,
  MAX_OVERSEAS_HORSE_NUMBER,
  type Selection,
  type SelectionMethod,
  TICKET_RULES,
  type TicketRules,
} from './selection';
import { type Notation, readWheel } from './wheelNotation';

/** Every combination of an 18-horse trifecta. */
const MAX_LIST_LENGTH = 4896;
/** Fits a list of MAX_LIST_LENGTH combinations, as formatSelection writes it. */
const MAX_NOTATION_LENGTH = 50_000;

/** The first match applies, so a multi precedes a wheel. A wheel's pattern captures its positions. */
const METHOD_PATTERNS: [SelectionMethod, RegExp][] = [
  ['box', /box|ボックス/],
  ['formation', /フォーメーション|formation/],
  ['single', /通常|single/],
  ['multi', /(?:軸[12]頭)?(?:ながし|流し|wheel)? ?(?:マルチ|multi)/],
  ['wheel', /(?:軸[12]頭|([123](?:・[123])?)着)?(?:ながし|流し|wheel)/],
];
const GROUP_SEPARATORS = '-‐–—―−ー=→⇒>/';
const NUMBER_SEPARATORS = ';,、.・ ';
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;
/** A space beside a separator. */
const PADDING_PATTERN = / (?=[^\d ])|(?<=[^\d ]) /g;
const MAX_DIGIT_COUNT = 2;
/** Odds such as `5.2` look like two numbers. */
const DECIMAL_PATTERN = /^\d+\.\d+$/;

function removePadding(text: string): string {
  return text.includes(' ') ? text.replace(PADDING_PATTERN, '') : text;
}

function splitNotation(text: string): Notation {
  const foldedText = foldText(text).replace(IRREGULAR_SPACE_PATTERN, ' ');
  for (const [method, pattern] of METHOD_PATTERNS) {
    const match = pattern.exec(foldedText);
    if (match) {
      return {
        method,
        keyPositions: match[1]?.split('・').map(Number) ?? null,
        numbersText: removePadding(foldedText.replace(pattern, ' ').trim()),
      };
    }
  }
  return { method: null, keyPositions: null, numbersText: removePadding(foldedText.trim()) };
}

/**
 * Splits text into groups at outerSeparators, and those into numbers at innerSeparators. Returns
 * null when any part is not a number from 1 to maxNumber.
 */
function readNumbers(
  text: string,
  outerSeparators: string,
  innerSeparators: string,
  maxNumber: number,
): number[][] | null {
  const groups: number[][] = [];
  let group: number[] = [];
  let startIndex = 0;
  for (let index = 0; index <= text.length; index++) {
    const character = text[index];
    if (character !== undefined && character >= '0' && character <= '9') {
      continue;
    }
    const number = Number(text.slice(startIndex, index));
    if (number < 1 || number > maxNumber || index - startIndex > MAX_DIGIT_COUNT) {
      return null;
    }
    group.push(number);
    startIndex = index + 1;
    if (character === undefined || outerSeparators.includes(character)) {
      groups.push(group);
      group = [];
    } else if (!innerSeparators.includes(character)) {
      return null;
    }
  }
  return groups;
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
    const list = readNumbers(numbersText, NUMBER_SEPARATORS, GROUP_SEPARATORS, maxNumber);
    if (list?.every((combination) => combination.length === rules.positionCount)) {
      return list.length <= MAX_LIST_LENGTH ? { method: 'single', combinations: list } : null;
    }
  }
  const groups = readNumbers(numbersText, GROUP_SEPARATORS, NUMBER_SEPARATORS, maxNumber);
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
 * Reads JRA's notation, and informal variants: `3-7`, `7→3`, `4-1,8,10`, `BOX 1,4,9`, `1-3, 1-5`.
 * Returns null when text is not exactly one valid selection of betType.
 */
export function parseSelection(text: string, betType: BetType): HorseSelection | null {
  const rules = TICKET_RULES[betType];
  if (rules === null || text.length > MAX_NOTATION_LENGTH) {
    return null;
  }
  const notation = splitNotation(text);
  // For an ordered type, `3=7` can mean one order or both.
  const isOrderAmbiguous = rules.isOrdered && notation.numbersText.includes('=');
  if (isOrderAmbiguous || (!notation.method && DECIMAL_PATTERN.test(notation.numbersText))) {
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
