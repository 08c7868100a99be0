import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/analysis/ReportView';
import type { ProfitReport } from '@/database/analysisReports';
import { useProfitReport } from '@/hooks/analysis/useAnalysisReports';

import { BiggestWinInsight } from './BiggestWinInsight';
import { CalendarTable } from './CalendarTable';
import { PreviousPeriodInsight } from './PreviousPeriodInsight';
import { ProfitCard } from './ProfitCard';
import { ProfitExtremes } from './ProfitExtremes';

const ProfitContent = memo(function ProfitContent({ report }: { report: ProfitReport }) {
  const { t } = useTranslation();
  const { series, totals, previous, years, months } = report;

  return (
    <>
      <ProfitCard report={report} />
      {previous && <PreviousPeriodInsight totals={totals} previous={previous} />}
      {series.days.length > 1 && <ProfitExtremes report={report} />}
      <BiggestWinInsight report={report} />
      {years.length > 1 && <CalendarTable title={t('analysis.profit.yearTable')} groups={years} />}
      <CalendarTable title={t('analysis.profit.table')} groups={months} />
    </>
  );
});

export function ProfitView({ isVisible }: { isVisible: boolean }) {
  return (
    <ReportView
      query={useProfitReport(isVisible)}
      emptyIcon={IconChartLine}
      content={ProfitContent}
    />
  );
}
