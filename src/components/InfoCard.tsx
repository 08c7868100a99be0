import type { Icon } from '@tabler/icons-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './ui/AppText';
import { Card } from './ui/Card';
import { IconBadge } from './ui/IconBadge';

interface InfoCardProps extends PropsWithChildren {
  icon: Icon;
  color: string;
  title: string;
  text: string;
}

/** A paragraph under an icon and a heading. */
export function InfoCard({ icon, color, title, text, children }: InfoCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} color={color} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color={colors.secondaryText}>{text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
