import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, opacities, radii, sizes } from '@/constants/theme';

interface BadgeProps extends PropsWithChildren {
  /** A `#RRGGBB` colour, of which the background is a tint. */
  color: string;
  size?: number;
  tintOpacity?: number;
}

export function Badge({
  color,
  size = sizes.badge,
  tintOpacity = opacities.tint,
  children,
}: BadgeProps) {
  const backgroundColor = applyOpacity(color, tintOpacity);

  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
