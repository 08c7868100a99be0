import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { getCoveredYears, MASTER_DATA_VERSION } from '@/domain/masterData';

export function MasterDataRow() {
  const { t } = useTranslation();
  const coverage = useMemo(
    () => ({ central: getCoveredYears('central'), local: getCoveredYears('local') }),
    [],
  );

  return (
    <ListRow
      title={t('account.settings.masterData')}
      subtitle={t('account.settings.coverage', coverage)}
      leading={<IconBadge icon={IconCalendar} color={colors.warning} />}
      trailing={<AppText variant="label">{MASTER_DATA_VERSION}</AppText>}
    />
  );
}
