import { useTranslation } from 'react-i18next';

import { LegendItem } from '@/components/charts/LegendItem';
import { RADAR_COLORS, RadarChart } from '@/components/charts/RadarChart';
import { useSelection } from '@/components/charts/useSelection';
import type { BetTypeReport } from '@/database/analysisReports';
import { MAX_HIT_RATE, MAX_RADAR_RETURN_RATE } from '@/domain/charts/radarLayout';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { ChartCard } from '@/screens/analysis/ChartCard';
import { getReturnRateValues } from '@/screens/analysis/pointValues';

export function RadarCard({ report: { betTypes, largestResultType } }: { report: BetTypeReport }) {
  const { t } = useTranslation();
  const { formatTotals } = useAnalysisLabels();
  const selection = useSelection(betTypes, ({ betType }) => betType, largestResultType);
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
      legend={
        <>
          <LegendItem
            color={RADAR_COLORS.returnRate}
            label={t('analysis.betTypes.returnRateScale', { maxRate: MAX_RADAR_RETURN_RATE })}
          />
          <LegendItem
            color={RADAR_COLORS.hitRate}
            label={t('analysis.betTypes.hitRateScale', { maxRate: MAX_HIT_RATE })}
          />
        </>
      }
    >
      {(size) => <RadarChart size={size} betTypes={betTypes} selection={selection} />}
    </ChartCard>
  );
}
