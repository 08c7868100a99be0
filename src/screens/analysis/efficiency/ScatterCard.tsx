import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import { getReturnRateValues } from '@/components/analysis/pointValues';
import { ScatterChart } from '@/components/charts/ScatterChart';
import { LoadFailure } from '@/components/LoadFailure';
import { AppText } from '@/components/ui/AppText';
import type { EfficiencyReport } from '@/database/analysisReports';
import { isAboveRateCap, RATE_CAPS } from '@/domain/charts/rateAxis';
import { createScatterAxes, type ScatterAxes } from '@/domain/charts/scatterLayout';
import { formatRaceLabel } from '@/domain/raceLabels';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useRaceByKey } from '@/hooks/analysis/useAnalysisReports';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';

import { useDotSelection } from './useDotSelection';

const ScatterLegend = memo(function ScatterLegend({
  axes,
  races,
}: Pick<EfficiencyReport, 'races'> & { axes: ScatterAxes }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="caption">{t(`analysis.efficiency.axis.${axes.xAxis.scaleType}`)}</AppText>
      {races.some((race) => isAboveRateCap(race, RATE_CAPS.scatter)) && (
        <CappedRateLegend rateCap={RATE_CAPS.scatter} />
      )}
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
  const axes = useMemo(() => createScatterAxes(races, language), [races, language]);
  const { selectedRace, indexInDot, dotRaceCount, tapRace, selectAdjacentRace } = useDotSelection(
    axes,
    races,
    latestTotals,
  );
  const raceQuery = useRaceByKey(selectedRace.raceKey);
  const race = raceQuery.data ?? latestRace;
  const title = formatRaceLabel(race, language);

  if (raceQuery.isError) {
    return <LoadFailure onRetry={() => void raceQuery.refetch()} />;
  }
  return (
    <ChartCard
      values={{
        title,
        details: t('analysis.efficiency.details', {
          date: formatDate(race.date, 'compactYearMonthDay'),
          ...formatTotals(selectedRace),
        }),
        note:
          dotRaceCount > 1
            ? t('analysis.efficiency.sharedDot', { position: indexInDot + 1, total: dotRaceCount })
            : t('analysis.efficiency.singleDot'),
        scope: { label: title, filter: { raceId: race.id } },
        ...getReturnRateValues(selectedRace),
      }}
      summary={t('analysis.efficiency.summary', {
        races: t('common.raceCount', { count: races.length }),
      })}
      onStep={selectAdjacentRace}
      legend={<ScatterLegend axes={axes} races={races} />}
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
