import IconHorseshoe from '@tabler/icons-react-native/IconHorseshoe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

/** The logo. Every dimension is proportional to fontSize. */
export function Wordmark({ fontSize }: { fontSize: number }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.wordmark, { gap: fontSize * 0.3 }]}>
      <IconHorseshoe size={fontSize * 1.4} color={colors.accent} />
      <AppText
        role="heading"
        variant="title"
        allowFontScaling={false}
        style={[
          styles.name,
          { fontSize, lineHeight: fontSize * 1.4, letterSpacing: fontSize * 0.1 },
        ]}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center' },
  name: { textTransform: 'uppercase' },
});
