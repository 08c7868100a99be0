import { OVERSEAS_COURSE_ID, type Race, type RaceDetails } from '@/domain/race';
import { getRaceNameKey } from '@/domain/raceNameKey';

/** A race number, or the key of a name. */
type RaceKey = number | string;

/**
 * Returns the keys under which findSameRace can find a race. A generated or a card's name adds
 * nothing to a number, except overseas, where any number of races can share a number.
 */
function listKeys({ courseId, raceNumber, name, nameSource }: RaceDetails): RaceKey[] {
  if (raceNumber === null || courseId === OVERSEAS_COURSE_ID) {
    return [getRaceNameKey(name.ja)];
  }
  const isNamed = nameSource === 'user' || nameSource === 'master';
  return isNamed ? [raceNumber, getRaceNameKey(name.ja)] : [raceNumber];
}

/** Indexes the races of one date, so that findSameRace compares a few races however many exist. */
export function createRaceIndex(races: readonly Race[]) {
  const racesByKey = new Map<RaceKey, Race[]>();

  function addRace(race: Race): void {
    listKeys(race).forEach((key) => {
      const bucket = racesByKey.get(key);
      if (bucket) {
        bucket.push(race);
      } else {
        racesByKey.set(key, [race]);
      }
    });
  }

  function removeRace(race: Race): void {
    listKeys(race).forEach((key) => {
      racesByKey.set(key, racesByKey.get(key)?.filter((other) => other !== race) ?? []);
    });
  }

  /** Adds race in place of previousRace, which is null for a new race. */
  function replaceRace(previousRace: Race | null, race: Race): void {
    if (previousRace) {
      removeRace(previousRace);
    }
    addRace(race);
  }

  /** Returns the races at the course of details that have its number or its name. */
  function listCandidates(details: RaceDetails): Race[] {
    const candidates = new Set<Race>();
    listKeys(details).forEach((key) => {
      racesByKey.get(key)?.forEach((race) => {
        if (race.courseId === details.courseId) {
          candidates.add(race);
        }
      });
    });
    return [...candidates];
  }

  races.forEach(addRace);
  return { replaceRace, listCandidates };
}
