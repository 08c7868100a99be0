import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/session/useSession';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('account.signOut.action')}
        subtitle={t('account.signOut.summary')}
        leading={<IconBadge icon={IconLogout} />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmButton={{ label: t('account.signOut.action'), onPress: signOut }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
