import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { applyOpacity, colors, opacities, spacing } from '@/constants/theme';

const TAG_COLORS = { pending: colors.warning, refunded: colors.info };

/** Distinguishes a pending or refunded bet from a lost one, which also has a payout of 0. */
export function ResultTag({ result }: { result: keyof typeof TAG_COLORS }) {
  const { t } = useTranslation();
  const color = TAG_COLORS[result];

  return (
    <AppText
      variant="tabLabel"
      color={color}
      style={[styles.tag, { backgroundColor: applyOpacity(color, opacities.tint) }]}
    >
      {t(`common.results.${result}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 2, overflow: 'hidden', borderRadius: 10 },
});
