import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';

import { ImportStatus } from './ImportStatus';

export function ImportFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <ImportStatus
      icon={IconAlertTriangle}
      color={colors.loss}
      title={t('csv.failed.title')}
      message={t('csv.failed.message')}
      buttons={<Button label={t('common.actions.retry')} onPress={onRetry} />}
    />
  );
}
