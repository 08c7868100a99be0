import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '@/components/StatusScreen';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { useServices } from '@/hooks/app/useServices';
import { useSplashScreen } from '@/hooks/app/useSplashScreen';

interface UnexpectedErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function UnexpectedErrorScreen({ error, onRetry }: UnexpectedErrorScreenProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useSplashScreen({ isScreenReady: true });

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <StatusScreen
      icon={IconAlertTriangle}
      color={colors.loss}
      title={t('account.unexpectedError.title')}
      message={t('account.unexpectedError.message')}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </StatusScreen>
  );
}
