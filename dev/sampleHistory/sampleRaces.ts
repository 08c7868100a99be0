import { isWeekend } from 'date-fns/isWeekend';

import { type IsoDate, shiftDate, toLocalDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import type { Race, Surface } from '@/domain/race';
import { createRaceReference, findSameRace } from '@/domain/raceIdentity';

import type { Random } from './random';

interface RaceDay {
  date: IsoDate;
  courseIds: string[];
  masterRaces: Race[];
}

interface CourseDistances {
  turf?: number[];
  dirt: number[];
}

/** The usual distances of ordinary races, in metres. */
const COURSE_DISTANCES: Record<string, CourseDistances> = {
  sapporo: { turf: [1200, 1500, 1800, 2000, 2600], dirt: [1000, 1700] },
  hakodate: { turf: [1200, 1800, 2000, 2600], dirt: [1000, 1700] },
  fukushima: { turf: [1200, 1800, 2000, 2600], dirt: [1150, 1700] },
  niigata: { turf: [1000, 1400, 1600, 1800, 2400], dirt: [1200, 1800] },
  tokyo: { turf: [1400, 1600, 1800, 2000, 2400], dirt: [1400, 1600, 2100] },
  nakayama: { turf: [1200, 1600, 1800, 2000, 2500], dirt: [1200, 1800] },
  chukyo: { turf: [1200, 1400, 1600, 2000, 2200], dirt: [1200, 1400, 1800] },
  kyoto: { turf: [1200, 1600, 1800, 2000, 2400], dirt: [1200, 1400, 1800] },
  hanshin: { turf: [1400, 1600, 1800, 2000, 2400], dirt: [1200, 1400, 1800] },
  kokura: { turf: [1200, 1800, 2000, 2600], dirt: [1000, 1700] },
  mombetsu: { dirt: [1000, 1200, 1700] },
  funabashi: { dirt: [1200, 1500, 1600] },
  oi: { dirt: [1200, 1400, 1600, 1800] },
};
const DEFAULT_DISTANCES: CourseDistances = { dirt: [1400] };

// Race 11 is left out: it is usually the graded race, whose number may not be published yet.
const ORDINARY_RACE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12];
const MAX_BETS_PER_RACE = 4;
const UNKNOWN_DISTANCE_PROBABILITY = 0.06;
/** The probability that the next race is a graded one, while the day has one with no bet. */
const GRADED_RACE_PROBABILITY = 0.6;

/** Returns the weekends and graded race days among the dayCount days before today, newest first. */
function listRaceDays(today: IsoDate, dayCount: number): RaceDay[] {
  const masterRacesByDate = groupBy(listMasterRaces(), (race) => race.date);
  const raceDays: RaceDay[] = [];
  // A weekend day with no graded race takes the courses of the next weekend day that has one.
  let weekendCourseIds = ['nakayama', 'kyoto'];
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset++) {
    const date = shiftDate(today, -dayOffset);
    const races = masterRacesByDate.get(date);
    const courseIds = races?.map((race) => race.courseId) ?? weekendCourseIds;
    const isWeekendDay = isWeekend(toLocalDate(date));
    if (isWeekendDay) {
      weekendCourseIds = courseIds;
    }
    if (races || isWeekendDay) {
      raceDays.push({ date, courseIds, masterRaces: races ?? [] });
    }
  }
  return raceDays;
}

function generateOrdinaryRace(random: Random, { date, courseIds }: RaceDay): Race {
  const courseId = random.pickElement(courseIds);
  const raceNumber = random.pickElement(ORDINARY_RACE_NUMBERS);
  const { turf = [], dirt } = COURSE_DISTANCES[courseId] ?? DEFAULT_DISTANCES;
  const surface: Surface = turf.length > 0 && random.nextBoolean(0.5) ? 'turf' : 'dirt';
  const track = random.nextBoolean(UNKNOWN_DISTANCE_PROBABILITY)
    ? { surface: null, distanceM: null }
    : { surface, distanceM: random.pickElement(surface === 'turf' ? turf : dirt) };
  return {
    ...createRaceReference({ date, courseId, raceNumber, typedName: '' }),
    ...track,
    id: random.nextUuid(),
    source: 'custom',
    grade: null,
  };
}

function pickRace(random: Random, raceDay: RaceDay, pickedRaces: Race[]): Race {
  const gradedRaces = raceDay.masterRaces.filter((race) => !pickedRaces.includes(race));
  if (gradedRaces.length > 0 && random.nextBoolean(GRADED_RACE_PROBABILITY)) {
    return gradedRaces.find((race) => race.grade === 'G1') ?? random.pickElement(gradedRaces);
  }
  const race = generateOrdinaryRace(random, raceDay);
  return findSameRace(race, [...raceDay.masterRaces, ...pickedRaces]) ?? race;
}

/** Returns the race of each of betCount bets, oldest first, spread evenly over dayCount days. */
export function generateBetRaces(
  random: Random,
  { betCount, dayCount, today }: { betCount: number; dayCount: number; today: IsoDate },
): Race[] {
  const raceDays = listRaceDays(today, dayCount);
  const betRaces: Race[] = [];
  for (const [dayIndex, raceDay] of raceDays.entries()) {
    const cumulativeBetCount = (betCount * (dayIndex + 1)) / raceDays.length;
    const pickedRaces: Race[] = [];
    while (betRaces.length < cumulativeBetCount) {
      const race = pickRace(random, raceDay, pickedRaces);
      pickedRaces.push(race);
      betRaces.push(...Array<Race>(random.nextInteger(1, MAX_BETS_PER_RACE)).fill(race));
    }
  }
  return betRaces.slice(0, betCount).reverse();
}
