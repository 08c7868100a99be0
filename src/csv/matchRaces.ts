import { groupBy } from '@/domain/groupBy';
import { processInBatches, type ProgressReporter } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';
import { completeRaceDetails, findSameRace } from '@/domain/raceIdentity';

import { createImportRace, getMeetingKey, type ImportRace, isMasterRace } from './importRecords';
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
    file.hasExactRaces && !isMasterRace(race) && numbers.includes(race.raceNumber);
  return isListedSeparately || new Set(numbers).size > 1;
}

function completeRace(race: ImportRace, description: RaceDetails): void {
  if (isMasterRace(race)) {
    race.raceNumber ??= description.raceNumber;
  } else {
    Object.assign(race, completeRaceDetails(race, description));
  }
}

/** Maps each race of file to the race in meetings that it describes, adding those that are new. */
export async function matchRaces(
  file: TicketFile,
  meetings: Meetings,
  reportProgress: ProgressReporter,
): Promise<Map<RaceDetails, ImportRace>> {
  const matches = new Map<RaceDetails, ImportRace>();

  function matchMeeting([meetingKey, fileRaces]: [string, RaceDetails[]]) {
    const races = meetings.get(meetingKey) ?? [];
    meetings.set(meetingKey, races);
    // An unnumbered race is matched last, when every race that its name could fit is known.
    const numbered = fileRaces.filter((description) => description.raceNumber !== null);
    const unnumbered = fileRaces.filter((description) => description.raceNumber === null);

    for (const description of numbered.concat(unnumbered)) {
      let race = findSameRace(description, races);
      if (
        race &&
        (race.raceNumber === description.raceNumber ||
          !isDistinctInFile(description, race, fileRaces, file))
      ) {
        completeRace(race, description);
      } else {
        race = createImportRace(description, null);
        races.push(race);
      }
      matches.set(description, race);
    }
  }

  const fileMeetings = [...groupBy(file.races, getMeetingKey)];
  await processInBatches(fileMeetings, reportProgress, (batch) => batch.forEach(matchMeeting));
  return matches;
}
