import { OVERSEAS_COURSE_ID, type Race, type RaceDetails } from '@/domain/race';
import { getRaceNameKey } from '@/domain/raceNameKey';

interface Meeting {
  /** Master races and numbered races, of which a meeting has about twelve. */
  numberedRaces: Race[];
  /** The races that only a name identifies, of which a file can hold any number. */
  racesByNameKey: Map<string, Race[]>;
}

function isIdentifiedByName({ source, raceNumber, courseId }: Race): boolean {
  return source === 'custom' && (raceNumber === null || courseId === OVERSEAS_COURSE_ID);
}

/** Indexes the races of one date, so that findSameRace compares a few races however many exist. */
export function createRaceIndex(races: readonly Race[]) {
  const meetingsByCourseId = new Map<string, Meeting>();

  function getBucket(race: Race): Race[] {
    const meeting: Meeting = meetingsByCourseId.get(race.courseId) ?? {
      numberedRaces: [],
      racesByNameKey: new Map(),
    };
    meetingsByCourseId.set(race.courseId, meeting);
    if (!isIdentifiedByName(race)) {
      return meeting.numberedRaces;
    }
    const nameKey = getRaceNameKey(race.name.ja);
    const bucket = meeting.racesByNameKey.get(nameKey) ?? [];
    meeting.racesByNameKey.set(nameKey, bucket);
    return bucket;
  }

  function addRace(race: Race): void {
    getBucket(race).push(race);
  }

  function removeRace(race: Race): void {
    const bucket = getBucket(race);
    bucket.splice(bucket.indexOf(race), 1);
  }

  function listCandidates({ courseId, name }: RaceDetails): readonly Race[] {
    const meeting = meetingsByCourseId.get(courseId);
    if (!meeting || meeting.racesByNameKey.size === 0) {
      return meeting?.numberedRaces ?? [];
    }
    return meeting.numberedRaces.concat(meeting.racesByNameKey.get(getRaceNameKey(name.ja)) ?? []);
  }

  races.forEach(addRace);
  return { addRace, removeRace, listCandidates };
}
