/** Removes differences of character width: `ＮＨＫﾏｲﾙ` becomes `NHKマイル`. */
export function normalizeWidth(text: string): string {
  // On iOS, NFKC leaves `ﾄﾞ` as `ト` and a combining mark. NFC composes them.
  return text.normalize('NFKC').normalize('NFC');
}

/** Removes differences of letter case and character width: `ＮＨＫﾏｲﾙ` becomes `nhkマイル`. */
export function foldText(text: string): string {
  return normalizeWidth(text).toLowerCase();
}

/** The distance in Unicode from a hiragana to its katakana. */
const KATAKANA_OFFSET = 0x60;

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}
