import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActiveFilterChips } from '@/components/filter/ActiveFilterChips';
import { FilterButton } from '@/components/filter/FilterButton';
import { PeriodChips } from '@/components/period/PeriodChips';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** The window width at which the period chips fit in one row, at the default text size. */
const MIN_CHIP_WINDOW_WIDTH = 390;
/** The window width at which the label of Breakdown fits beside the title, at that size. */
const MIN_LABEL_WINDOW_WIDTH = 320;

/** The title, the period and the filter. A menu replaces period chips that would wrap. */
export function AnalysisHeader() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const navigation = useRootNavigation();
  const { period } = usePeriod();
  const { width, fontScale } = useWindowDimensions();
  const hasPeriodChips = width >= MIN_CHIP_WINDOW_WIDTH * fontScale;
  const hasBreakdownLabel = width >= MIN_LABEL_WINDOW_WIDTH * fontScale;
  const openBreakdown = () => navigation.navigate('Breakdown');

  return (
    <>
      <TabHeader
        title={t('common.tabs.Analysis')}
        trailing={
          <View style={styles.actions}>
            {hasBreakdownLabel ? (
              <Chip
                label={t('breakdown.title')}
                leadingIcon={hasPeriodChips ? IconChartBar : undefined}
                onPress={openBreakdown}
                style={styles.breakdown}
              />
            ) : (
              <IconButton
                icon={IconChartBar}
                label={t('breakdown.title')}
                onPress={openBreakdown}
              />
            )}
            <FilterButton />
          </View>
        }
      />
      {hasPeriodChips && (
        <View style={styles.chips}>
          <PeriodChips />
          {period.kind === 'custom' && (
            <AppText variant="caption" align="right">
              {formatDateRange(period.dateRange)}
            </AppText>
          )}
        </View>
      )}
      <ActiveFilterChips>{!hasPeriodChips && <PeriodSelector />}</ActiveFilterChips>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  breakdown: { flexShrink: 1 },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: 6 },
});
