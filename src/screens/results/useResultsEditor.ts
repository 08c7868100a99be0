import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { playSaveHaptic } from '@/components/ui/haptics';
import type { Bet } from '@/domain/bet';
import { draftSettlements, type PayoutTexts, type SettlementDraft } from '@/domain/settlement';
import { useSettleBets, useUndoSettlements } from '@/hooks/bets/usePendingBets';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';
import { useHideToast } from '@/hooks/ui/useToast';

/** The state and actions of Results. A settled bet keeps its text, so that Undo shows it again. */
export function useResultsEditor() {
  const form = useForm<PayoutTexts>();
  const settleBets = useSettleBets();
  const undoSettlements = useUndoSettlements();
  const hideToast = useHideToast();
  const { saveStatus, runSave } = useSaveStatus();
  const [lastSettled, setLastSettled] = useState<SettlementDraft | null>(null);

  async function submitBets(bets: readonly Bet[]) {
    const betIds = bets.map((bet) => bet.id);
    await form.trigger(betIds, { shouldFocus: true });
    const draft = draftSettlements(bets, form.getValues());
    if (draft) {
      // A toast would cover SettlementStatus, and its Undo could be mistaken for the settlement's.
      hideToast();
      await runSave(async () => {
        await settleBets.mutateAsync(draft.settlements);
        playSaveHaptic();
        undoSettlements.reset();
        setLastSettled(draft);
      });
    }
  }

  function undoLastSettlement() {
    if (lastSettled) {
      undoSettlements.mutate(lastSettled.settlements, { onSuccess: () => setLastSettled(null) });
    }
  }

  return {
    form,
    saveStatus,
    lastSettled,
    hasUndoFailed: undoSettlements.isError,
    submitBets: (bets: readonly Bet[]) => void submitBets(bets),
    undoLastSettlement,
  };
}

export type ResultsEditor = ReturnType<typeof useResultsEditor>;
