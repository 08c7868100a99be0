import { useEffect } from 'react';

import { type ChosenHorses, enterHorses, NO_SELECTION } from '@/domain/betForm/betFormInput';

import { applyChanges, type BetForm } from './useBetFields';

/** Updates the selection of form after the Horses screen returns, or the next bet changes race. */
export function useSelectionUpdates(
  form: BetForm,
  chosenHorses: ChosenHorses | undefined,
  hasLeftSavedRace: boolean,
): void {
  useEffect(() => {
    if (chosenHorses) {
      applyChanges(form, enterHorses(chosenHorses, form.getValues('betType')));
    }
  }, [form, chosenHorses]);

  useEffect(() => {
    const isCarriedOver = !form.getFieldState('enteredSelection').isDirty;
    if (hasLeftSavedRace && isCarriedOver) {
      applyChanges(form, NO_SELECTION);
    }
  }, [form, hasLeftSavedRace]);
}
