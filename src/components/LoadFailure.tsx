import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const title = t('common.loadFailed.title');
  useAnnouncement(title);

  return (
    <EmptyState
      icon={IconAlertTriangle}
      color={colors.loss}
      title={title}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
