import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Size } from '@/domain/charts/geometry';

import { ChartHeader } from './ChartHeader';
import type { PointValues } from './pointValues';

interface ChartCardProps {
  values: PointValues;
  /** The accessibility label of the chart. */
  summary: string;
  /** Called with 1 or -1 when a screen reader steps through the points. */
  onStep: (indexOffset: number) => void;
  chartHeight?: number;
  legend?: ReactNode;
  /** Controls below the legend. */
  footer?: ReactNode;
  children: (size: Size) => ReactNode;
}

const DEFAULT_CHART_HEIGHT = 236;

/** Keeps the header and the whole chart above the tab bar on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.33;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ChartCard({
  values,
  summary,
  onStep,
  chartHeight = DEFAULT_CHART_HEIGHT,
  legend,
  footer,
  children,
}: ChartCardProps) {
  const { title, figure, details, amounts } = values;
  const maxHeight = Math.floor(useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <Card style={styles.card}>
      <ChartHeader values={values} />
      <ChartFrame
        height={Math.min(chartHeight, maxHeight)}
        accessible
        // Unlike this role, role="slider" does not make a view adjustable on iOS.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={[title, figure, details, amounts].filter(Boolean).join(', ')}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        {children}
      </ChartFrame>
      {legend !== undefined && <View style={styles.legend}>{legend}</View>}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.card,
  },
});
