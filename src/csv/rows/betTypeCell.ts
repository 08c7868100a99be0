import { STANDARD_BET_TYPES, type BetType } from '@/domain/bet';
import { normalizeWidth } from '@/domain/textFolding';
import type { ParseResult } from '@/domain/validation';

interface BetTypeCell {
  betType: BetType;
  /** How the horses were combined, such as `BOX` in `馬連ＢＯＸ`. Empty for a plain ticket. */
  method: string;
}

const WORD_SEPARATOR_PATTERN = /[\s_-]/g;
const ABBREVIATED_TYPE_PATTERN = /^[\s・+&/、,]*[単複]/;

/** The English names are the codes with other separators. */
const STANDARD_BET_TYPES_BY_ENGLISH_NAME = new Map<string, BetType>([
  ...STANDARD_BET_TYPES.map(
    (betType) => [betType.replace(WORD_SEPARATOR_PATTERN, ''), betType] as const,
  ),
  ['wide', 'quinella_place'],
]);

const JAPANESE_NAMES: [name: string, betType: BetType][] = [
  ['単勝', 'win'],
  ['複勝', 'place'],
  ['枠連', 'bracket_quinella'],
  ['枠複', 'bracket_quinella'],
  ['馬連', 'quinella'],
  ['馬複', 'quinella'],
  ['ワイド', 'quinella_place'],
  ['馬単', 'exacta'],
  ['3連複', 'trio'],
  ['三連複', 'trio'],
  ['3連単', 'trifecta'],
  ['三連単', 'trifecta'],
];

/** `単勝＋複勝` and `3連複・単` are two bets, and NAR's `枠連単` and `馬連単` are not quinellas. */
function changesBetType(suffix: string): boolean {
  return (
    ABBREVIATED_TYPE_PATTERN.test(suffix) || JAPANESE_NAMES.some(([name]) => suffix.includes(name))
  );
}

/** Reads a code or a name. Only a Japanese name may be followed by a method. */
export function parseBetType(
  text: string,
): ParseResult<BetTypeCell, 'required' | 'unknownBetType'> {
  const normalizedText = normalizeWidth(text);
  const englishName = normalizedText.toLowerCase().replace(WORD_SEPARATOR_PATTERN, '');
  const englishMatch = STANDARD_BET_TYPES_BY_ENGLISH_NAME.get(englishName);
  if (englishMatch) {
    return { isValid: true, value: { betType: englishMatch, method: '' } };
  }

  for (const [name, betType] of JAPANESE_NAMES) {
    const suffix = normalizedText.slice(name.length);
    if (normalizedText.startsWith(name) && !changesBetType(suffix)) {
      return { isValid: true, value: { betType, method: suffix.trim() } };
    }
  }
  return { isValid: false, reason: text === '' ? 'required' : 'unknownBetType' };
}
