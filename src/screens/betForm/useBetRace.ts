import type { Bet, BetType } from '@/domain/bet';
import { OTHER_COURSE_ID, type Race } from '@/domain/race';
import { findSameRace } from '@/domain/raceIdentity';
import { createRaceReference } from '@/domain/raceReference';
import { useRaceOfBet } from '@/hooks/bets/useRaceOfBet';
import { useCreateRace } from '@/hooks/races/useCreateRace';

/**
 * Compares formRace with the race of storedBet: the edited or the last added bet. That race is
 * read from the database, because "Edit race" can rename, move or merge it under the open form.
 */
export function useBetRace(formRace: Race, storedBet: Bet | undefined) {
  const createRace = useCreateRace();
  const storedRace = useRaceOfBet(storedBet?.id);

  function isSameRace(race: Race): boolean {
    return storedBet?.betType === 'win5'
      ? race.date === formRace.date
      : race.id === formRace.id || findSameRace(formRace, [race]) !== null;
  }

  /** WIN5 belongs to a date, so it is stored on the "Whole day" of the course `other`. */
  function getRaceToStore(betType: BetType): Race {
    const wholeDay = { courseId: OTHER_COURSE_ID, raceNumber: null, typedName: '' };
    return betType === 'win5'
      ? createRace(createRaceReference({ ...wholeDay, date: formRace.date }))
      : formRace;
  }

  return {
    storedRace,
    isRaceChanged: storedRace !== undefined && !isSameRace(storedRace),
    getRaceToStore,
  };
}
