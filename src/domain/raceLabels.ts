import type { BetDetails } from './bet';
import type { Language } from './language';
import { getRacecourse } from './masterData';
import { OTHER_COURSE_ID, type RaceDetails } from './race';
import { isWholeDay } from './raceReference';

type NamedRace = Pick<RaceDetails, 'courseId' | 'raceNumber' | 'name'>;

/** Returns `Nakayama 9R` or `中山9R`, and the course alone when raceNumber is null. */
export function formatCourseAndNumber(
  { courseId, raceNumber }: Pick<RaceDetails, 'courseId' | 'raceNumber'>,
  language: Language,
): string {
  const courseName = getRacecourse(courseId).name[language];
  const separator = language === 'ja' ? '' : ' ';
  return raceNumber === null ? courseName : `${courseName}${separator}${raceNumber}R`;
}

/** Returns the course and number to show beside the name of race, or null when they add nothing. */
export function getRaceLocation(race: NamedRace, language: Language): string | null {
  const location = formatCourseAndNumber(race, language);
  const hasNoLocation = race.courseId === OTHER_COURSE_ID && race.raceNumber === null;
  return hasNoLocation || location === race.name[language] ? null : location;
}

/** Names race in one text: `Nakayama 11R Arima Kinen`, `中山3R 2歳未勝利` or `Nakayama 9R`. */
export function formatRaceLabel(race: NamedRace, language: Language): string {
  return [getRaceLocation(race, language), race.name[language]].filter(Boolean).join(' ');
}

/** Returns the heading for bets on race: its name, or `WIN5`, which is stored on a whole day. */
export function getBetsTitle(
  race: RaceDetails,
  bets: readonly Pick<BetDetails, 'betType'>[],
  language: Language,
): string {
  const isWin5 = isWholeDay(race) && bets.every((bet) => bet.betType === 'win5');
  return isWin5 ? 'WIN5' : race.name[language];
}
