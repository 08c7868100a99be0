import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to title and subtitle. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isDisabled,
}: ListRowProps) {
  const text = (
    <View style={styles.text}>
      <AppText variant="heading" color={titleColor} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {leading}
        {text}
        {trailing}
      </View>
    );
  }

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.row}
    >
      {leading}
      {text}
      {trailing ?? <IconChevronRight size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
