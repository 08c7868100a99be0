import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  icon?: Icon;
  trailing?: ReactNode;
}

export function SectionHeader({ title, icon: HeaderIcon, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {HeaderIcon && <HeaderIcon size={16} color={colors.text} />}
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
