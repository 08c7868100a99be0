import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { Point, Size } from '@/domain/charts/geometry';

import { ChartDragContext } from './ChartDragContext';

interface ChartTouchAreaProps extends PropsWithChildren {
  size: Size;
  /** The memoized axes and series. Children are drawn above it in a separate SVG. */
  staticLayer: ReactNode;
  onTouch: (point: Point) => void;
  isDraggable?: boolean;
}

/** A touch that moves before this duration swipes the pager or scrolls the page instead. */
const HOLD_DURATION_MS = 200;
const MAX_TAP_DISTANCE = 10;

/** Reports the position of a tap or drag. Victory's own touch events are unreliable on Android. */
export function ChartTouchArea({
  size,
  staticLayer,
  onTouch,
  isDraggable = false,
  children,
}: ChartTouchAreaProps) {
  const setIsDragging = use(ChartDragContext);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(onTouch);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isDraggable)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart((point) => {
      setIsDragging?.(true);
      onTouch(point);
    })
    .onUpdate(onTouch)
    .onEnd(() => setIsDragging?.(false));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false}>
        <View style={styles.layers}>
          {staticLayer}
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {children}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { pointerEvents: 'none' },
});
