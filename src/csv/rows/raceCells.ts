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

interface DistanceCell {
  distanceM: number | null;
  /** The surface that precedes the distance in `芝1600`. */
  surface: Surface | null;
}

const QUALIFIED_COURSE_PATTERN = /^([^(（]+)[(（][^)）]+[)）]$/;
const TURF_PATTERN = /^(?:turf|芝)/i;
const DIRT_PATTERN = /^(?:dirt|ダート|ダ)/i;
const ROMAN_NUMERAL_PATTERN = /i{1,3}$/;
/** A tool that stores an integer column with gaps as floating point writes `11.0`. */
const ZERO_FRACTION_PATTERN = /\.0+$/;

/** `name（country）` is an overseas course, unless name is a Japanese course, as in `東京（芝）`. */
export function parseCourse(text: string): ParseResult<CourseCell, 'required' | 'unknownCourse'> {
  const qualifiedName = QUALIFIED_COURSE_PATTERN.exec(text)?.[1];
  const courseId = findCourseId(qualifiedName ?? text);
  if (qualifiedName !== undefined && (courseId === null || courseId === OVERSEAS_COURSE_ID)) {
    return { isValid: true, value: { courseId: OVERSEAS_COURSE_ID, foreignCourseName: text } };
  }
  return courseId === null
    ? { isValid: false, reason: text === '' ? 'required' : 'unknownCourse' }
    : { isValid: true, value: { courseId, foreignCourseName: '' } };
}

export function findRaceNumber(text: string): number | null {
  return parseRaceNumber(text.replace(ZERO_FRACTION_PATTERN, ''));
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

export function parseOptionalDistance(text: string): ParseResult<DistanceCell, IntegerErrorReason> {
  const surface = findSurface(text);
  const distanceText = foldText(text).replace(TURF_PATTERN, '').replace(DIRT_PATTERN, '');
  if (isBlank(distanceText)) {
    return { isValid: true, value: { distanceM: null, surface } };
  }
  const distance = parseDistance(distanceText);
  return distance.isValid
    ? { isValid: true, value: { distanceM: distance.value, surface } }
    : distance;
}
