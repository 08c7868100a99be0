import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';

/** The bet count of a figure, with a chevron. Its parent is the control that opens the bets. */
export function BetCountLink({ betCount }: { betCount: number }) {
  const { t } = useTranslation();

  return (
    <View style={styles.link}>
      <AppText variant="caption" color={colors.text}>
        {t('common.betCount', { count: betCount })}
      </AppText>
      <IconChevronRight size={14} color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
});
