import { usePreventRemove } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ExportRow } from '@/components/ExportRow';
import { InfoCard } from '@/components/InfoCard';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { sumTotals } from '@/domain/totals';
import { useDailyTotals } from '@/hooks/bets/useBetQueries';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import { useAccountDeletion } from '@/hooks/session/useAccountDeletion';
import type { RootScreenProps } from '@/navigation/routes';

const CONFIRMATION_WORD = 'DELETE';

const BUTTON_LABEL_KEYS = {
  idle: 'account.deletion.submit',
  deleting: 'account.deletion.deleting',
  failed: 'common.actions.retry',
} as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { betCount } = sumTotals(useDailyTotals({}).data ?? []);
  const csvExport = useCsvExport();
  const { state, startDeletion } = useAccountDeletion();
  const [typedText, setTypedText] = useState('');
  const isDeleting = state.status === 'deleting';
  // A Japanese keyboard can produce full-width letters.
  const isConfirmed = typedText.normalize('NFKC').trim() === CONFIRMATION_WORD;

  // Leaving during the request would hide its failure, or allow a save just before the wipe.
  usePreventRemove(isDeleting, () => undefined);

  function handleSubmit() {
    Keyboard.dismiss();
    startDeletion();
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title={t('account.deletion.title')} onBack={() => navigation.goBack()} />
      }
      footer={
        <>
          {state.status === 'failed' && (
            <Notice tone="error" message={t(`account.deletion.failures.${state.failure}`)} />
          )}
          <Button
            variant="danger"
            icon={IconTrash}
            label={t(BUTTON_LABEL_KEYS[state.status])}
            isBusy={isDeleting}
            isDisabled={!isConfirmed || csvExport.isExporting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <InfoCard
        icon={IconAlertTriangle}
        color={colors.loss}
        title={t('account.deletion.warningTitle')}
        text={t('account.deletion.warning')}
      />
      {betCount > 0 && (
        <ListCard>
          <ExportRow
            title={t('account.deletion.exportFirst', { count: betCount })}
            csvExport={csvExport}
          />
        </ListCard>
      )}
      <TextField
        label={t('account.deletion.confirmationLabel', { word: CONFIRMATION_WORD })}
        value={typedText}
        onChangeText={setTypedText}
        readOnly={isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
