import IconDatabaseExclamation from '@tabler/icons-react-native/IconDatabaseExclamation';
import IconDeviceMobileUp from '@tabler/icons-react-native/IconDeviceMobileUp';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '@/components/StatusScreen';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import type { DatabaseFailure } from '@/hooks/database/useAccountDatabase';
import { useSignOut } from '@/hooks/session/useSession';

const FAILURE_STYLES = {
  unreadable: { icon: IconDatabaseExclamation, color: colors.loss },
  newerSchema: { icon: IconDeviceMobileUp, color: colors.warning },
};

interface DatabaseFailureScreenProps {
  failure: DatabaseFailure;
  onRetry: () => void;
}

export function DatabaseFailureScreen({ failure, onRetry }: DatabaseFailureScreenProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <StatusScreen
      {...FAILURE_STYLES[failure]}
      title={t(`account.databaseFailures.${failure}.title`)}
      message={t(`account.databaseFailures.${failure}.message`)}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
      <Button variant="secondary" label={t('account.signOut.action')} onPress={signOut} />
    </StatusScreen>
  );
}
