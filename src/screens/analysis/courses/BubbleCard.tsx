import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/analysis/ChartCard';
import { getReturnRateValues } from '@/components/analysis/pointValues';
import { BubbleChart } from '@/components/charts/BubbleChart';
import { usePointSelection } from '@/components/charts/usePointSelection';
import { AppText } from '@/components/ui/AppText';
import type { CourseReport } from '@/database/analysisReports';
import { findPage } from '@/domain/analysis/pages';
import { MAX_BUBBLE_COLUMN_COUNTS } from '@/domain/charts/bubbleLayout';
import { isAboveRateCap, RATE_CAPS } from '@/domain/charts/rateAxis';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';
import { CoursePager } from '@/screens/analysis/CoursePager';

const CHART_HEIGHT = 256;

export function BubbleCard({ report: { courses, mostStakedCourse } }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { getCourseLabel, formatTotals } = useAnalysisLabels();
  const selection = usePointSelection(courses, ({ courseId }) => courseId, mostStakedCourse);
  const maxColumnCount = MAX_BUBBLE_COLUMN_COUNTS[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const page = findPage(courses, courses.indexOf(selection.item), maxColumnCount);
  const { courseId } = selection.item;
  const title = getCourseLabel(courseId);

  return (
    <ChartCard
      values={{
        title,
        details: t('analysis.courses.details', formatTotals(selection.item)),
        scope: { label: title, filter: { courseId } },
        ...getReturnRateValues(selection.item),
      }}
      summary={t('analysis.courses.summary', { count: courses.length })}
      onStep={selection.selectAdjacentItem}
      chartHeight={CHART_HEIGHT}
      legend={
        <>
          <AppText variant="caption">{t('analysis.courses.caption')}</AppText>
          {courses.some((course) => isAboveRateCap(course, RATE_CAPS.bubble)) && (
            <CappedRateLegend rateCap={RATE_CAPS.bubble} />
          )}
        </>
      }
      footer={
        <CoursePager
          page={page}
          courseCount={courses.length}
          onSelectPage={([firstCourse]) => selection.selectItem(firstCourse)}
        />
      }
    >
      {(size) => <BubbleChart size={size} courses={courses} page={page} selection={selection} />}
    </ChartCard>
  );
}
