import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { rowStyles } from './rowStyles';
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
    <View style={rowStyles.text}>
      <AppText variant="heading" color={titleColor} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
    </View>
  );

  if (!onPress) {
    return (
      <View style={rowStyles.row}>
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
      style={rowStyles.row}
    >
      {leading}
      {text}
      {trailing ?? <IconChevronRight size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}
