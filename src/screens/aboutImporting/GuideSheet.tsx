import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radii, spacing } from '@/constants/theme';

import type { Guide } from './guides';

const STEP_NUMBERS = [1, 2, 3] as const;
const STEP_BADGE_SIZE = 28;

interface GuideSheetProps {
  guide: Guide;
  isOpen: boolean;
  onClose: () => void;
}

/** The steps by which the user gets a file from one source. */
export function GuideSheet({ guide: { key, color }, isOpen, onClose }: GuideSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={t(`aboutImporting.guides.${key}.title`)} onClose={onClose}>
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} accessible style={styles.step}>
          <Badge color={color} size={STEP_BADGE_SIZE}>
            <AppText variant="label" color={color} allowFontScaling={false}>
              {stepNumber}
            </AppText>
          </Badge>
          <AppText style={styles.stepText}>
            {t(`aboutImporting.guides.${key}.step${stepNumber}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.tip}>
        <AppText color={colors.secondaryText}>{t(`aboutImporting.guides.${key}.tip`)}</AppText>
      </View>
      <Button label={t('common.actions.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.gap },
  stepText: { flex: 1, paddingTop: spacing.xs },
  tip: {
    marginVertical: spacing.xs,
    padding: spacing.gap,
    borderRadius: radii.tile,
    backgroundColor: colors.chip,
  },
});
