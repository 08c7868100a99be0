import { memo } from 'react';
import { FormProvider } from 'react-hook-form';

import { DiscardSheet } from '@/components/DiscardSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import type { Race } from '@/domain/race';
import type { RootScreenProps } from '@/navigation/routes';

import { BetFormActions } from './BetFormActions';
import { BetFormHeader } from './BetFormHeader';
import { BetTypeField } from './BetTypeField';
import { FormBudgetLine } from './FormBudgetLine';
import { NoteField } from './NoteField';
import { PayoutField } from './PayoutField';
import { RefundField } from './RefundField';
import { SavedBetNotice } from './SavedBetNotice';
import { SelectedRaceCard } from './SelectedRaceCard';
import { SelectionField } from './SelectionField';
import { StakeField } from './StakeField';
import { useBetEditor } from './useBetEditor';
import { Win5Card } from './Win5Card';

// The fields are memoized, because BetFormScreen renders at each step of a save.
const TicketFields = memo(function TicketFields({ race }: { race: Race }) {
  return (
    <>
      <BetTypeField />
      <SelectionField race={race} />
      <StakeField />
    </>
  );
});

const ResultFields = memo(function ResultFields({ isRaceToday }: { isRaceToday: boolean }) {
  return (
    <>
      <PayoutField isRaceToday={isRaceToday} />
      <RefundField />
      <NoteField />
    </>
  );
});

export function BetFormScreen({ route }: RootScreenProps<'BetForm'>) {
  const { race } = route.params;
  const editor = useBetEditor(route.params);
  const lastSavedBet = editor.savedBets.at(-1);

  return (
    <FormProvider {...editor.form}>
      <FormScreen
        header={<BetFormHeader editor={editor} />}
        footer={<BetFormActions editor={editor} />}
      >
        {lastSavedBet && (
          <SavedBetNotice key={lastSavedBet.id} savedBet={lastSavedBet} race={race} />
        )}
        {editor.betType === 'win5' ? <Win5Card race={race} /> : <SelectedRaceCard race={race} />}
        <TicketFields race={race} />
        <FormBudgetLine
          date={race.date}
          editedBet={editor.editedBet}
          isFinished={editor.isFinished}
        />
        <ResultFields isRaceToday={editor.isRaceToday} />
      </FormScreen>
      <DiscardSheet guard={editor.discardGuard} />
    </FormProvider>
  );
}
