import { BET_TYPES, type BetType } from './bet';
import { findCourseId, indexRaceNameIds, RACECOURSES } from './masterData';
import { type Grade, GRADES } from './race';
import { SELECTION_METHODS, type SelectionMethod } from './selection/selection';
import { convertToHiragana, convertToKatakana, foldText } from './textFolding';

/** One word of a search. Its text is folded, with hiragana as katakana. */
export type SearchTerm =
  | { kind: 'raceNumber'; raceNumber: number }
  | {
      kind: 'numbers';
      text: string;
      numbers: number[];
      /** True for `3-7` and `7→3`, which name one combination, and false for `1,4,9`. */
      isCombination: boolean;
    }
  | {
      kind: 'word';
      text: string;
      /** The codes that the word names. Each list can be empty. */
      courseIds: string[];
      raceNameIds: string[];
      grades: Grade[];
      betTypes: BetType[];
      methods: SelectionMethod[];
    };

const GRADE_WORDS: Record<Grade, string[]> = {
  G1: ['gi'],
  G2: ['gii'],
  G3: ['giii'],
  Jpn1: ['jpni'],
  Jpn2: ['jpnii'],
  Jpn3: ['jpniii'],
};
const ANY_GRADE_WORDS = ['graded', '重賞'];

const BET_TYPE_WORDS: Record<BetType, string[]> = {
  win: ['単勝'],
  place: ['複勝'],
  bracket_quinella: ['枠連'],
  quinella: ['馬連'],
  quinella_place: ['ワイド', 'wide'],
  exacta: ['馬単'],
  trio: ['3連複', '三連複'],
  trifecta: ['3連単', '三連単'],
  bracket_exacta: ['枠単'],
  win5: [],
  other: ['その他'],
};

const METHOD_WORDS: Record<SelectionMethod, string[]> = {
  single: ['通常'],
  box: ['ボックス'],
  wheel: ['ながし', '流し'],
  multi: ['マルチ'],
  formation: ['フォーメーション'],
};

const POSITION_SEPARATORS = '\\-‐–—―−ー=→⇒>';
const SEPARATORS = `${POSITION_SEPARATORS}/;,、.・`;
const PADDED_SEPARATOR_PATTERN = new RegExp(`(\\d) *([${POSITION_SEPARATORS}]) *(?=\\d)`, 'g');
/** A race number or a list of numbers, which needs no surrounding spaces: `大井12R`, `1.4.9ボックス`. */
const UNSPACED_TERM_PATTERN = new RegExp(
  `第?\\d+(?:r(?![a-z])|レース)|\\d+(?:[${SEPARATORS}]\\d+)+[${SEPARATORS}]?`,
  'g',
);
const RACE_NUMBER_PATTERN = /^第?(\d+)(?:r|レース)$/;
const NUMBERS_PATTERN = new RegExp(`^(\\d{1,2}(?:[${SEPARATORS}]\\d{1,2})*)[${SEPARATORS}]?$`);
const COMBINATION_PATTERN = new RegExp(`^\\d+(?:[${POSITION_SEPARATORS}]\\d+)+$`);

function foldSearchText(text: string): string {
  return convertToKatakana(foldText(text));
}

// Built on first use, to keep the folding of about 700 spellings out of the launch.
let nameIdsBySpelling: Map<string, string> | undefined;

/** A whole alias names only its own race: `JC` is not the `AJCC`. */
function findRaceNameIds(word: string): string[] {
  nameIdsBySpelling ??= indexRaceNameIds(foldSearchText);
  const nameId = nameIdsBySpelling.get(word);
  return nameId
    ? [nameId]
    : [...nameIdsBySpelling].filter(([spelling]) => spelling.includes(word)).map(([, id]) => id);
}

function findCourseIds(word: string): string[] {
  const courseId = findCourseId(word) ?? findCourseId(convertToHiragana(word));
  return courseId
    ? [courseId]
    : RACECOURSES.filter(({ name }) =>
        [name.en, name.ja].some((spelling) => foldSearchText(spelling).startsWith(word)),
      ).map(({ id }) => id);
}

/** Returns the codes that word names: by an English word of the code itself, or by wordsByCode. */
function findCodes<Code extends string>(
  word: string,
  codes: readonly Code[],
  wordsByCode: Record<Code, string[]>,
): Code[] {
  return codes.filter((code) =>
    [...code.split('_'), ...wordsByCode[code]].map(foldSearchText).includes(word),
  );
}

function parseTerm(word: string): SearchTerm {
  const raceNumberText = RACE_NUMBER_PATTERN.exec(word)?.[1];
  if (raceNumberText) {
    return { kind: 'raceNumber', raceNumber: Number(raceNumberText) };
  }
  const numbersText = NUMBERS_PATTERN.exec(word)?.[1];
  if (numbersText) {
    return {
      kind: 'numbers',
      text: numbersText,
      numbers: numbersText.split(/\D/).map(Number),
      isCombination: COMBINATION_PATTERN.test(numbersText),
    };
  }
  return {
    kind: 'word',
    text: word,
    courseIds: findCourseIds(word),
    raceNameIds: findRaceNameIds(word),
    grades: ANY_GRADE_WORDS.includes(word) ? [...GRADES] : findCodes(word, GRADES, GRADE_WORDS),
    betTypes: findCodes(word, BET_TYPES, BET_TYPE_WORDS),
    methods: findCodes(word, SELECTION_METHODS, METHOD_WORDS),
  };
}

/** Splits searchText into terms, all of which a bet must match. Blank text has none. */
export function parseSearchText(searchText: string): SearchTerm[] {
  return foldSearchText(searchText)
    .replace(PADDED_SEPARATOR_PATTERN, '$1$2')
    .replace(UNSPACED_TERM_PATTERN, ' $& ')
    .split(/\s/)
    .filter((word) => word !== '')
    .map(parseTerm);
}
