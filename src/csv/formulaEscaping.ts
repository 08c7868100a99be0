/**
 * Text that the export prefixes with an apostrophe. Japanese Excel also runs full-width operators.
 * Text that already has such apostrophes gets one more, so that unescapeFormula is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
