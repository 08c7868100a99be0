import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import { getReturnRateValues } from '@/components/analysis/pointValues';
import { ColorSample, LegendItem } from '@/components/charts/LegendItem';
import { RADAR_COLORS, RadarChart } from '@/components/charts/RadarChart';
import { usePointSelection } from '@/components/charts/usePointSelection';
import type { BetTypeReport } from '@/database/analysisReports';
import { findRadarScale, MAX_HIT_RATE } from '@/domain/charts/radarLayout';
import { isAboveRateCap, RATE_CAPS } from '@/domain/charts/rateAxis';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';

const CHART_HEIGHT = 256;

export function RadarCard({ report: { betTypes, largestResultType } }: { report: BetTypeReport }) {
  const { t } = useTranslation();
  const { formatTotals } = useAnalysisLabels();
  const selection = usePointSelection(betTypes, ({ betType }) => betType, largestResultType);
  const { betType } = selection.item;
  const title = t(`common.betTypes.${betType}`);

  return (
    <ChartCard
      values={{
        title,
        details: t('analysis.betTypes.details', formatTotals(selection.item)),
        scope: { label: title, filter: { betType } },
        ...getReturnRateValues(selection.item),
      }}
      summary={t('analysis.betTypes.summary', { count: betTypes.length })}
      onStep={selection.selectAdjacentItem}
      chartHeight={CHART_HEIGHT}
      legend={
        <>
          <LegendItem
            label={t('analysis.betTypes.returnRateScale', {
              maxRate: findRadarScale(betTypes).maxRate,
            })}
          >
            <ColorSample color={RADAR_COLORS.returnRate} />
          </LegendItem>
          <LegendItem label={t('analysis.betTypes.hitRateScale', { maxRate: MAX_HIT_RATE })}>
            <ColorSample color={RADAR_COLORS.hitRate} />
          </LegendItem>
          {betTypes.some((group) => isAboveRateCap(group, RATE_CAPS.radar)) && (
            <CappedRateLegend rateCap={RATE_CAPS.radar} color={RADAR_COLORS.returnRate} />
          )}
        </>
      }
    >
      {(size) => <RadarChart size={size} betTypes={betTypes} selection={selection} />}
    </ChartCard>
  );
}
