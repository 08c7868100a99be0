import { OVERSEAS_COURSE_ID } from './race';
import { listCardRaces } from './raceCards';
import { getRaceNameKey } from './raceNameKey';
import { isWholeDay, type RaceReference } from './raceReference';

function filterByName<Candidate extends RaceReference>(
  reference: RaceReference,
  races: Candidate[],
): Candidate[] {
  if (races.length === 0) {
    return races;
  }
  const nameKey = getRaceNameKey(reference.name.ja);
  return races.filter((race) => getRaceNameKey(race.name.ja) === nameKey);
}

function areKnownValuesEqual<Value>(first: Value | null, second: Value | null): boolean {
  return first === null || second === null || first === second;
}

function filterByNameAndConditions<Candidate extends RaceReference>(
  reference: RaceReference,
  races: readonly Candidate[],
): Candidate[] {
  const compatibleRaces = races.filter(
    (race) =>
      areKnownValuesEqual(race.surface, reference.surface) &&
      areKnownValuesEqual(race.distanceM, reference.distanceM),
  );
  return filterByName(reference, compatibleRaces);
}

/** Returns the number of reference, or else of the only race on its card that its name fits. */
export function resolveRaceNumber(reference: RaceReference): number | null {
  if (reference.raceNumber !== null || reference.nameSource !== 'user') {
    return reference.raceNumber;
  }
  const cardRaces = listCardRaces(reference.date, reference.courseId);
  const [cardRace, otherCardRace] = filterByNameAndConditions(reference, cardRaces);
  return cardRace && !otherCardRace ? cardRace.raceNumber : null;
}

/** Returns the races of the meeting, then those postponed from it, which no card's race can be. */
function listCandidates<Candidate extends RaceReference>(
  { date, courseId, nameSource }: RaceReference,
  races: readonly Candidate[],
): Candidate[] {
  const postponedRaces = races.filter(
    (race) => race.scheduledDate === date && race.courseId === courseId && nameSource !== 'card',
  );
  return races
    .filter((race) => race.date === date && race.courseId === courseId)
    .concat(postponedRaces);
}

function findByMasterName<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const isNamed = reference.nameSource === 'user' || reference.nameSource === 'master';
  const masterRaces = candidates.filter((race) => isNamed && race.nameSource === 'master');
  return filterByName(reference, masterRaces)[0];
}

function findByNumber<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const raceNumber = resolveRaceNumber(reference);
  const matches = candidates.filter(
    (race) => raceNumber !== null && race.raceNumber === raceNumber,
  );
  // Overseas, the name holds the foreign course.
  return (
    reference.courseId === OVERSEAS_COURSE_ID ? filterByName(reference, matches) : matches
  )[0];
}

/** Ignores races with a card's name, which resolveRaceNumber has compared with the whole card. */
function findByTypedName<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const isNumbered = reference.raceNumber !== null;
  if (isNumbered && reference.nameSource !== 'user') {
    return undefined;
  }
  const namedRaces = candidates.filter((race) => race.nameSource === 'user' || isWholeDay(race));
  const matches = filterByNameAndConditions(reference, namedRaces);
  if (isNumbered && matches.some((race) => race.raceNumber !== null)) {
    return undefined;
  }
  const isExactMatch = ({ raceNumber, surface, distanceM }: Candidate) =>
    raceNumber === null && surface === reference.surface && distanceM === reference.distanceM;
  // A whole day with a distance comes from a file, and stands for only some of the day's bets.
  return matches.length === 1 && !matches.some(isWholeDay)
    ? matches[0]
    : matches.find(isExactMatch);
}

/**
 * Returns the element of races that is the same race as reference, or null.
 *
 * Only races at the course of reference qualify, on its date or postponed from it. The name of a
 * master race decides first, then the number, then any other name unless the surface or distance
 * differs. A name that fits several races identifies none of them.
 */
export function findSameRace<Candidate extends RaceReference>(
  reference: RaceReference,
  races: readonly Candidate[],
): Candidate | null {
  const candidates = listCandidates(reference, races);
  return (
    findByMasterName(reference, candidates) ??
    findByNumber(reference, candidates) ??
    findByTypedName(reference, candidates) ??
    null
  );
}
