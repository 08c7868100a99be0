import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playSaveHaptic } from '@/components/ui/haptics';
import type { Bet, BetDetails } from '@/domain/bet';
import {
  type BetFormInput,
  createNextBetInput,
  isResultPending,
  NEW_BET_INPUT,
  toBetFormInput,
} from '@/domain/betForm/betFormInput';
import { type BetFormOutput, betFormSchema } from '@/domain/betForm/betFormSchema';
import { useToday } from '@/hooks/app/useToday';
import { useBetListNavigation } from '@/hooks/bets/useBetListNavigation';
import { useAddBet, useUpdateBet } from '@/hooks/bets/useBetMutations';
import { useEntryDate } from '@/hooks/bets/useEntryDate';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';
import { useToast } from '@/hooks/ui/useToast';
import type { RootStackParams } from '@/navigation/routes';

import { useBetRace } from './useBetRace';
import { useSelectionUpdates } from './useSelectionUpdates';

export type SaveAction = 'save' | 'saveAndAddAnother';

/** The state and actions of the bet form. It edits bet, or adds bets when bet is undefined. */
export function useBetEditor({ race, bet, chosenHorses }: RootStackParams['BetForm']) {
  const { t } = useTranslation();
  const { showNewBet, showEditedBet } = useBetListNavigation();
  const showToast = useToast();
  const { setEntryDate } = useEntryDate();
  const addBet = useAddBet();
  const updateBet = useUpdateBet();
  const { saveStatus, runSave } = useSaveStatus();
  const [lastAction, setLastAction] = useState<SaveAction>('save');
  const [savedBets, setSavedBets] = useState<Bet[]>([]);
  const form = useForm<BetFormInput, unknown, BetFormOutput>({
    resolver: zodResolver(betFormSchema),
    defaultValues: bet ? toBetFormInput(bet) : NEW_BET_INPUT,
  });
  const betType = useWatch({ control: form.control, name: 'betType' });
  const lastSavedBet = savedBets.at(-1);
  const { storedRace, isRaceChanged, getRaceToStore } = useBetRace(race, bet ?? lastSavedBet);
  const isRaceToday = race.date === useToday();
  const isSaveUnfinished = saveStatus === 'saving' || saveStatus === 'failed';
  const hasChanges = form.formState.isDirty || isRaceChanged || isSaveUnfinished;
  const discardGuard = useDiscardGuard(hasChanges);

  useSelectionUpdates(form, chosenHorses, isRaceChanged && lastSavedBet !== undefined);

  async function storeNewBet(details: BetDetails): Promise<Bet> {
    const betRace = getRaceToStore(details.betType);
    const id = await addBet.mutateAsync({ race: betRace, details });
    setEntryDate(race.date);
    return { ...details, id, race: betRace };
  }

  async function saveAndClose(details: BetDetails) {
    if (bet) {
      await updateBet.mutateAsync({ ...bet, ...details, race: getRaceToStore(details.betType) });
      discardGuard.disableGuard();
      showEditedBet(bet.id);
    } else {
      const savedBet = await storeNewBet(details);
      discardGuard.disableGuard();
      await showNewBet(savedBet.id);
    }
    showToast({ tone: 'success', message: t('betForm.savedToast') });
  }

  /** Resets the form before the write, so that any input during the write goes to the next bet. */
  async function saveAndContinue(details: BetDetails, input: BetFormInput) {
    Keyboard.dismiss();
    form.reset(createNextBetInput(input));
    try {
      const savedBet = await storeNewBet(details);
      setSavedBets((previousBets) => [...previousBets, savedBet]);
    } catch (error) {
      form.reset(input, { keepDefaultValues: true });
      throw error;
    }
  }

  function submitForm(action: SaveAction) {
    const input = form.getValues();
    void form.handleSubmit((output) =>
      runSave(async () => {
        const isPending = output.stakeYen > 0 && isResultPending(input, isRaceToday);
        const details = { ...output, isPending };
        setLastAction(action);
        await (action === 'save' ? saveAndClose(details) : saveAndContinue(details, input));
        playSaveHaptic();
      }),
    )();
  }

  /** Navigates to Bets after "Save and add another", without saving the form. */
  function finishAdding() {
    if (lastSavedBet) {
      void showNewBet(lastSavedBet.id);
    }
  }

  return {
    form,
    betType,
    isRaceToday,
    editedBet: bet && { ...bet, race: storedRace ?? bet.race },
    /** True while the form is untouched after "Save and add another". */
    isFinished: lastSavedBet !== undefined && !hasChanges,
    discardGuard,
    saveStatus,
    lastAction,
    savedBets,
    submitForm,
    finishAdding,
  };
}

export type BetEditor = ReturnType<typeof useBetEditor>;
