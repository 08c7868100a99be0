import type { NameSource, RaceDetails } from './race';
import { findCardRace } from './raceCards';
import { parseRaceClass } from './raceClassNames';
import { resolveRaceNumber } from './raceIdentity';
import { createRaceReference } from './raceReference';

const NAME_PRIORITIES: Record<NameSource, number> = { generated: 0, card: 1, user: 2, master: 3 };

/**
 * Returns race with its unknown fields taken from details, which describe the same race. A typed
 * name replaces a card's name, and a card's name replaces a generated one.
 */
export function completeRaceDetails<Details extends RaceDetails>(
  race: Details,
  details: RaceDetails,
): Details {
  const isNameReplaced = NAME_PRIORITIES[details.nameSource] > NAME_PRIORITIES[race.nameSource];
  const { name, nameSource } = isNameReplaced ? details : race;
  // A typed name can state a class, so the class follows the name.
  const classOfNewName = isNameReplaced && nameSource === 'user' ? details.raceClass : null;
  return {
    ...race,
    name,
    nameSource,
    raceNumber: race.raceNumber ?? details.raceNumber,
    grade: race.grade ?? details.grade,
    raceClass: classOfNewName ?? race.raceClass ?? details.raceClass,
    surface: race.surface ?? details.surface,
    distanceM: race.distanceM ?? details.distanceM,
  };
}

/**
 * Returns a custom race with the number, name, class, surface and distance that it lacks taken from
 * its card. A class in a typed name, as in `3歳未勝利`, applies with or without a card.
 */
export function completeFromRaceCard<Details extends RaceDetails>(details: Details): Details {
  const { date, courseId, name, nameSource } = details;
  const raceNumber = resolveRaceNumber(details);
  const cardRace = raceNumber === null ? null : findCardRace(date, courseId, raceNumber);
  // A Japanese export holds the card's name, and must restore the English name too.
  if (cardRace?.name.ja === name.ja) {
    return completeRaceDetails({ ...details, name: cardRace.name, nameSource: 'card' }, cardRace);
  }
  const raceClass = details.raceClass ?? (nameSource === 'user' ? parseRaceClass(name.ja) : null);
  const race = raceClass === details.raceClass ? details : { ...details, raceClass };
  return cardRace ? completeRaceDetails(race, cardRace) : race;
}

/** Returns true for a class from a file or an earlier name, which completeFromRaceCard would not give. */
export function hasUnderivableClass(race: RaceDetails): boolean {
  return (
    race.raceClass !== null &&
    race.raceClass !== completeFromRaceCard({ ...race, raceClass: null }).raceClass
  );
}

/** Returns the race of a number with the details of its card. A null raceNumber is the whole day. */
export function createNumberedRace({
  date,
  courseId,
  raceNumber,
}: Pick<RaceDetails, 'date' | 'courseId' | 'raceNumber'>): RaceDetails {
  return completeFromRaceCard(createRaceReference({ date, courseId, raceNumber, typedName: '' }));
}
