import { type ReactNode, useMemo, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import type { Size } from '@/domain/charts/geometry';

interface ChartFrameProps extends Omit<ViewProps, 'children' | 'style' | 'onLayout'> {
  height: number;
  children: (size: Size) => ReactNode;
}

// Reanimated skips this animation when the system setting reduces motion.
const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

/** Measures the available width, then fades in the chart that children draws at that size. */
export function ChartFrame({ height, children, ...viewProps }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const size = useMemo(() => ({ width, height }), [width, height]);

  return (
    <View
      style={{ height }}
      // react-native-svg truncates a fractional width, which would clip the right edge.
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
      {...viewProps}
    >
      {width > 0 && <Animated.View entering={FADE_IN}>{children(size)}</Animated.View>}
    </View>
  );
}
