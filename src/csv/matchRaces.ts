import { groupBy } from '@/domain/groupBy';
import { processInBatches, type ProgressReporter } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';
import { completeRaceDetails, findSameRace } from '@/domain/raceIdentity';

import { createImportRace, getMeetingKey, type ImportBet, type ImportRace } from './importRecords';
import type { RaceQuestion } from './raceQuestions';
import type { TicketFile } from './readFiles';

/** The stored races and those that the import creates, by getMeetingKey. */
export type Meetings = Map<string, ImportRace[]>;

/** Numbers a master race as the user confirmed. A custom race of that number counts as it too. */
export function applyRaceNumber(meetings: Meetings, { race, raceNumber }: RaceQuestion): void {
  const races = meetings.get(getMeetingKey(race)) ?? [];
  const masterRace = races.find(({ storedRace }) => storedRace === race);
  if (!masterRace || raceNumber === null) {
    return;
  }
  const customRace = races.find((candidate) => candidate.raceNumber === raceNumber);
  if (customRace) {
    masterRace.bets = masterRace.bets.concat(customRace.bets);
    races.splice(races.indexOf(customRace), 1);
  }
  masterRace.raceNumber = raceNumber;
}

/**
 * Returns true when file shows that description and race are two races, although findSameRace
 * matched them by name because only one has a number.
 */
function isDistinctInFile(
  description: RaceDetails,
  race: ImportRace,
  fileRaces: RaceDetails[],
  file: TicketFile,
) {
  const unnumberedRace = description.raceNumber === null ? description : race;
  const numbers = fileRaces
    .filter((fileRace) => fileRace.raceNumber !== null && findSameRace(unnumberedRace, [fileRace]))
    .map((fileRace) => fileRace.raceNumber);
  const isListedSeparately =
    file.hasExactRaces && race.source === 'custom' && numbers.includes(race.raceNumber);
  return isListedSeparately || new Set(numbers).size > 1;
}

function findRace(
  description: RaceDetails,
  races: ImportRace[],
  fileRaces: RaceDetails[],
  file: TicketFile,
): ImportRace | null {
  const race = findSameRace(description, races);
  const isMatchByName = race !== null && race.raceNumber !== description.raceNumber;
  return isMatchByName && isDistinctInFile(description, race, fileRaces, file) ? null : race;
}

/** A master race keeps the number only for the rest of this import. */
function completeRace(race: ImportRace, description: RaceDetails): void {
  if (race.source === 'master') {
    race.raceNumber ??= description.raceNumber;
  } else {
    Object.assign(race, completeRaceDetails(race, description));
  }
}

/** An unnumbered race is matched last, when every race that its name could fit is known. */
function sortUnnumberedLast(races: RaceDetails[]): RaceDetails[] {
  const unnumberedRaces = races.filter((race) => race.raceNumber === null);
  return unnumberedRaces.length === 0
    ? races
    : [...races.filter((race) => race.raceNumber !== null), ...unnumberedRaces];
}

/** Returns the tickets of file as bets on the races in meetings, to which it adds any new race. */
export async function matchRaces(
  file: TicketFile,
  meetings: Meetings,
  reportProgress: ProgressReporter,
): Promise<ImportBet[]> {
  const matches = new Map<RaceDetails, ImportRace>();

  function matchMeeting([meetingKey, fileRaces]: [string, RaceDetails[]]) {
    const races = meetings.get(meetingKey) ?? [];
    meetings.set(meetingKey, races);
    sortUnnumberedLast(fileRaces).forEach((description) => {
      let race = findRace(description, races, fileRaces, file);
      if (race) {
        completeRace(race, description);
      } else {
        race = createImportRace(description, null);
        races.push(race);
      }
      matches.set(description, race);
    });
  }

  const fileMeetings = [...groupBy(file.races, getMeetingKey)];
  await processInBatches(fileMeetings, reportProgress, (batch) => batch.forEach(matchMeeting));

  return file.tickets.map((ticket) => {
    const race = matches.get(ticket.race);
    if (!race) {
      throw new Error(`file.races lacks the race of a ticket dated ${ticket.race.date}`);
    }
    return { ...ticket, race };
  });
}
