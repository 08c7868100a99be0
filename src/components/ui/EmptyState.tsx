import type { Icon } from '@tabler/icons-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useIsVeryNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';

const BADGE_SIZE = 132;
/** Keeps the first action above the tab bar on a short screen. */
const SHORT_SCREEN_BADGE_SIZE = 64;
const MAX_SHORT_SCREEN_HEIGHT = 640;

interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  color?: string;
  title: string;
  message: string;
}

/** A card for an empty, finished or failed state. Its children are the next actions. */
export function EmptyState({
  icon: StateIcon,
  color = colors.accent,
  title,
  message,
  children,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const badgeSize = height > MAX_SHORT_SCREEN_HEIGHT ? BADGE_SIZE : SHORT_SCREEN_BADGE_SIZE;

  return (
    <Card style={styles.card}>
      <View style={[styles.summary, isVeryNarrow && styles.wideSummary]}>
        <Badge color={color} size={badgeSize} tintOpacity={0.06}>
          <Badge color={color} size={badgeSize * 0.79} tintOpacity={0.1}>
            <StateIcon size={badgeSize * 0.38} color={color} />
          </Badge>
        </Badge>
        <AppText role="heading" variant={isVeryNarrow ? 'heading' : 'subtitle'} align="center">
          {title}
        </AppText>
        <AppText color={colors.secondaryText} align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 22, padding: spacing.lg },
  summary: { alignItems: 'center', gap: 6 },
  // Fits the 14 characters of a Japanese line at 320 pt and 130%.
  wideSummary: { marginHorizontal: -spacing.gap },
  actions: { gap: 10 },
});
