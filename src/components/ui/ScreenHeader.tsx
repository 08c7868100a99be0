import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACK_ICONS = { back: IconArrowLeft, close: IconX };

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  backKind?: keyof typeof BACK_ICONS;
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backKind = 'back',
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        label={t(`common.actions.${backKind}`)}
        icon={BACK_ICONS[backKind]}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="figure" align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gap,
  },
  titles: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
