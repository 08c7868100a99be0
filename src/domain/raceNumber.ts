import { findCourseId } from './masterData';
import { foldRaceText } from './raceNameKey';

export const MAX_RACE_NUMBER = 12;
export const RACE_NUMBERS = Array.from({ length: MAX_RACE_NUMBER }, (_, index) => index + 1);

const RACE_NUMBER_PATTERN = /^(\D*?) ?(?:第|\brace|\br)? ?(\d{1,2}) ?(?:r|レース|競走)?$/;

/** Reads `11`, `11R`, `５Ｒ`, `中山11R` or `Nakayama 11R`. Returns null for other text. */
export function parseCourseAndNumber(
  text: string,
): { courseId: string | null; raceNumber: number } | null {
  const match = RACE_NUMBER_PATTERN.exec(foldRaceText(text));
  if (!match) {
    return null;
  }
  const [, courseName, digits] = match;
  const courseId = courseName ? findCourseId(courseName) : null;
  const raceNumber = Number(digits);
  const isValid = raceNumber >= 1 && raceNumber <= MAX_RACE_NUMBER && (!courseName || courseId);
  return isValid ? { courseId, raceNumber } : null;
}

export function parseRaceNumber(text: string): number | null {
  return parseCourseAndNumber(text)?.raceNumber ?? null;
}
