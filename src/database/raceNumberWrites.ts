import { createCustomRace, type Race } from '@/domain/race';
import { createNumberedRace } from '@/domain/raceCompletion';

import type { Database, SqlConnection } from './database';
import { selectRaces } from './raceRows';
import { mergeCustomRace, moveBets, storeRace, upsertRaces } from './raceWrites';

export interface RaceNumberChange {
  /** A master race for which hasEditableNumber is true. */
  race: Race;
  raceNumber: number;
  /** Moves the bets of race to a custom race with its previous number. */
  shouldLeaveBets: boolean;
}

export interface RaceNumberResult {
  race: Race;
  /** The race that holds the bets which race had before the change. */
  raceOfPreviousBets: Race;
}

async function mergeRacesWithSameNumber(connection: SqlConnection, race: Race): Promise<void> {
  const customRaces = await selectRaces(
    connection,
    "source = 'custom' AND date = ? AND course_id = ? AND race_number = ?",
    [race.date, race.courseId, race.raceNumber],
  );
  for (const customRace of customRaces) {
    await mergeCustomRace(connection, customRace.id, race.id);
  }
}

/** Gives a master race the user's number. A custom race with that number is merged into it. */
export function confirmRaceNumber(
  database: Database,
  { race: previousRace, raceNumber, shouldLeaveBets }: RaceNumberChange,
): Promise<RaceNumberResult> {
  const race = { ...previousRace, raceNumber, isNumberConfirmed: true };

  async function moveBetsToPreviousNumber(connection: SqlConnection): Promise<Race> {
    const details = createNumberedRace(previousRace);
    const customRace = await storeRace(
      connection,
      createCustomRace(database.createUuid(), details),
    );
    await moveBets(connection, race.id, customRace.id);
    return customRace;
  }

  return database.runTransaction(async (connection) => {
    await upsertRaces(connection, [race]);
    const raceOfPreviousBets = shouldLeaveBets ? await moveBetsToPreviousNumber(connection) : race;
    await mergeRacesWithSameNumber(connection, race);
    return { race, raceOfPreviousBets };
  });
}
