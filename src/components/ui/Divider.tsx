import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

/** A horizontal rule. With isInset, it is indented by the card padding on both sides. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.card },
});
