import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { suggestRaceNumber } from '@/domain/gradedNumbers';
import type { Race } from '@/domain/race';
import { addBetCount } from '@/domain/raceDay';
import { RACE_NUMBERS } from '@/domain/raceNumber';
import { useConfirmRaceNumber } from '@/hooks/races/useRaceMutations';
import { useRaceDay } from '@/hooks/races/useRaces';
import type { RootScreenProps } from '@/navigation/routes';

type BetFormProps = RootScreenProps<'BetForm'>;

/** Sets or changes the number of a master race, and updates the bet form's race param. */
export function useRaceNumberChange(race: Race, onDone: () => void) {
  const navigation = useNavigation<BetFormProps['navigation']>();
  const { bet } = useRoute<BetFormProps['route']>().params;
  const confirmNumber = useConfirmRaceNumber();
  const races = useRaceDay(race.date).data?.races ?? [];
  const [selectedNumber, setSelectedNumber] = useState(
    () => race.raceNumber ?? suggestRaceNumber(race),
  );
  const [isAskingAboutBets, setIsAskingAboutBets] = useState(false);
  const { betCount } = addBetCount(race, races);
  const findOtherRace = (raceNumber: number) =>
    races.find(
      (other) =>
        other.id !== race.id && other.courseId === race.courseId && other.raceNumber === raceNumber,
    );
  const raceNumbers = RACE_NUMBERS.filter((number) => findOtherRace(number)?.source !== 'master');

  function saveNumber(shouldLeaveBets: boolean) {
    confirmNumber.mutate(
      { race, raceNumber: selectedNumber, shouldLeaveBets },
      {
        onSuccess: (result) => {
          // When the edited bet is on race, the form takes the race that holds that bet now.
          const isEditedBetOnRace = bet?.race.id === race.id;
          navigation.setParams({
            race: isEditedBetOnRace ? result.raceOfPreviousBets : result.race,
          });
          onDone();
        },
      },
    );
  }

  function submitNumber() {
    if (race.raceNumber !== null && race.raceNumber !== selectedNumber && betCount > 0) {
      setIsAskingAboutBets(true);
    } else {
      saveNumber(false);
    }
  }

  return {
    raceNumbers,
    selectedNumber,
    setSelectedNumber,
    isSelectionValid: raceNumbers.includes(selectedNumber),
    /** The number of bets on the custom race that selectedNumber would merge into race. */
    mergedBetCount: findOtherRace(selectedNumber)?.betCount ?? 0,
    betCount,
    isAskingAboutBets,
    isSaving: confirmNumber.isPending,
    hasFailed: confirmNumber.isError,
    submitNumber,
    saveNumber,
  };
}
