import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/DiscardSheet';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

import { BetFormActions } from './BetFormActions';
import { BetTypeField } from './BetTypeField';
import { NoteField } from './NoteField';
import { PayoutField } from './PayoutField';
import { SelectedRaceCard } from './SelectedRaceCard';
import { StakeField } from './StakeField';
import { useBetEditor } from './useBetEditor';

export function BetFormScreen({ navigation, route }: RootScreenProps<'BetForm'>) {
  const { t } = useTranslation();
  const { race, bet } = route.params;
  const editor = useBetEditor(race, bet);
  const { savedBetCount } = editor;

  return (
    <FormProvider {...editor.form}>
      <FormScreen
        header={
          <ScreenHeader
            title={t(bet ? 'entry.betForm.editTitle' : 'common.actions.addBet')}
            subtitle={
              savedBetCount > 0
                ? t('entry.betForm.savedBetCount', { count: savedBetCount })
                : undefined
            }
            onBack={() => navigation.goBack()}
            trailing={!bet && <AppText variant="caption">{t('entry.step', { step: 2 })}</AppText>}
          />
        }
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
