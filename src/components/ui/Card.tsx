import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
