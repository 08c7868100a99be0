import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { ViewTabBar } from '@/components/analysis/ViewTabBar';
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
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(0);
  const routes = DIMENSIONS.map((key) => ({ key, title: t(`breakdown.dimensions.${key}.title`) }));

  return (
    <Screen>
      <ScreenHeader title={t('breakdown.title')} onBack={() => navigation.goBack()} />
      <ActiveFilterChips>
        <PeriodSelector icon={IconCalendar} />
        <FilterButton shape="chip" />
      </ActiveFilterChips>
      <TabView
        lazy
        animationEnabled={!isMotionReduced}
        navigationState={{ index, routes }}
        onIndexChange={setIndex}
        renderTabBar={({ position, jumpTo }) => (
          <ViewTabBar
            tabs={routes}
            selectedIndex={index}
            position={position}
            onSelect={jumpTo}
            gap={spacing.card}
          />
        )}
        renderScene={({ route }) => (
          <BreakdownView dimension={route.key} isVisible={route.key === DIMENSIONS[index]} />
        )}
      />
    </Screen>
  );
}
