import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PeriodChips } from '@/components/period/PeriodChips';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { AppText } from '@/components/ui/AppText';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The window width at which the period chips fit in one row, at the default text size. */
const MIN_CHIP_WINDOW_WIDTH = 350;

/** The title and the period. A menu replaces chips that would wrap and push the chart down. */
export function AnalysisHeader() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { period } = usePeriod();
  const { width, fontScale } = useWindowDimensions();
  const title = t('common.tabs.Analysis');

  if (width < MIN_CHIP_WINDOW_WIDTH * fontScale) {
    return (
      <TabHeader
        title={title}
        trailing={
          <View style={styles.selector}>
            <PeriodSelector />
          </View>
        }
      />
    );
  }
  return (
    <>
      <TabHeader
        title={title}
        trailing={
          period.kind === 'custom' && (
            <AppText variant="caption" align="right" style={styles.dateRange}>
              {formatDateRange(period.dateRange)}
            </AppText>
          )
        }
      />
      <View style={styles.chips}>
        <PeriodChips />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1, alignItems: 'flex-end' },
  dateRange: { flexShrink: 1 },
  chips: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
