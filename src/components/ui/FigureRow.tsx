import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface Figure {
  label: string;
  value: string;
  color?: string;
}

type FigureLayout = 'regular' | 'small' | 'stacked';

/** Labelled figures side by side. When too wide they shrink, then stack, but never truncate. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  // New values start again from the regular layout.
  return <FittedFigures key={figures.map(({ value }) => value).join()} figures={figures} />;
}

function FittedFigures({ figures }: { figures: Figure[] }) {
  const [layout, setLayout] = useState<FigureLayout>('regular');
  const isStacked = layout === 'stacked';

  function handleFigureLayout(event: LayoutChangeEvent) {
    const hasWrapped = event.nativeEvent.layout.y > 0;
    if (hasWrapped) {
      setLayout(layout === 'regular' ? 'small' : 'stacked');
    }
  }

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          onLayout={handleFigureLayout}
          style={isStacked ? styles.stackedFigure : styles.figure}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText variant={layout === 'regular' ? 'figure' : 'smallFigure'} color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  figure: { gap: 2 },
  stack: { gap: 6 },
  stackedFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
