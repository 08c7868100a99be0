import { BET_TYPES, type BetType } from '@/domain/bet';
import { normalizeWidth } from '@/domain/textFolding';
import type { ParseResult } from '@/domain/validation';

export interface BetTypeCell {
  betType: BetType;
  /** What follows the name: `BOX` in `馬連ＢＯＸ`, or `4-8` in `ワイド 4-8`. */
  suffix: string;
  /** The name of a ticket that is read as `other`, such as `応援馬券`. Otherwise empty. */
  otherName: string;
}

const WORD_SEPARATOR_PATTERN = /[\s_-]/g;
/** The method of a plain ticket, which says nothing about its horses. */
const PLAIN_METHOD_PATTERN = /^\(?通常\)?/;
const ABBREVIATED_TYPE_PATTERN = /^[\s・+&/、,]*[単複]/;

/** The English names are the codes with other separators. */
const BET_TYPES_BY_ENGLISH_NAME = new Map<string, BetType>([
  ...BET_TYPES.map((betType) => [betType.replace(WORD_SEPARATOR_PATTERN, ''), betType] as const),
  ['wide', 'quinella_place'],
]);

const JAPANESE_NAMES: Record<BetType, string> = {
  win: '単勝 単勝式',
  place: '複勝 複勝式',
  bracket_quinella: '枠連 枠複 枠連複 枠番連複',
  quinella: '馬連 馬複 馬連複 馬番連複 普通馬複',
  quinella_place: 'ワイド 拡大馬複',
  exacta: '馬単 馬連単 馬番連単',
  trio: '3連複 三連複 3連勝複式 三連勝複式',
  trifecta: '3連単 三連単 3連勝単式 三連勝単式',
  bracket_exacta: '枠単 枠連単 枠番連単',
  win5: 'WIN5',
  other: '単複 応援馬券 トリプル馬単 その他',
};

/** Longest first, so that `馬連単` is not read as `馬連`. */
const NAMED_TYPES = BET_TYPES.flatMap((betType) =>
  JAPANESE_NAMES[betType].split(' ').map((name) => ({ name, betType })),
).sort((first, second) => second.name.length - first.name.length);

/** `単勝＋複勝` and `3連複・単` are two bets. */
function namesSecondType(suffix: string): boolean {
  return (
    ABBREVIATED_TYPE_PATTERN.test(suffix) || NAMED_TYPES.some(({ name }) => suffix.includes(name))
  );
}

/** Reads a code or a name. Only a Japanese name may have a suffix. */
export function parseBetType(
  text: string,
): ParseResult<BetTypeCell, 'required' | 'unknownBetType'> {
  const normalizedText = normalizeWidth(text);
  const englishName = normalizedText.toLowerCase().replace(WORD_SEPARATOR_PATTERN, '');
  const englishType = BET_TYPES_BY_ENGLISH_NAME.get(englishName);
  if (englishType) {
    return { isValid: true, value: { betType: englishType, suffix: '', otherName: '' } };
  }

  const match = NAMED_TYPES.find(({ name }) => normalizedText.startsWith(name));
  const suffix = normalizedText
    .slice(match?.name.length)
    .trim()
    .replace(PLAIN_METHOD_PATTERN, '')
    .trim();
  if (!match || namesSecondType(suffix)) {
    return { isValid: false, reason: text === '' ? 'required' : 'unknownBetType' };
  }
  const { name, betType } = match;
  return { isValid: true, value: { betType, suffix, otherName: betType === 'other' ? name : '' } };
}
