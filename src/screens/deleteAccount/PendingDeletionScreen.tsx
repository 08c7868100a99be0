import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '@/components/StatusScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import { useAccountDeletion } from '@/hooks/session/useAccountDeletion';
import { useSignIn } from '@/hooks/session/useSignIn';

/** Offers to retry a deletion that the server may or may not have carried out. */
export function PendingDeletionScreen() {
  const { t } = useTranslation();
  const { state, isDeclining, startDeletion, declineDeletion } = useAccountDeletion();
  const { state: signInState, startCeremony, resetState } = useSignIn();
  const isUnlocking = signInState.status === 'inProgress';
  const isBusy = state.status === 'deleting' || isDeclining || isUnlocking;

  function finishDeletion() {
    resetState();
    startDeletion();
  }

  function getFailureMessage(): string | null {
    if (signInState.status === 'failed') {
      return t(`account.signIn.failures.${signInState.failure}`);
    }
    return state.status === 'failed' ? t(`account.deletion.failures.${state.failure}`) : null;
  }

  const failureMessage = getFailureMessage();
  return (
    <StatusScreen
      icon={IconTrash}
      color={colors.loss}
      title={t('account.pendingDeletion.title')}
      message={t('account.pendingDeletion.message')}
    >
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      <Button
        variant="danger"
        label={t('account.pendingDeletion.finish')}
        isBusy={state.status === 'deleting'}
        isDisabled={isBusy}
        onPress={finishDeletion}
      />
      <Button
        variant="secondary"
        label={t('account.pendingDeletion.unlock')}
        isBusy={isUnlocking}
        isDisabled={isBusy}
        onPress={() => startCeremony('login')}
      />
      <Button
        variant="secondary"
        label={t('account.pendingDeletion.keep')}
        isBusy={isDeclining}
        isDisabled={isBusy}
        onPress={declineDeletion}
      />
    </StatusScreen>
  );
}
