import { z } from 'zod';

import { findOnlySurface } from './commonDistances';
import type { IsoDate } from './dates';
import { createTextSchema } from './formSchemas';
import { formatInteger } from './numberFormat';
import { GRADES, type Race, type RaceClass, type RaceDetails, SURFACES } from './race';
import {
  completeFromRaceCard,
  completeRaceDetails,
  hasUnderivableClass,
  createNumberedRace,
} from './raceCompletion';
import type { RaceWithBetCount } from './raceDay';
import { findSameRace } from './raceIdentity';
import { parseCourseAndNumber } from './raceNumber';
import { createRaceReference, getTypedName } from './raceReference';
import { parseDistance, parseRaceName, type ParseResult } from './validation';

function createOptionalTextSchema<Value>(parseText: (text: string) => ParseResult<Value, string>) {
  return createTextSchema<Value | null>((text) =>
    text.trim() === '' ? { isValid: true, value: null } : parseText(text),
  );
}

/** The form holds only the user's own values. A blank field takes the value of the race's card. */
export const raceFormSchema = z.object({
  date: z.iso.date(),
  courseId: z.string(),
  raceNumber: z.number().nullable(),
  typedName: createOptionalTextSchema(parseRaceName),
  surface: z.enum(SURFACES).nullable(),
  distance: createOptionalTextSchema(parseDistance),
  grade: z.enum(GRADES).nullable(),
});

export type RaceFormInput = z.input<typeof raceFormSchema>;
export type RaceFormOutput = z.output<typeof raceFormSchema>;

/** Parses the form that completes a race's surface and distance. */
export const raceConditionsSchema = z.object({
  surface: z.enum(SURFACES).nullable().pipe(z.enum(SURFACES)),
  distance: createTextSchema(parseDistance),
});

export function createEmptyRaceInput(date: IsoDate, courseId: string): RaceFormInput {
  return {
    date,
    courseId,
    raceNumber: null,
    typedName: '',
    surface: null,
    distance: '',
    grade: null,
  };
}

/** Omits the values that equal the card's, so that a changed number takes those of its own card. */
export function toRaceFormInput(race: Race): RaceFormInput {
  const { date, courseId, raceNumber, surface, distanceM, grade } = race;
  const cardRace = createNumberedRace(race);
  const hasCardConditions = surface === cardRace.surface && distanceM === cardRace.distanceM;
  return {
    date,
    courseId,
    raceNumber,
    typedName: getTypedName(race),
    surface: hasCardConditions ? null : surface,
    distance: hasCardConditions || distanceM === null ? '' : formatInteger(distanceM),
    grade,
  };
}

/** Reads a form that is still being edited: an invalid text counts as blank. */
export function readValidFields(input: RaceFormInput): RaceFormOutput {
  const { typedName, distance } = raceFormSchema.shape;
  return {
    ...input,
    typedName: typedName.catch(null).parse(input.typedName),
    distance: distance.catch(null).parse(input.distance),
  };
}

/** A name such as `京都10R` overrides the course and the number. */
function toEnteredDetails(output: RaceFormOutput): RaceDetails {
  const typedName = output.typedName ?? '';
  const typedIdentity = parseCourseAndNumber(typedName);
  const courseId = typedIdentity?.courseId ?? output.courseId;
  const raceNumber = typedIdentity?.raceNumber ?? output.raceNumber;
  const impliedSurface = output.distance === null ? null : findOnlySurface(courseId);
  return {
    ...createRaceReference({ date: output.date, courseId, raceNumber, typedName }),
    surface: findOnlySurface(courseId) === null ? output.surface : impliedSurface,
    distanceM: output.distance,
    grade: output.grade,
  };
}

/**
 * The form has no field for the class. One that neither the name nor the card of race gives came
 * from a file, and stays until details rename the race.
 */
function getPreservedClass(race: Race, details: RaceDetails): RaceClass | null {
  const isRenamed = getTypedName(race) !== getTypedName(details);
  return !isRenamed && hasUnderivableClass(race) ? race.raceClass : null;
}

/** The write that the race form's values resolve to. */
export interface RaceEntry {
  details: RaceDetails;
  /** The custom race that receives details, or null for a new race. */
  raceId: string | null;
  /** The number of bets on the race with raceId. */
  betCount: number;
  /** Another race that details describe. It receives those bets. */
  sameRace: RaceWithBetCount | null;
  /** False when the race with raceId already has the date, course and number of details. */
  isNewNumber: boolean;
}

/** Resolves output against the stored races of its date. editedRace is null when adding a race. */
export function createRaceEntry(
  output: RaceFormOutput,
  editedRace: RaceWithBetCount | null,
  races: readonly RaceWithBetCount[],
): RaceEntry {
  const enteredDetails = toEnteredDetails(output);
  const match = editedRace ? null : findSameRace(enteredDetails, races);
  // Entering a custom race that exists edits it, and its stored values fill the blank fields.
  const existingRace = match?.source === 'custom' ? match : null;
  const race = editedRace ?? existingRace;
  const mergedDetails = existingRace
    ? completeRaceDetails(enteredDetails, existingRace)
    : enteredDetails;
  const details = completeFromRaceCard({
    ...mergedDetails,
    raceClass: race && getPreservedClass(race, mergedDetails),
  });
  const otherRaces = races.filter(({ id }) => id !== race?.id);
  return {
    details,
    raceId: race?.id ?? null,
    betCount: race?.betCount ?? 0,
    sameRace: findSameRace(details, otherRaces),
    isNewNumber:
      race?.date !== details.date ||
      race.courseId !== details.courseId ||
      race.raceNumber !== details.raceNumber,
  };
}
