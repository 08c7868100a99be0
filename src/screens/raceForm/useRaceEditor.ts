import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findPossibleMasterRace } from '@/domain/gradedNumbers';
import type { Race } from '@/domain/race';
import { addBetCount } from '@/domain/raceDay';
import {
  createRaceEntry,
  type RaceFormInput,
  raceFormSchema,
  readValidFields,
} from '@/domain/raceForm';
import type { GradedQuestion } from '@/hooks/races/useRaceChoice';
import { useSaveRaceEntry } from '@/hooks/races/useRaceMutations';
import { useRaceDay } from '@/hooks/races/useRaces';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';

/** The state and actions of the race form. It corrects race, or adds one when race is undefined. */
export function useRaceEditor(defaultValues: RaceFormInput, race: Race | undefined) {
  const navigation = useRootNavigation();
  const saveRaceEntry = useSaveRaceEntry();
  const { saveStatus, runSave } = useSaveStatus();
  const form = useForm({ resolver: zodResolver(raceFormSchema), defaultValues });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const [gradedQuestion, setGradedQuestion] = useState<GradedQuestion | null>(null);
  const [mergeTarget, setMergeTarget] = useState<Race | null>(null);

  const input = { ...defaultValues, ...useWatch({ control: form.control }) };
  const races = useRaceDay(input.date).data?.races ?? [];
  const racesOnInitialDate = useRaceDay(defaultValues.date).data?.races ?? [];
  const editedRace = race ? addBetCount(race, racesOnInitialDate) : null;
  const entry = createRaceEntry(readValidFields(input), editedRace, races);

  function saveEntry() {
    setMergeTarget(null);
    void runSave(async () => {
      const savedRace = await saveRaceEntry.mutateAsync(entry);
      discardGuard.disableGuard();
      // Returns to the bet form when one is open, and replaces this screen with one otherwise.
      navigation.popTo('BetForm', { race: savedRace }, { merge: true });
    });
  }

  function saveOrAskToMerge(sameRace: Race | null) {
    if (sameRace && entry.betCount > 0) {
      setMergeTarget(sameRace);
    } else {
      saveEntry();
    }
  }

  function submitEntry() {
    const { raceNumber } = entry.details;
    const masterRace = findPossibleMasterRace(entry.details, races);
    if (entry.sameRace || !entry.isNewNumber || !masterRace || raceNumber === null) {
      saveOrAskToMerge(entry.sameRace);
      return;
    }
    setGradedQuestion({
      masterRace,
      raceNumber,
      onAnswer: (confirmedRace) => {
        setGradedQuestion(null);
        saveOrAskToMerge(confirmedRace);
      },
      onCancel: () => setGradedQuestion(null),
    });
  }

  return {
    form,
    entry,
    discardGuard,
    saveStatus,
    gradedQuestion,
    mergeTarget,
    // The condition fields are hidden while sameRace is shown, so they are not validated.
    submitForm: () => (entry.sameRace ? submitEntry() : void form.handleSubmit(submitEntry)()),
    saveEntry,
    cancelMerge: () => setMergeTarget(null),
  };
}
