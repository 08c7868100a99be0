import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface Figure {
  label: string;
  value: string;
  color?: string;
}

/** Labelled figures side by side. They wrap when too wide, so an amount is never truncated. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="figure" color={color}>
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
