import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardGuard } from '@/hooks/ui/useDiscardGuard';

export function DiscardSheet({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      title={t('entry.discard.title')}
      message={t('entry.discard.message')}
      confirmButton={{
        variant: 'danger',
        label: t('entry.discard.confirm'),
        onPress: guard.discardChanges,
      }}
      secondaryButton={{ label: t('entry.discard.cancel'), onPress: guard.keepEditing }}
      onClose={guard.keepEditing}
    />
  );
}
