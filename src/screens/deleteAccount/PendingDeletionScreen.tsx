import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '@/components/StatusScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';

/** Offers to retry a deletion that the server may or may not have carried out. */
export function PendingDeletionScreen() {
  const { t } = useTranslation();
  const { state, isDeclining, startDeletion, declineDeletion } = useAccountDeletion();

  return (
    <StatusScreen
      icon={IconTrash}
      color={colors.loss}
      title={t('account.pendingDeletion.title')}
      message={t('account.pendingDeletion.message')}
    >
      {state.status === 'failed' && (
        <Notice tone="error" message={t(`account.deletion.failures.${state.failure}`)} />
      )}
      <Button
        variant="danger"
        label={t('account.pendingDeletion.finish')}
        isBusy={state.status === 'deleting'}
        isDisabled={isDeclining}
        onPress={startDeletion}
      />
      <Button
        variant="secondary"
        label={t('account.pendingDeletion.keep')}
        isBusy={isDeclining}
        isDisabled={state.status === 'deleting'}
        onPress={declineDeletion}
      />
    </StatusScreen>
  );
}
