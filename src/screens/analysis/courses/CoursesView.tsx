import IconChartBubble from '@tabler/icons-react-native/IconChartBubble';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseReport } from '@/database/analysisReports';
import { sortByReturnRate } from '@/domain/analysis/ranking';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useCourseReport } from '@/hooks/analysis/useAnalysisReports';
import { ReportView } from '@/screens/analysis/ReportView';
import { TotalsTable } from '@/screens/analysis/TotalsTable';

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
        groups={sortByReturnRate(report.courses)}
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
