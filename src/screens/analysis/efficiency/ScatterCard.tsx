import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScatterChart } from '@/components/charts/ScatterChart';
import { useSelection } from '@/components/charts/useSelection';
import { LoadFailure } from '@/components/LoadFailure';
import { AppText } from '@/components/ui/AppText';
import type { EfficiencyReport } from '@/database/analysisReports';
import { isAboveRateAxis } from '@/domain/charts/rateAxis';
import { needsLogStakeAxis } from '@/domain/charts/scatterLayout';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useRaceByKey } from '@/hooks/analysis/useAnalysisReports';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';
import { ChartCard } from '@/screens/analysis/ChartCard';
import { getReturnRateValues } from '@/screens/analysis/pointValues';

const ScatterLegend = memo(function ScatterLegend({ races }: Pick<EfficiencyReport, 'races'>) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="caption">
        {t(`analysis.efficiency.${needsLogStakeAxis(races) ? 'logAxis' : 'linearAxis'}`)}
      </AppText>
      {races.some(isAboveRateAxis) && <CappedRateLegend />}
    </>
  );
});

export function ScatterCard({
  report: { races, latestTotals, latestRace },
}: {
  report: EfficiencyReport;
}) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  // Details that wrapped for only some races would move the chart between taps.
  const detailSeparator = useIsNarrowWindow() ? '\n' : ' · ';
  const selection = useSelection(races, ({ raceKey }) => raceKey, latestTotals);
  const raceQuery = useRaceByKey(selection.item.raceKey);
  const race = raceQuery.data ?? latestRace;

  if (raceQuery.isError) {
    return <LoadFailure onRetry={() => void raceQuery.refetch()} />;
  }
  return (
    <ChartCard
      values={{
        title: race.name[language],
        details: [
          formatDate(race.date, 'yearMonthDay'),
          t('analysis.efficiency.amounts', formatTotals(selection.item)),
        ].join(detailSeparator),
        scope: { label: race.name[language], filter: { raceId: race.id } },
        ...getReturnRateValues(selection.item),
      }}
      summary={t('analysis.efficiency.summary', {
        races: t('common.raceCount', { count: races.length }),
      })}
      onStep={selection.selectAdjacentItem}
      legend={<ScatterLegend races={races} />}
    >
      {(size) => <ScatterChart size={size} races={races} selection={selection} />}
    </ChartCard>
  );
}
