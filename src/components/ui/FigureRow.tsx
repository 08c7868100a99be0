import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { AppText } from './AppText';

interface Figure {
  label: string;
  value: string;
  color?: string;
}

/** Labelled figures side by side. One that does not fit moves to the next row, and never truncates. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const variant = useIsNarrowWindow() ? 'smallFigure' : 'figure';

  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant={variant} color={color}>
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
});
