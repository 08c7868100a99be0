import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { memo } from 'react';

import type { ProfitReport } from '@/database/analysisReports';
import { useProfitReport } from '@/hooks/analysis/useAnalysisReports';
import { ReportView } from '@/screens/analysis/ReportView';

import { BiggestWinInsight } from './BiggestWinInsight';
import { MonthTable } from './MonthTable';
import { ProfitCard } from './ProfitCard';
import { ProfitExtremes } from './ProfitExtremes';

const ProfitContent = memo(function ProfitContent({ report }: { report: ProfitReport }) {
  return (
    <>
      <ProfitCard report={report} />
      <ProfitExtremes report={report} />
      <BiggestWinInsight report={report} />
      <MonthTable months={report.months} />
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
