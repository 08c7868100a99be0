import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, MAX_FONT_SCALE, spacing, typography } from '@/constants/theme';
import { useShowBets } from '@/hooks/analysis/useShowBets';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { BetCountLink } from './BetCountLink';
import type { PointValues } from './pointValues';

/** A longer figure is set smaller, so that the title stays readable. */
const MAX_LARGE_FIGURE_LENGTHS = { narrow: 7, regular: 12 };

/** Reserves a second line, so that details that wrap for only some points do not move the chart. */
const NARROW_HEIGHT = typography.largeFigure.lineHeight + 2 * typography.caption.lineHeight;

/** Shows the selected point above the chart, where no finger covers it, and opens its bets. */
export function ChartHeader({ values }: { values: PointValues }) {
  const { t } = useTranslation();
  const showBets = useShowBets();
  const isNarrow = useIsNarrowWindow();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxLargeFigureLength =
    MAX_LARGE_FIGURE_LENGTHS[isNarrow ? 'narrow' : 'regular'] / fontScale;
  const bets = t('common.betCount', { count: values.betCount });

  return (
    <Touchable
      label={t('analysis.showBets', { bets, title: values.scope.label })}
      onPress={() => showBets(values.scope)}
      style={[styles.header, isNarrow && { minHeight: NARROW_HEIGHT * fontScale }]}
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={1} style={styles.text}>
          {values.title}
        </AppText>
        <AppText
          variant={values.figure.length > maxLargeFigureLength ? 'heading' : 'largeFigure'}
          color={values.figureColor}
        >
          {values.figure}
        </AppText>
      </View>
      <View style={styles.detailsRow}>
        <AppText variant="caption" style={styles.text}>
          {values.details}
        </AppText>
        <BetCountLink betCount={values.betCount} />
      </View>
      {values.amounts !== undefined && (
        <View style={styles.detailsRow}>
          <AppText variant="caption">{values.amounts}</AppText>
          <AppText
            variant="caption"
            color={colors.info}
            align="right"
            numberOfLines={1}
            style={styles.text}
          >
            {values.hint}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: typography.largeFigure.lineHeight,
  },
  detailsRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
