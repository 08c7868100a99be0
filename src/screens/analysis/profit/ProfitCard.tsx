import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import type { PointValues } from '@/components/analysis/pointValues';
import { LegendItem, LineSample } from '@/components/charts/LegendItem';
import { PREVIOUS_LINE_STROKE, ProfitChart } from '@/components/charts/ProfitChart';
import { getProfitColor } from '@/constants/theme';
import type { ProfitReport } from '@/database/analysisReports';
import type { ProfitDay } from '@/domain/analysis/profitSeries';
import { shiftDate } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { useDaySelection } from './useDaySelection';

export function ProfitCard({ report }: { report: ProfitReport }) {
  const { dateRange, series, totals, previous } = report;
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { formatTotals } = useAnalysisLabels();
  const { selectedDay, selectDay, selectAdjacentDay } = useDaySelection(series);
  const title = t('analysis.profit.title');
  const period = dateRange ? formatDateRange(dateRange) : t('common.period.allTime');
  const profitColor = getProfitColor(calculateProfit(totals));
  const dates = formatDateRange({
    startDate: shiftDate(series.originDate, 1),
    endDate: series.endDate,
  });

  const periodValues: PointValues = {
    title,
    details: t('analysis.profit.periodDetails', { period, ...formatTotals(totals) }),
    figure: formatTotals(totals).profit,
    figureColor: profitColor,
    betCount: totals.betCount,
    scope: { label: period, filter: {} },
  };

  function getDayValues(day: ProfitDay): PointValues {
    const date = formatDate(day.date, 'yearMonthDay');
    return {
      title,
      details: t('analysis.profit.dayDetails', { date, ...formatTotals(day) }),
      figure: formatProfit(day.cumulativeProfitYen),
      figureColor: getProfitColor(day.cumulativeProfitYen),
      betCount: day.betCount,
      scope: { label: date, filter: { dateRange: { startDate: day.date, endDate: day.date } } },
    };
  }

  const legend = previous ? (
    <>
      <LegendItem label={period}>
        <LineSample stroke={profitColor} />
      </LegendItem>
      <LegendItem label={formatDateRange(previous.dateRange)}>
        <LineSample {...PREVIOUS_LINE_STROKE} />
      </LegendItem>
    </>
  ) : undefined;

  return (
    <ChartCard
      values={selectedDay ? getDayValues(selectedDay) : periodValues}
      summary={t('analysis.profit.summary', { dates, ...formatTotals(totals) })}
      onStep={selectAdjacentDay}
      legend={legend}
    >
      {(size) => (
        <ProfitChart
          size={size}
          series={series}
          previousSeries={previous?.series ?? null}
          selectedDay={selectedDay}
          onSelectDay={selectDay}
        />
      )}
    </ChartCard>
  );
}
