import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import { usePointSelection } from '@/components/charts/usePointSelection';
import { AppText } from '@/components/ui/AppText';
import { colors, getProfitColor } from '@/constants/theme';
import { findProfitCap } from '@/domain/breakdown/barLayout';
import type { BreakdownGroup } from '@/domain/breakdown/breakdown';
import { type BreakdownReport, calculateRaceStake } from '@/domain/breakdown/raceStake';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BarChart } from './BarChart';
import { useGroupLabels } from './useGroupLabels';

const CHART_HEIGHT = 200;

interface BarCardProps {
  breakdown: BreakdownReport;
  /** The group that is selected until the user taps another. */
  defaultGroup: BreakdownGroup;
}

export function BarCard({ breakdown, defaultGroup }: BarCardProps) {
  const { dimension, groups, excludedGroup, wholeDays } = breakdown;
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const { missingValue, getTitle, getAxisLabel } = useGroupLabels(dimension);
  const selection = usePointSelection(groups, ({ value }) => value, defaultGroup);
  const group = selection.item;
  const title = getTitle(group.value);
  const labels = groups.map(({ value }) => getAxisLabel(value));
  const hasCappedBar = findProfitCap(groups.map(calculateProfit)) !== null;
  const wholeDayCount = wholeDays.reduce((sum, { dayCount }) => sum + dayCount, 0);
  const raceStake = calculateRaceStake([group], wholeDays);
  const details = raceStake
    ? t('breakdown.details', {
        stakePerRace: formatYen(raceStake.stakePerRaceYen),
        races: t('common.raceCount', { count: raceStake.raceCount }),
      })
    : t('breakdown.wholeDayDetails', { count: group.raceCount, stake: formatYen(group.stakeYen) });

  const legend = (
    <>
      {hasCappedBar && (
        <AppText variant="caption" color={colors.profit}>
          {t('breakdown.cappedBar')}
        </AppText>
      )}
      {excludedGroup && (
        <AppText variant="caption" align="center">
          {t('breakdown.exclusion', { bets: formatTotals(excludedGroup).bets, missingValue })}
        </AppText>
      )}
      {wholeDayCount > 0 && (
        <AppText variant="caption" align="center">
          {t('breakdown.wholeDayExclusion', { count: wholeDayCount })}
        </AppText>
      )}
    </>
  );

  return (
    <ChartCard
      values={{
        title,
        details,
        figure: formatTotals(group).profit,
        figureColor: getProfitColor(calculateProfit(group)),
        betCount: group.betCount,
        scope: { label: title, filter: { [dimension]: group.value } },
      }}
      summary={t('breakdown.summary', {
        title: t(`breakdown.dimensions.${dimension}.title`),
        count: groups.length,
      })}
      onStep={selection.selectAdjacentItem}
      chartHeight={CHART_HEIGHT}
      legend={hasCappedBar || excludedGroup || wholeDayCount > 0 ? legend : undefined}
    >
      {(size) => <BarChart size={size} groups={groups} labels={labels} selection={selection} />}
    </ChartCard>
  );
}
