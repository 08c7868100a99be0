import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportView } from '@/components/analysis/ReportView';
import { TotalsTable } from '@/components/analysis/TotalsTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { compareGroups, sortByProfit } from '@/domain/analysis/ranking';
import type { Dimension } from '@/domain/breakdown/breakdown';
import { selectInsightGroup } from '@/domain/breakdown/groupImpact';
import type { BreakdownReport } from '@/domain/breakdown/raceStake';
import { calculateProfit } from '@/domain/totals';
import { useBreakdown } from '@/hooks/breakdown/useBreakdown';

import { BarCard } from './BarCard';
import { BreakdownInsight } from './BreakdownInsight';
import { useGroupLabels } from './useGroupLabels';

const BreakdownContent = memo(function BreakdownContent({ report }: { report: BreakdownReport }) {
  const { dimension, groups, excludedGroup } = report;
  const { t } = useTranslation();
  const { missingValue, getTitle } = useGroupLabels(dimension);
  const comparison = compareGroups(groups, calculateProfit);
  const hasLoss = groups.some((group) => calculateProfit(group) < 0);
  const sortedGroups = hasLoss ? sortByProfit(groups).reverse() : sortByProfit(groups);
  const defaultGroup =
    comparison.kind === 'different'
      ? selectInsightGroup(comparison.best, comparison.worst)
      : sortedGroups[0];

  return (
    <>
      {defaultGroup ? (
        <>
          <BarCard breakdown={report} defaultGroup={defaultGroup} />
          <BreakdownInsight breakdown={report} comparison={comparison} />
        </>
      ) : (
        <EmptyState
          icon={IconChartBar}
          title={t('breakdown.noGroups')}
          message={t(`breakdown.dimensions.${dimension}.source`)}
        />
      )}
      <TotalsTable
        groups={sortedGroups}
        describeGroup={({ value }) => ({ title: getTitle(value), filter: { [dimension]: value } })}
      />
      {excludedGroup && (
        <TotalsTable
          groups={[excludedGroup]}
          describeGroup={() => ({
            title: t('breakdown.excludedTitle', { missingValue }),
            filter: { [dimension]: null },
          })}
        />
      )}
    </>
  );
});

interface BreakdownViewProps {
  dimension: Dimension;
  isVisible: boolean;
}

/** The chart, the insight and the table of one dimension. */
export function BreakdownView({ dimension, isVisible }: BreakdownViewProps) {
  const query = useBreakdown(dimension, isVisible);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ReportView query={query} emptyIcon={IconChartBar} content={BreakdownContent} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});
