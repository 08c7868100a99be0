import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/constants/theme';

export function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption">{label}</AppText>
    </View>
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
