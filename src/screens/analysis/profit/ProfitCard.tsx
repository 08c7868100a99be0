import { useTranslation } from 'react-i18next';

import { ProfitChart } from '@/components/charts/ProfitChart';
import { useSelection } from '@/components/charts/useSelection';
import { AppText } from '@/components/ui/AppText';
import { getProfitColor } from '@/constants/theme';
import type { ProfitReport } from '@/database/analysisReports';
import { shiftDate } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { ChartCard } from '@/screens/analysis/ChartCard';

import { useDateScope } from './useDateScope';

export function ProfitCard({ report: { series, totals } }: { report: ProfitReport }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const selection = useSelection(series.days, ({ date }) => date, series.lastDay);
  const day = selection.item;
  const scope = useDateScope({ startDate: day.date, endDate: day.date });
  const dates = formatDateRange({
    startDate: shiftDate(series.originDate, 1),
    endDate: series.lastDay.date,
  });

  return (
    <ChartCard
      values={{
        title: t('analysis.profit.title'),
        details: t('analysis.profit.details', {
          date: formatDate(day.date, 'yearMonthDay'),
          ...formatTotals(day),
        }),
        figure: formatProfit(day.cumulativeProfitYen),
        figureColor: getProfitColor(day.cumulativeProfitYen),
        betCount: day.betCount,
        scope,
      }}
      summary={t('analysis.profit.summary', { dates, ...formatTotals(totals) })}
      onStep={selection.selectAdjacentItem}
      legend={
        <AppText variant="caption">{t('analysis.profit.caption', formatTotals(totals))}</AppText>
      }
    >
      {(size) => <ProfitChart size={size} series={series} selection={selection} />}
    </ChartCard>
  );
}
