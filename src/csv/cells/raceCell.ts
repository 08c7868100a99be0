import { unescapeFormula } from '@/csv/formulaEscaping';
import { findCourseId } from '@/domain/masterData';
import { parseRaceNumber } from '@/domain/raceIdentity';
import { isBlank, type ParseResult } from '@/domain/validation';

export interface RaceCell {
  /** The course that the text starts with, as in `中山11R`. It counts only with no course column. */
  courseId: string | null;
  raceNumber: number | null;
  /** Empty for a race that the text gives only by its number. */
  nameText: string;
}

const LEADING_NUMBER_PATTERN = /^([^\d(（]*?[\d０-９]{1,2}[RＲ])(?![a-z])(.+)$/i;
const TRAILING_NUMBER_PATTERN = /^(.+?)[\s(（]+([\d０-９]{1,2}[RＲ])[)）]?$/i;
const LEADING_WORD_PATTERN = /^[^\s\d０-９第]+/;
/** A tool that stores an integer column with gaps as floating point writes `11.0`. */
const ZERO_FRACTION_PATTERN = /\.0+$/;

function findRaceNumber(text: string): number | null {
  return parseRaceNumber(text.replace(ZERO_FRACTION_PATTERN, ''));
}

function findLeadingCourseId(text: string): string | null {
  return findCourseId(LEADING_WORD_PATTERN.exec(text)?.[0] ?? '');
}

/** Reads a file's only race column: a number, a name, `11R 有馬記念` or `有馬記念（11R）`. */
export function splitRaceText(escapedText: string): RaceCell {
  const text = unescapeFormula(escapedText);
  const courseId = findLeadingCourseId(text);
  const wholeNumber = findRaceNumber(text);
  if (wholeNumber !== null) {
    return { courseId, raceNumber: wholeNumber, nameText: '' };
  }
  const leadingMatch = LEADING_NUMBER_PATTERN.exec(text);
  const trailingMatch = TRAILING_NUMBER_PATTERN.exec(text);
  const raceNumber = findRaceNumber(leadingMatch?.[1] ?? trailingMatch?.[2] ?? '');
  const nameText = raceNumber === null ? text : (leadingMatch?.[2] ?? trailingMatch?.[1] ?? '');
  return { courseId, raceNumber, nameText: nameText.trim() };
}

/** Reads the name beside a number column. It is not split, so that an export restores it exactly. */
export function readRaceName(escapedText: string): RaceCell {
  const nameText = unescapeFormula(escapedText);
  return {
    courseId: findLeadingCourseId(nameText),
    raceNumber: parseRaceNumber(nameText),
    nameText,
  };
}

export function parseRaceNumberCell(text: string): ParseResult<RaceCell, 'notARaceNumber'> {
  const raceNumber = findRaceNumber(text);
  return raceNumber !== null || isBlank(text)
    ? { isValid: true, value: { courseId: findLeadingCourseId(text), raceNumber, nameText: '' } }
    : { isValid: false, reason: 'notARaceNumber' };
}
