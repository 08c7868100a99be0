import { findCourseId } from '@/domain/masterData';
import { type Grade, GRADES, OVERSEAS_COURSE_ID, type Surface } from '@/domain/race';
import { parseRaceNumber } from '@/domain/raceIdentity';
import { foldText } from '@/domain/textFolding';
import {
  type IntegerErrorReason,
  isBlank,
  parseDistance,
  type ParseResult,
} from '@/domain/validation';

interface CourseCell {
  courseId: string;
  /** The whole text of an overseas course, such as `シャティン（香港）`. Otherwise empty. */
  foreignCourseName: string;
}

interface RaceCells {
  raceNumber: number | null;
  /** Empty for a race that the row gives only by its number. */
  nameText: string;
}

const QUALIFIED_TEXT_PATTERN = /^([^(（]+)[(（]([^)）]+)[)）]$/;
/** What surrounds the name in `2回東京12日`, `東　京` and `Tokyo Racecourse`. */
const COURSE_DECORATION_PATTERN = /^第?\d+回|\d+日目?$|racecourse$|\s/g;
const LEADING_NUMBER_PATTERN = /^([^\d(（]*?[\d０-９]{1,2}[RＲ])(?![a-z])(.+)$/i;
const TRAILING_NUMBER_PATTERN = /^(.+?)[\s(（]+([\d０-９]{1,2}[RＲ])[)）]?$/i;
const TURF_PATTERN = /^(?:turf|芝)/;
const DIRT_PATTERN = /^(?:dirt|ダ)/;
/** What surrounds the distance in `芝・左 1600m`, `障3000` and `芝1600(外)`. */
const DISTANCE_DECORATION_PATTERN = /turf|dirt|ダート|障害|直線|回り|[芝ダ障右左内外直・()\s]/g;
const ROMAN_NUMERAL_PATTERN = /i{1,3}$/;
/** A tool that stores an integer column with gaps as floating point writes `11.0`. */
const ZERO_FRACTION_PATTERN = /\.0+$/;

function findDecoratedCourseId(text: string): string | null {
  return findCourseId(text) ?? findCourseId(foldText(text).replace(COURSE_DECORATION_PATTERN, ''));
}

/** `name（country）` is an overseas course, but `東京（芝）` and `地方（大井）` are Japanese ones. */
export function parseCourse(text: string): ParseResult<CourseCell, 'required' | 'unknownCourse'> {
  const [, name = text, qualifier = ''] = QUALIFIED_TEXT_PATTERN.exec(text) ?? [];
  const courseId = findDecoratedCourseId(name) ?? findCourseId(qualifier);
  const hasCountry = qualifier !== '' && findSurface(qualifier) === null;
  if (hasCountry && (courseId === null || courseId === OVERSEAS_COURSE_ID)) {
    return { isValid: true, value: { courseId: OVERSEAS_COURSE_ID, foreignCourseName: text } };
  }
  return courseId === null
    ? { isValid: false, reason: text === '' ? 'required' : 'unknownCourse' }
    : { isValid: true, value: { courseId, foreignCourseName: '' } };
}

function findRaceNumber(text: string): number | null {
  return parseRaceNumber(text.replace(ZERO_FRACTION_PATTERN, ''));
}

/** Reads a file's only race column: a number, a name, `11R 有馬記念` or `有馬記念（11R）`. */
export function splitRaceText(text: string): RaceCells {
  const wholeNumber = findRaceNumber(text);
  if (wholeNumber !== null) {
    return { raceNumber: wholeNumber, nameText: '' };
  }
  const leadingMatch = LEADING_NUMBER_PATTERN.exec(text);
  const trailingMatch = TRAILING_NUMBER_PATTERN.exec(text);
  const raceNumber = findRaceNumber(leadingMatch?.[1] ?? trailingMatch?.[2] ?? '');
  const nameText = leadingMatch?.[2] ?? trailingMatch?.[1] ?? '';
  return raceNumber === null ? { raceNumber, nameText: text } : { raceNumber, nameText };
}

/** Beside a number column a name is not split, so that an export restores it exactly. */
export function combineRaceCells(statedNumber: number | null, nameText: string): RaceCells {
  const numberInName = parseRaceNumber(nameText);
  const raceNumber = statedNumber ?? numberInName;
  const isOnlyNumber = numberInName !== null && numberInName === raceNumber;
  return { raceNumber, nameText: isOnlyNumber ? '' : nameText };
}

export function parseOptionalRaceNumber(
  text: string,
): ParseResult<number | null, 'notARaceNumber'> {
  const raceNumber = findRaceNumber(text);
  return raceNumber !== null || isBlank(text)
    ? { isValid: true, value: raceNumber }
    : { isValid: false, reason: 'notARaceNumber' };
}

/** Returns null for anything but turf and dirt, such as `障害`. */
export function findSurface(text: string): Surface | null {
  if (TURF_PATTERN.test(foldText(text))) {
    return 'turf';
  }
  return DIRT_PATTERN.test(foldText(text)) ? 'dirt' : null;
}

/** Reads `G1`, `GⅠ` or `JpnIII`. Returns null for any other class, such as `OP`. */
export function findGrade(text: string): Grade | null {
  const spelling = foldText(text).replace(ROMAN_NUMERAL_PATTERN, ({ length }) => String(length));
  return GRADES.find((grade) => grade.toLowerCase() === spelling) ?? null;
}

export function parseOptionalDistance(
  text: string,
): ParseResult<number | null, IntegerErrorReason> {
  const distanceText = foldText(text).replace(DISTANCE_DECORATION_PATTERN, '');
  return isBlank(distanceText) ? { isValid: true, value: null } : parseDistance(distanceText);
}

export function findDistance(text: string): number | null {
  const distance = parseOptionalDistance(text);
  return distance.isValid ? distance.value : null;
}
