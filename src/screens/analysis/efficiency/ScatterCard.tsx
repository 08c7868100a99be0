import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import { getReturnRateValues } from '@/components/analysis/pointValues';
import { ScatterChart } from '@/components/charts/ScatterChart';
import { LoadFailure } from '@/components/LoadFailure';
import { AppText } from '@/components/ui/AppText';
import { joinDetails } from '@/components/ui/joinDetails';
import { isAboveRateCap, RATE_CAPS } from '@/domain/charts/rateAxis';
import { createScatterAxes, type ScatterAxes } from '@/domain/charts/scatterLayout';
import { formatRaceLabel, getRaceLocation } from '@/domain/raceLabels';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { type EfficiencyViewReport, useRaceByKey } from '@/hooks/analysis/useAnalysisReports';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';

import { useDotSelection } from './useDotSelection';

const ScatterLegend = memo(function ScatterLegend({
  axes,
  races,
  wholeDayCount,
}: Pick<EfficiencyViewReport, 'races' | 'wholeDayCount'> & { axes: ScatterAxes }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="caption">{t(`analysis.efficiency.axis.${axes.xAxis.scaleType}`)}</AppText>
      {races.some((race) => isAboveRateCap(race, RATE_CAPS.scatter)) && (
        <CappedRateLegend rateCap={RATE_CAPS.scatter} />
      )}
      {wholeDayCount > 0 && (
        <AppText variant="caption" align="center">
          {t('analysis.efficiency.wholeDays', { count: wholeDayCount })}
        </AppText>
      )}
    </>
  );
});

export function ScatterCard({
  report: { races, latestTotals, latestRace, wholeDayCount },
}: {
  report: EfficiencyViewReport;
}) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const axes = useMemo(() => createScatterAxes(races, language), [races, language]);
  const { selectedRace, indexInDot, dotRaceCount, tapRace, selectAdjacentRace } = useDotSelection(
    axes,
    races,
    latestTotals,
  );
  const raceQuery = useRaceByKey(selectedRace.raceKey);
  const race = raceQuery.data ?? latestRace;

  if (raceQuery.isError) {
    return <LoadFailure onRetry={() => void raceQuery.refetch()} />;
  }
  return (
    <ChartCard
      values={{
        title: race.name[language],
        details: joinDetails([
          formatDate(race.date, 'compactYearMonthDay'),
          getRaceLocation(race, language) ?? false,
        ]),
        amounts: t('analysis.efficiency.amounts', formatTotals(selectedRace)),
        hint:
          dotRaceCount > 1
            ? t('analysis.efficiency.sharedDot', { position: indexInDot + 1, total: dotRaceCount })
            : undefined,
        scope: { label: formatRaceLabel(race, language), filter: { raceId: race.id } },
        ...getReturnRateValues(selectedRace),
      }}
      summary={t('analysis.efficiency.summary', {
        races: t('common.raceCount', { count: races.length }),
      })}
      onStep={selectAdjacentRace}
      legend={<ScatterLegend axes={axes} races={races} wholeDayCount={wholeDayCount} />}
    >
      {(size) => (
        <ScatterChart
          size={size}
          axes={axes}
          races={races}
          selectedRace={selectedRace}
          onTapRace={tapRace}
        />
      )}
    </ChartCard>
  );
}
