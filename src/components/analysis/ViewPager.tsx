import { type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { ChartDragContext } from '@/components/charts/ChartDragContext';

import { ViewTabBar } from './ViewTabBar';

interface ViewPagerProps<Key> {
  viewKeys: readonly Key[];
  getTitle: (viewKey: Key) => string;
  /** The least distance between two tabs. */
  tabGap?: number;
  renderView: (viewKey: Key, isSelected: boolean) => ReactNode;
}

/** Swipeable views below their tabs. A view mounts when it is first opened, and stays mounted. */
export function ViewPager<Key extends string>({
  viewKeys,
  getTitle,
  tabGap,
  renderView,
}: ViewPagerProps<Key>) {
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(0);
  const [isDraggingChart, setIsDraggingChart] = useState(false);
  const routes = viewKeys.map((key) => ({ key, title: getTitle(key) }));

  return (
    <ChartDragContext value={setIsDraggingChart}>
      <TabView
        lazy
        swipeEnabled={!isDraggingChart}
        animationEnabled={!isMotionReduced}
        navigationState={{ index, routes }}
        onIndexChange={setIndex}
        renderTabBar={({ position, jumpTo }) => (
          <ViewTabBar
            tabs={routes}
            selectedIndex={index}
            position={position}
            onSelect={jumpTo}
            gap={tabGap}
          />
        )}
        renderScene={({ route }) => renderView(route.key, route.key === viewKeys[index])}
      />
    </ChartDragContext>
  );
}
