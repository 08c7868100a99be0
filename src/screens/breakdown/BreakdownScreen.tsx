import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useTranslation } from 'react-i18next';

import { ViewPager } from '@/components/analysis/ViewPager';
import { ActiveFilterChips } from '@/components/filter/ActiveFilterChips';
import { FilterButton } from '@/components/filter/FilterButton';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { DIMENSIONS } from '@/domain/breakdown/breakdown';
import type { RootScreenProps } from '@/navigation/routes';

import { BreakdownView } from './BreakdownView';

export function BreakdownScreen({ navigation }: RootScreenProps<'Breakdown'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('breakdown.title')} onBack={() => navigation.goBack()} />
      <ActiveFilterChips>
        <PeriodSelector icon={IconCalendar} />
        <FilterButton shape="chip" />
      </ActiveFilterChips>
      <ViewPager
        viewKeys={DIMENSIONS}
        getTitle={(dimension) => t(`breakdown.dimensions.${dimension}.title`)}
        tabGap={spacing.card}
        renderView={(dimension, isSelected) => (
          <BreakdownView dimension={dimension} isVisible={isSelected} />
        )}
      />
    </Screen>
  );
}
