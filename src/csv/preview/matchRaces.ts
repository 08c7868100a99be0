import type { TicketFile } from '@/csv/file/readFiles';
import type { IsoDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { processInBatches, type ProgressReporter } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';
import { completeRaceDetails } from '@/domain/raceCompletion';
import { findSameRace, getTypedName } from '@/domain/raceIdentity';

import { addImportRace, type ImportBet, type ImportRace, type RacesByDate } from './importRecords';

/**
 * Returns a check of two races that findSameRace matched by name, because only one has a number.
 * The check is true when the other rows of file show that they are two races.
 */
function createDistinctnessCheck(file: TicketFile) {
  let fileRacesByDate: Map<IsoDate, RaceDetails[]> | undefined;

  return (fileRace: RaceDetails, race: ImportRace): boolean => {
    fileRacesByDate ??= groupBy(file.races, ({ date }) => date);
    const unnumberedRace = fileRace.raceNumber === null ? fileRace : race;
    const numbersOfName = (fileRacesByDate.get(race.date) ?? [])
      .filter((other) => other.raceNumber !== null && findSameRace(unnumberedRace, [other]))
      .map((other) => other.raceNumber);
    const isListedSeparately =
      file.hasExactRaces && race.source === 'custom' && numbersOfName.includes(race.raceNumber);
    return isListedSeparately || new Set(numbersOfName).size > 1;
  };
}

/** A race with no name can match only its number. This spares most races the comparison of names. */
function mayBeKnown(fileRace: RaceDetails, races: ImportRace[]): boolean {
  const { raceNumber } = fileRace;
  return getTypedName(fileRace) !== '' || races.some((race) => race.raceNumber === raceNumber);
}

/** A master race takes only a number that it lacks. */
function completeRace(race: ImportRace, fileRace: RaceDetails): void {
  if (race.source === 'master') {
    race.raceNumber ??= fileRace.raceNumber;
  } else {
    Object.assign(race, completeRaceDetails(race, fileRace));
  }
}

/** Returns the tickets of file as bets on the races in racesByDate, to which it adds new races. */
export async function matchRaces(
  file: TicketFile,
  racesByDate: RacesByDate,
  reportProgress: ProgressReporter,
): Promise<ImportBet[]> {
  const areDistinct = createDistinctnessCheck(file);
  const matches = new Map<RaceDetails, ImportRace>();

  function findOrAddRace(fileRace: RaceDetails): ImportRace {
    const races = racesByDate.get(fileRace.date) ?? [];
    const race = mayBeKnown(fileRace, races) && findSameRace(fileRace, races);
    if (race && (race.raceNumber === fileRace.raceNumber || !areDistinct(fileRace, race))) {
      completeRace(race, fileRace);
      return race;
    }
    return addImportRace(racesByDate, fileRace);
  }

  // An unnumbered race is matched last, when every race that its name could fit is known.
  const orderedRaces = file.races
    .filter((race) => race.raceNumber !== null)
    .concat(file.races.filter((race) => race.raceNumber === null));
  await processInBatches(orderedRaces, reportProgress, (batch) =>
    batch.forEach((fileRace) => matches.set(fileRace, findOrAddRace(fileRace))),
  );

  return file.tickets.map((ticket) => {
    const race = matches.get(ticket.race);
    if (!race) {
      throw new Error('A ticket has a race that is not in file.races');
    }
    return { ...ticket, race };
  });
}
