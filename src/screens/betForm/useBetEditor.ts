import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playSaveHaptic } from '@/components/ui/haptics';
import type { Bet, BetDetails } from '@/domain/bet';
import { type BetFormInput, betFormSchema } from '@/domain/formSchemas';
import { formatInteger } from '@/domain/numberFormat';
import type { Race } from '@/domain/race';
import { useBetListNavigation } from '@/hooks/bets/useBetListNavigation';
import { useAddBet, useUpdateBet } from '@/hooks/bets/useBetMutations';
import { useEntryDate } from '@/hooks/bets/useEntryDate';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';
import { useToast } from '@/hooks/ui/useToast';

export type SaveAction = 'save' | 'saveAndAddAnother';

const NEW_BET_INPUT: BetFormInput = { betType: 'win', stakeYen: '', payoutYen: '', note: '' };

function toFormInput({ betType, stakeYen, payoutYen, note }: BetDetails): BetFormInput {
  // The placeholder shows a payout of 0. As text, that 0 could end up after the typed digits.
  const payoutText = payoutYen === 0 ? '' : formatInteger(payoutYen);
  return { betType, stakeYen: formatInteger(stakeYen), payoutYen: payoutText, note };
}

/** The state and actions of the bet form. It edits bet, or adds bets when bet is undefined. */
export function useBetEditor(race: Race, bet: Bet | undefined) {
  const { t } = useTranslation();
  const { showNewBet, showEditedBet } = useBetListNavigation();
  const showToast = useToast();
  const { setEntryDate } = useEntryDate();
  const addBet = useAddBet();
  const updateBet = useUpdateBet();
  const { saveStatus, runSave } = useSaveStatus();
  const [lastAction, setLastAction] = useState<SaveAction>('save');
  const [savedBets, setSavedBets] = useState<Bet[]>([]);
  const form = useForm({
    resolver: zodResolver(betFormSchema),
    defaultValues: bet ? toFormInput(bet) : NEW_BET_INPUT,
  });
  const isRaceChanged = bet !== undefined && bet.race.id !== race.id;
  const discardGuard = useDiscardGuard(form.formState.isDirty || isRaceChanged);

  function showInBetList(savedBet: Bet) {
    if (bet) {
      showEditedBet(savedBet.id);
    } else {
      void showNewBet(savedBet.id);
    }
  }

  function closeForm(savedBet: Bet) {
    discardGuard.disableGuard();
    showInBetList(savedBet);
    showToast({ tone: 'success', message: t('betForm.savedToast') });
  }

  function prepareNextBet(savedBet: Bet) {
    form.reset(toFormInput({ ...savedBet, payoutYen: 0, note: '' }));
    setSavedBets((previousBets) => [...previousBets, savedBet]);
    AccessibilityInfo.announceForAccessibility(t('betForm.savedToast'));
  }

  async function writeBet(details: BetDetails): Promise<Bet> {
    if (bet) {
      const updatedBet = { ...bet, ...details, race };
      await updateBet.mutateAsync({ previousBet: bet, updatedBet });
      return updatedBet;
    }
    const id = await addBet.mutateAsync({ raceId: race.id, details });
    setEntryDate(race.date);
    return { ...details, race, id };
  }

  async function saveDetails(details: BetDetails, action: SaveAction) {
    setLastAction(action);
    const savedBet = await writeBet(details);
    playSaveHaptic();
    if (action === 'save') {
      closeForm(savedBet);
    } else {
      prepareNextBet(savedBet);
    }
  }

  function submitForm(action: SaveAction) {
    void form.handleSubmit((details) =>
      runSave(() =>
        saveDetails(
          { refundYen: 0, isPending: false, selection: null, ...bet, ...details },
          action,
        ),
      ),
    )();
  }

  return { form, discardGuard, saveStatus, lastAction, savedBets, submitForm, showInBetList };
}

export type BetEditor = ReturnType<typeof useBetEditor>;
