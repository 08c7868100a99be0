const NO_BREAK_SPACE = '\u00a0';

/** Joins the details of a subtitle, omitting false. A line breaks between them, not at their spaces. */
export function joinDetails(details: readonly (string | false)[]): string {
  return details
    .filter((detail) => detail !== false)
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
