import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { getCoveredYears, MASTER_DATA_VERSION } from '@/domain/masterData';
import { FIXTURE_YEAR, RACE_CARD_YEARS } from '@/domain/raceCards';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

export function MasterDataRow() {
  const { t } = useTranslation();
  const coveredYears = useMemo(
    () => ({ central: getCoveredYears('central'), local: getCoveredYears('local') }),
    [],
  );
  const coverageLines = [
    t('account.settings.coverage.central', { ...coveredYears.central }),
    t('account.settings.coverage.local', { ...coveredYears.local }),
    t('account.settings.coverage.cards', { ...RACE_CARD_YEARS }),
    t('account.settings.coverage.fixtures', { year: FIXTURE_YEAR }),
  ];
  const isNarrow = useIsNarrowWindow();

  return (
    <ListRow
      title={t('account.settings.masterData')}
      subtitle={(isNarrow ? [MASTER_DATA_VERSION, ...coverageLines] : coverageLines).join('\n')}
      leading={<IconBadge icon={IconCalendar} color={colors.warning} />}
      trailing={!isNarrow && <AppText variant="label">{MASTER_DATA_VERSION}</AppText>}
    />
  );
}
