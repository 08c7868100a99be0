import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/constants/theme';

const LINE_SAMPLE_SIZE = { width: 16, height: 2 };

/** A label after the sample of the chart's mark that it names. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export function ColorSample({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

export function LineSample(strokeProps: { stroke: string; strokeDasharray?: string }) {
  return (
    <Svg {...LINE_SAMPLE_SIZE}>
      <Line x1={1} x2={15} y1={1} y2={1} strokeWidth={2} strokeLinecap="round" {...strokeProps} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: {
    width: 11,
    height: 11,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.pill,
  },
});
