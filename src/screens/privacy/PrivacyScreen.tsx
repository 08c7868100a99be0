import IconBug from '@tabler/icons-react-native/IconBug';
import IconCloud from '@tabler/icons-react-native/IconCloud';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InfoCard } from '@/components/InfoCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import type { RootScreenProps } from '@/navigation/routes';

const TOPICS = [
  { key: 'phone', icon: IconDeviceMobile, color: colors.profit },
  { key: 'backups', icon: IconCloud, color: colors.grade1 },
  { key: 'server', icon: IconFingerprint, color: colors.info },
  { key: 'crashReports', icon: IconBug, color: colors.warning },
  { key: 'csvFiles', icon: IconFileText, color: colors.text },
  { key: 'deletion', icon: IconTrash, color: colors.loss },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;

  return (
    <Screen>
      <ScreenHeader title={t('account.privacy.title')} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="subtitle">
            {t('account.privacy.summary')}
          </AppText>
          <AppText color={colors.secondaryText}>{t('account.privacy.introduction')}</AppText>
        </View>
        {TOPICS.map(({ key, icon, color }) => (
          <InfoCard
            key={key}
            icon={icon}
            color={color}
            title={t(`account.privacy.topics.${key}.title`)}
            text={t(`account.privacy.topics.${key}.text`)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  introduction: { gap: spacing.xs, padding: spacing.xs },
});
