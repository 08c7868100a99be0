import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ViewPager } from '@/components/analysis/ViewPager';
import { Screen } from '@/components/ui/Screen';
import { TabScrollView } from '@/components/ui/TabScrollView';

import { AnalysisHeader } from './AnalysisHeader';
import { BetTypesView } from './betTypes/BetTypesView';
import { CoursesView } from './courses/CoursesView';
import { EfficiencyView } from './efficiency/EfficiencyView';
import { HeatmapView } from './heatmap/HeatmapView';
import { ProfitView } from './profit/ProfitView';

const VIEW_KEYS = ['profit', 'betTypes', 'efficiency', 'courses', 'heatmap'] as const;

const VIEWS = {
  profit: memo(ProfitView),
  betTypes: memo(BetTypesView),
  efficiency: memo(EfficiencyView),
  courses: memo(CoursesView),
  heatmap: memo(HeatmapView),
};

export function AnalysisScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  return (
    <Screen>
      <AnalysisHeader />
      <ViewPager
        viewKeys={VIEW_KEYS}
        getTitle={(viewKey) => t(`analysis.views.${viewKey}`)}
        renderView={(viewKey, isSelected) => {
          const AnalysisView = VIEWS[viewKey];
          return (
            <TabScrollView>
              <AnalysisView isVisible={isFocused && isSelected} />
            </TabScrollView>
          );
        }}
      />
    </Screen>
  );
}
