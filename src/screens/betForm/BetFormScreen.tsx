import { FormProvider } from 'react-hook-form';

import { DiscardSheet } from '@/components/DiscardSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import type { RootScreenProps } from '@/navigation/routes';

import { BetFormActions } from './BetFormActions';
import { BetFormHeader } from './BetFormHeader';
import { BetTypeField } from './BetTypeField';
import { NoteField } from './NoteField';
import { PayoutField } from './PayoutField';
import { SelectedRaceCard } from './SelectedRaceCard';
import { StakeField } from './StakeField';
import { useBetEditor } from './useBetEditor';

export function BetFormScreen({ route }: RootScreenProps<'BetForm'>) {
  const { race, bet } = route.params;
  const editor = useBetEditor(race, bet);

  return (
    <FormProvider {...editor.form}>
      <FormScreen
        header={<BetFormHeader editor={editor} isEditing={bet !== undefined} />}
        footer={<BetFormActions editor={editor} bet={bet} />}
      >
        <SelectedRaceCard race={race} />
        <BetTypeField />
        <StakeField />
        <PayoutField />
        <NoteField />
      </FormScreen>
      <DiscardSheet guard={editor.discardGuard} />
    </FormProvider>
  );
}
