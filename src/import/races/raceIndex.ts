import { OVERSEAS_COURSE_ID, type Race, type RaceDetails } from '@/domain/race';
import { getRaceNameKey } from '@/domain/raceNameKey';

/**
 * Returns the keys under which findSameRace can find a race. A generated or a card's name adds
 * nothing to a number, except overseas, where any number of races can share a number.
 */
function listKeys({ courseId, raceNumber, name, nameSource }: RaceDetails): string[] {
  const getNameKey = () => `${courseId} name ${getRaceNameKey(name.ja)}`;
  if (raceNumber === null || courseId === OVERSEAS_COURSE_ID) {
    return [getNameKey()];
  }
  const numberKey = `${courseId} ${raceNumber}`;
  return nameSource === 'user' || nameSource === 'master' ? [numberKey, getNameKey()] : [numberKey];
}

/** Indexes the races of one date, so that findSameRace compares a few races however many exist. */
export function createRaceIndex(races: readonly Race[]) {
  const racesByKey = new Map<string, Race[]>();
  const getBucket = (key: string) => racesByKey.get(key) ?? [];

  function addRace(race: Race): void {
    for (const key of listKeys(race)) {
      racesByKey.set(key, [...getBucket(key), race]);
    }
  }

  function removeRace(race: Race): void {
    for (const key of listKeys(race)) {
      racesByKey.set(
        key,
        getBucket(key).filter((other) => other !== race),
      );
    }
  }

  /** Returns the races at the course of details that have its number or its name. */
  function listCandidates(details: RaceDetails): Race[] {
    const [firstKey = '', secondKey] = listKeys(details);
    const candidates = getBucket(firstKey);
    return secondKey ? [...new Set([...candidates, ...getBucket(secondKey)])] : candidates;
  }

  races.forEach(addRace);
  return { addRace, removeRace, listCandidates };
}
