import { useEffect } from 'react';

import { type ChosenHorses, enterHorses, NO_SELECTION } from '@/domain/betForm/betFormInput';

import { applyChanges, type BetForm } from './useBetFields';

/** Applies chosenHorses to form, and clears a carried-over selection when the race changes. */
export function useSelectionUpdates(
  form: BetForm,
  chosenHorses: ChosenHorses | undefined,
  isRaceChangedAfterSave: boolean,
): void {
  useEffect(() => {
    if (chosenHorses) {
      applyChanges(form, enterHorses(chosenHorses, form.getValues('betType')));
    }
  }, [form, chosenHorses]);

  useEffect(() => {
    const isCarriedOver = !form.getFieldState('enteredSelection').isDirty;
    if (isRaceChangedAfterSave && isCarriedOver) {
      applyChanges(form, NO_SELECTION);
    }
  }, [form, isRaceChangedAfterSave]);
}
