import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFileSearch from '@tabler/icons-react-native/IconFileSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { ImportStatus } from '@/screens/import/ImportStatus';

const STAGE_ICONS = { reading: IconFileSearch, importing: IconFileImport };

interface ImportProgressProps {
  stage: keyof typeof STAGE_ICONS;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ImportProgress({ stage, progress, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  const title = t(`csv.progress.${stage}.title`);
  const percentage = Math.round(progress * 100);

  return (
    <ImportStatus
      icon={STAGE_ICONS[stage]}
      color={colors.info}
      title={title}
      message={t(`csv.progress.${stage}.message`)}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
        <AppText
          variant="label"
          align="right"
          style={styles.percentage}
        >{`${percentage}%`}</AppText>
      </View>
      {/* In the card and not at the bottom, so that a double tap on Import cannot cancel it. */}
      <Button label={t('common.actions.cancel')} variant="secondary" onPress={onCancel} />
    </ImportStatus>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.gap },
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.chip },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
  percentage: { minWidth: sizes.touchTarget },
});
