import type { IsoDate } from './dates';
import { RACECOURSES, type YearRange } from './masterData';
import type { RaceClass, RaceDetails, Surface } from './race';
import { formatClassName } from './raceClassNames';
import { formatCourseAndNumber } from './raceLabels';

/** The races of each JRA meeting, keyed by `<date> <courseId>`. A fixture has an empty list. */
type Meetings = Partial<Record<string, string[]>>;

/** The comma-separated fields of a race. raceCards.test.ts checks every race of the assets. */
type CardFields = [
  raceNumber: string,
  raceClass: RaceClass,
  ageCondition: string,
  surface: Surface,
  distanceM: string,
  name: string,
];

export const RACE_CARD_YEARS: YearRange = { firstYear: 2016, lastYear: 2026 };
/** The year for which only the dates and courses of the meetings are bundled. */
export const FIXTURE_YEAR = 2027;

// A module is evaluated at its first require, so a launch loads no year.
const LOADERS_BY_YEAR: Partial<Record<string, () => Meetings>> = {
  2016: () => require('@assets/race-cards/2016.json') as Meetings,
  2017: () => require('@assets/race-cards/2017.json') as Meetings,
  2018: () => require('@assets/race-cards/2018.json') as Meetings,
  2019: () => require('@assets/race-cards/2019.json') as Meetings,
  2020: () => require('@assets/race-cards/2020.json') as Meetings,
  2021: () => require('@assets/race-cards/2021.json') as Meetings,
  2022: () => require('@assets/race-cards/2022.json') as Meetings,
  2023: () => require('@assets/race-cards/2023.json') as Meetings,
  2024: () => require('@assets/race-cards/2024.json') as Meetings,
  2025: () => require('@assets/race-cards/2025.json') as Meetings,
  2026: () => require('@assets/race-cards/2026.json') as Meetings,
  2027: () => require('@assets/race-cards/2027.json') as Meetings,
};

// An import compares each unnumbered race with the whole card of its meeting.
const racesByMeeting = new Map<string[], RaceDetails[]>();

function loadMeetingsOfYear(date: IsoDate): Meetings {
  return LOADERS_BY_YEAR[date.slice(0, 4)]?.() ?? {};
}

function findMeeting(date: IsoDate, courseId: string): string[] | undefined {
  return loadMeetingsOfYear(date)[`${date} ${courseId}`];
}

function parseCardRace(date: IsoDate, courseId: string, text: string): RaceDetails {
  const [numberText, raceClass, ageCondition, surface, distanceText, name] = text.split(
    ',',
  ) as CardFields;
  const raceNumber = Number(numberText);
  return {
    date,
    courseId,
    raceNumber,
    name: {
      en: formatCourseAndNumber({ courseId, raceNumber }, 'en'),
      ja: name || formatClassName({ date, ageCondition, raceClass, surface }),
    },
    nameSource: 'card',
    grade: null,
    raceClass,
    surface,
    distanceM: Number(distanceText),
  };
}

/** Returns the courses at which JRA raced on date, or is scheduled to. */
export function listMeetingCourseIds(date: IsoDate): string[] {
  const meetings = loadMeetingsOfYear(date);
  return RACECOURSES.map(({ id }) => id).filter((courseId) => `${date} ${courseId}` in meetings);
}

/** Returns the races of a JRA meeting by number, without its master races. Empty with no card. */
export function listCardRaces(date: IsoDate, courseId: string): readonly RaceDetails[] {
  const meeting = findMeeting(date, courseId);
  if (!meeting) {
    return [];
  }
  let races = racesByMeeting.get(meeting);
  if (!races) {
    races = meeting.map((text) => parseCardRace(date, courseId, text));
    racesByMeeting.set(meeting, races);
  }
  return races;
}

export function findCardRace(
  date: IsoDate,
  courseId: string,
  raceNumber: number,
): RaceDetails | null {
  const prefix = `${raceNumber},`;
  const text = findMeeting(date, courseId)?.find((race) => race.startsWith(prefix));
  return text === undefined ? null : parseCardRace(date, courseId, text);
}
