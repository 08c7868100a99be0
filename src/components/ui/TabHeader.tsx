import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string | ReactElement;
  trailing?: ReactNode;
}

/** The header of a tab screen. */
export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      {typeof title === 'string' ? (
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      ) : (
        title
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.gap,
  },
});
