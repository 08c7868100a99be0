import { unescapeFormula } from '@/csv/formulaEscaping';
import { findCourseId } from '@/domain/masterData';
import { parseCourseAndNumber } from '@/domain/raceNumber';
import { isBlank, type ParseResult } from '@/domain/validation';

export interface RaceCell {
  /** The course that the text names, as in `中山11R`. It counts only with no course column. */
  courseId: string | null;
  raceNumber: number | null;
  /** Empty for a race that the text gives only by its number. */
  nameText: string;
}

const NO_RACE: RaceCell = { courseId: null, raceNumber: null, nameText: '' };

const LEADING_NUMBER_PATTERN = /^([^\d(（]*?[\d０-９]{1,2}[RＲ])(?![a-z])(.+)$/i;
const TRAILING_NUMBER_PATTERN = /^(.+?)[\s(（]+([\d０-９]{1,2}[RＲ])[)）]?$/i;
// Japanese only: `Tokyo Daishoten` is one name, and is run at Oi.
const LEADING_COURSE_PATTERN = /^([^\sa-z]+)\s+(.+)$/i;
/** A tool that stores an integer column with gaps as floating point writes `11.0`. */
const ZERO_FRACTION_PATTERN = /\.0+$/;

function readNumberText(text: string, nameText = ''): RaceCell | null {
  const numbered = parseCourseAndNumber(text.replace(ZERO_FRACTION_PATTERN, ''));
  return numbered && { ...numbered, nameText: nameText.trim() };
}

function splitNumber(text: string): RaceCell | null {
  const [, leadingNumber = '', followingName] = LEADING_NUMBER_PATTERN.exec(text) ?? [];
  const [, precedingName, trailingNumber = ''] = TRAILING_NUMBER_PATTERN.exec(text) ?? [];
  return (
    readNumberText(text) ??
    readNumberText(leadingNumber, followingName) ??
    readNumberText(trailingNumber, precedingName)
  );
}

/** Reads a file's only race column: `11`, `有馬記念`, `中山11R 有馬記念` or `中山 有馬記念（11R）`. */
export function splitRaceText(escapedText: string): RaceCell {
  const text = isBlank(escapedText) ? '' : unescapeFormula(escapedText);
  const race = splitNumber(text) ?? { ...NO_RACE, nameText: text };
  const [, courseName = '', nameText = ''] = LEADING_COURSE_PATTERN.exec(race.nameText) ?? [];
  const courseId = findCourseId(courseName);
  return courseId ? { ...race, courseId, nameText } : race;
}

/** Reads the name beside a number column. It is not split, so that an export restores it exactly. */
export function readRaceName(escapedText: string): RaceCell {
  const nameText = unescapeFormula(escapedText);
  return { ...NO_RACE, ...parseCourseAndNumber(nameText), nameText };
}

export function parseRaceNumberCell(text: string): ParseResult<RaceCell, 'notARaceNumber'> {
  const race = isBlank(text) ? NO_RACE : readNumberText(text);
  return race ? { isValid: true, value: race } : { isValid: false, reason: 'notARaceNumber' };
}
