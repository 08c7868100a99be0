import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { ViewTabBar } from '@/components/analysis/ViewTabBar';
import { ChartDragContext } from '@/components/charts/ChartDragContext';
import { Screen } from '@/components/ui/Screen';
import { TabScrollView } from '@/components/ui/TabScrollView';

import { AnalysisHeader } from './AnalysisHeader';
import { BetTypesView } from './betTypes/BetTypesView';
import { CoursesView } from './courses/CoursesView';
import { EfficiencyView } from './efficiency/EfficiencyView';
import { HeatmapView } from './heatmap/HeatmapView';
import { ProfitView } from './profit/ProfitView';

const VIEWS = [
  { key: 'profit', Scene: memo(ProfitView) },
  { key: 'betTypes', Scene: memo(BetTypesView) },
  { key: 'efficiency', Scene: memo(EfficiencyView) },
  { key: 'courses', Scene: memo(CoursesView) },
  { key: 'heatmap', Scene: memo(HeatmapView) },
] as const;

export function AnalysisScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(0);
  const [isDraggingChart, setIsDraggingChart] = useState(false);
  const routes = VIEWS.map((view) => ({ ...view, title: t(`analysis.views.${view.key}`) }));

  return (
    <Screen>
      <AnalysisHeader />
      <ChartDragContext value={setIsDraggingChart}>
        <TabView
          lazy
          swipeEnabled={!isDraggingChart}
          animationEnabled={!isMotionReduced}
          navigationState={{ index, routes }}
          onIndexChange={setIndex}
          renderTabBar={({ position, jumpTo }) => (
            <ViewTabBar tabs={routes} selectedIndex={index} position={position} onSelect={jumpTo} />
          )}
          renderScene={({ route }) => (
            <TabScrollView>
              <route.Scene isVisible={isFocused && route === routes[index]} />
            </TabScrollView>
          )}
        />
      </ChartDragContext>
    </Screen>
  );
}
