import { groupBy } from '@/domain/groupBy';
import type { ProgressReporter } from '@/domain/progress';
import { createCustomRace, type Race, type RaceDetails } from '@/domain/race';
import { completeFromRaceCard, completeRaceDetails } from '@/domain/raceCompletion';
import { findSameRace } from '@/domain/raceIdentity';
import type { StoredBet } from '@/domain/storedRecords';
import { createRowBet, type ImportFile } from '@/import/importFile';

import { createRaceIndex } from './raceIndex';

interface ResolvedRows {
  /** The given races with the details that the file adds, then the races that it creates. */
  races: Race[];
  /** The file's valid rows, each as a bet on one of races. */
  rows: StoredBet[];
}

const COMPLETED_FIELDS = [
  'nameSource',
  'raceNumber',
  'grade',
  'raceClass',
  'surface',
  'distanceM',
] as const;

/** Returns race itself when fileRace adds nothing. A master race takes only an unused number. */
function completeRace(race: Race, fileRace: RaceDetails, candidates: readonly Race[]): Race {
  if (race.source === 'custom') {
    const completedRace = completeRaceDetails(race, fileRace);
    return COMPLETED_FIELDS.every((field) => completedRace[field] === race[field])
      ? race
      : completedRace;
  }
  const { raceNumber } = fileRace;
  const isUnused = candidates.every((other) => other.raceNumber !== raceNumber);
  return race.raceNumber === null && raceNumber !== null && isUnused
    ? { ...race, raceNumber, isNumberConfirmed: true }
    : race;
}

/**
 * Checks a match by name between a numbered and an unnumbered race against the file's other races.
 * They are distinct when the name fits several numbers there, or when an export lists both.
 */
function areDistinctRaces(
  fileRace: RaceDetails,
  race: Race,
  numberedFileRaces: readonly RaceDetails[],
  hasExactRaces: boolean,
): boolean {
  if (race.source === 'master' || race.raceNumber === fileRace.raceNumber) {
    return false;
  }
  const unnumberedRace = fileRace.raceNumber === null ? fileRace : race;
  const raceNumbers = new Set(
    numberedFileRaces
      .filter((other) => findSameRace(unnumberedRace, [other]))
      .map((other) => other.raceNumber),
  );
  return raceNumbers.size > 1 || (hasExactRaces && raceNumbers.has(race.raceNumber));
}

/** Finds the race of each row of file among knownRaces, or creates it. */
export async function resolveRaces(
  file: ImportFile,
  knownRaces: readonly Race[],
  reportProgress: ProgressReporter,
): Promise<ResolvedRows> {
  const racesById = new Map<string, Race>();
  knownRaces.forEach((race) => racesById.set(race.id, race));
  const knownRacesByDate = groupBy(knownRaces, (race) => race.date);
  const postponedRaces = knownRaces.filter((race) => race.scheduledDate !== null);
  const raceIds = new Map<RaceDetails, string>();

  function resolveDate(date: string, statedRaces: RaceDetails[]): void {
    const index = createRaceIndex(
      (knownRacesByDate.get(date) ?? [])
        .concat(postponedRaces.filter((race) => race.scheduledDate === date))
        .map((race) => racesById.get(race.id) ?? race),
    );
    const numberedRaces = statedRaces.filter((race) => race.raceNumber !== null);
    // An unnumbered race comes last, when every race that its name could fit is in the index.
    const unnumberedRaces = statedRaces.filter((race) => race.raceNumber === null);

    for (const statedRace of numberedRaces.concat(unnumberedRaces)) {
      const fileRace = completeFromRaceCard(statedRace);
      const candidates = index.listCandidates(fileRace);
      const sameRace = candidates.length > 0 ? findSameRace(fileRace, candidates) : null;
      const isDistinct =
        sameRace !== null &&
        areDistinctRaces(fileRace, sameRace, numberedRaces, file.hasExactRaces);
      const knownRace = isDistinct ? null : sameRace;
      const race = knownRace
        ? completeRace(knownRace, fileRace, candidates)
        : createCustomRace(`race-${file.id}-${raceIds.size}`, fileRace);
      raceIds.set(statedRace, race.id);
      if (race !== knownRace) {
        index.replaceRace(knownRace, race);
        racesById.set(race.id, race);
      }
    }
  }

  const statedRaces = [...new Set(file.validRows.map((row) => row.race))];
  for (const [date, races] of groupBy(statedRaces, (race) => race.date)) {
    resolveDate(date, races);
    await reportProgress(raceIds.size / statedRaces.length);
  }

  const rows = file.validRows.map((row) => {
    const raceId = raceIds.get(row.race);
    if (raceId === undefined) {
      throw new Error(`No race was resolved for rowNumber ${row.rowNumber}`);
    }
    return createRowBet(file.id, row, raceId);
  });
  return { races: [...racesById.values()], rows };
}
