/** Removes differences of letter case and character width: `ＮＨＫﾏｲﾙ` becomes `nhkマイル`. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}
