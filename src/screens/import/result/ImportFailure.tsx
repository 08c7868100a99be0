import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { ImportStatus } from '@/screens/import/ImportStatus';

interface ImportFailureProps {
  stage: 'reading' | 'importing';
  onRetry: () => void;
}

export function ImportFailure({ stage, onRetry }: ImportFailureProps) {
  const { t } = useTranslation();

  return (
    <ImportStatus
      icon={IconAlertTriangle}
      color={colors.loss}
      title={t('csv.failed.title')}
      message={t(`csv.failed.${stage}`)}
      buttons={<Button label={t('common.actions.retry')} onPress={onRetry} />}
    />
  );
}
