import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('csv.title')} backKind="close" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
