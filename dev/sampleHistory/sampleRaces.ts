import { getCommonDistances } from '@/domain/commonDistances';
import { getRacecourse } from '@/domain/masterData';
import { createCustomRace, type Race, type Surface } from '@/domain/race';
import { findCardRace } from '@/domain/raceCards';
import { findSameRace } from '@/domain/raceIdentity';
import { createRaceReference } from '@/domain/raceReference';

import type { RaceDay } from './raceDays';
import type { Random } from './random';

// Race 11 is left out: it is usually the graded race, whose number may not be published yet.
const ORDINARY_RACE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12];
const UNKNOWN_DISTANCE_PROBABILITY = 0.06;
/** The probability that the next race is a graded one, while the day has one with no bet. */
const GRADED_RACE_PROBABILITY = 0.2;

function generateOrdinaryRace(random: Random, { date, courseIds }: RaceDay): Race {
  const courseId = random.pickElement(courseIds);
  const raceNumber = random.pickElement(ORDINARY_RACE_NUMBERS);
  const cardRace = findCardRace(date, courseId, raceNumber);
  if (cardRace) {
    return createCustomRace(random.nextUuid(), cardRace);
  }
  const hasTurf = getRacecourse(courseId).organiser === 'central';
  const surface: Surface = hasTurf && random.nextBoolean(0.5) ? 'turf' : 'dirt';
  const conditions = random.nextBoolean(UNKNOWN_DISTANCE_PROBABILITY)
    ? { surface: null, distanceM: null }
    : { surface, distanceM: random.pickElement(getCommonDistances(courseId, surface)) };
  return createCustomRace(random.nextUuid(), {
    ...createRaceReference({ date, courseId, raceNumber, typedName: '' }),
    ...conditions,
    grade: null,
    raceClass: null,
  });
}

function pickRace(random: Random, raceDay: RaceDay, pickedRaces: Race[]): Race {
  const gradedRaces = raceDay.masterRaces.filter((race) => !pickedRaces.includes(race));
  const gradeOneRace = gradedRaces.find((race) => race.grade === 'G1');
  if (gradeOneRace) {
    return gradeOneRace;
  }
  if (gradedRaces.length > 0 && random.nextBoolean(GRADED_RACE_PROBABILITY)) {
    return random.pickElement(gradedRaces);
  }
  const race = generateOrdinaryRace(random, raceDay);
  return findSameRace(race, [...raceDay.masterRaces, ...pickedRaces]) ?? race;
}

/** Picks raceCount races, spread evenly over raceDays and in their order. A race can repeat. */
export function pickRaces(random: Random, raceDays: RaceDay[], raceCount: number): Race[] {
  const races: Race[] = [];
  for (const [dayIndex, raceDay] of raceDays.entries()) {
    const dayStartIndex = races.length;
    const dayEndIndex = Math.round((raceCount * (dayIndex + 1)) / raceDays.length);
    while (races.length < dayEndIndex) {
      races.push(pickRace(random, raceDay, races.slice(dayStartIndex)));
    }
  }
  return races;
}
