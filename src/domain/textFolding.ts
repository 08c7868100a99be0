/** Removes differences of character width: `ＮＨＫﾏｲﾙ` becomes `NHKマイル`. */
export function normalizeWidth(text: string): string {
  // On iOS, NFKC leaves `ﾄﾞ` as `ト` and a combining mark. NFC composes them.
  return text.normalize('NFKC').normalize('NFC');
}

/** Removes differences of letter case and character width: `ＮＨＫﾏｲﾙ` becomes `nhkマイル`. */
export function foldText(text: string): string {
  return normalizeWidth(text).toLowerCase();
}
