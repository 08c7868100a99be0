import IconChartBubble from '@tabler/icons-react-native/IconChartBubble';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/analysis/ReportView';
import { TotalsTable } from '@/components/analysis/TotalsTable';
import type { CourseReport } from '@/database/analysisReports';
import { sortByProfit } from '@/domain/analysis/ranking';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useCourseReport } from '@/hooks/analysis/useAnalysisReports';

import { BubbleCard } from './BubbleCard';
import { CourseInsight } from './CourseInsight';

const CoursesContent = memo(function CoursesContent({ report }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { getCourseLabel } = useAnalysisLabels();

  return (
    <>
      <BubbleCard report={report} />
      <CourseInsight report={report} />
      <TotalsTable
        title={t('analysis.courses.table')}
        groups={sortByProfit(report.courses)}
        describeGroup={({ courseId }) => ({
          title: getCourseLabel(courseId),
          filter: { courseId },
        })}
      />
    </>
  );
});

export function CoursesView({ isVisible }: { isVisible: boolean }) {
  return (
    <ReportView
      query={useCourseReport(isVisible)}
      emptyIcon={IconChartBubble}
      content={CoursesContent}
    />
  );
}
