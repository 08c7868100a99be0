import { getOrInsert } from './getOrInsert';
import { indexRaceNameIds } from './masterData';
import { WHOLE_DAY_NAME } from './race';
import { foldText } from './textFolding';

const WHOLE_DAY_NAME_ID = 'whole-day';

const WHITESPACE_PATTERN = /\s+/g;
const EDITION_PREFIX_PATTERN = /^(?:第 ?\d+ ?回|(?:the )?\d+(?:st|nd|rd|th) )/;
const GRADE_SUFFIX_PATTERN = /[([【〔]? ?\b(?:j[・.-]?)?(?:g|jpn) ?(?:[123]|i{1,3}) ?[)\]】〕]?$/;

/** Folds text, and reduces each run of whitespace to one space, which keeps patterns linear. */
export function foldRaceText(text: string): string {
  return foldText(text).replace(WHITESPACE_PATTERN, ' ').trim();
}

function normalizeRaceName(name: string): string {
  const foldedName = foldRaceText(name);
  const baseName = foldedName.replace(EDITION_PREFIX_PATTERN, '').replace(GRADE_SUFFIX_PATTERN, '');
  // A name that is only an edition or a grade keeps it: `G1` and `G2` are different names.
  const compactName = (baseName || foldedName).replaceAll(' ', '');
  // Newspapers abbreviate these three words.
  return compactName
    .replace(/ステークス$/, 's')
    .replace(/カップ$/, 'c')
    .replace('歳以上', '歳上');
}

// Built on first use, to keep the normalization of about 700 spellings out of the launch.
let nameIdsBySpelling: Map<string, string> | undefined;

// An import compares every typed name with each name on the card of its meeting.
const keysByName = new Map<string, string>();

function createRaceNameKey(name: string): string {
  nameIdsBySpelling ??= new Map([
    ...indexRaceNameIds(normalizeRaceName),
    [normalizeRaceName(WHOLE_DAY_NAME.en), WHOLE_DAY_NAME_ID],
    [normalizeRaceName(WHOLE_DAY_NAME.ja), WHOLE_DAY_NAME_ID],
  ]);
  const spelling = normalizeRaceName(name);
  return nameIdsBySpelling.get(spelling) ?? spelling;
}

/** Returns a key that is equal for all spellings of name, in either language. */
export function getRaceNameKey(name: string): string {
  return getOrInsert(keysByName, name, createRaceNameKey);
}
