import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** The layout of a row in a ListCard or CardSegment: a badge, then text that fills the width. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
