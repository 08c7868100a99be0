import { useTranslation } from 'react-i18next';

import { BubbleChart } from '@/components/charts/BubbleChart';
import { useSelection } from '@/components/charts/useSelection';
import { AppText } from '@/components/ui/AppText';
import type { CourseReport } from '@/database/analysisReports';
import { isAboveRateAxis } from '@/domain/charts/rateAxis';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { CappedRateLegend } from '@/screens/analysis/CappedRateLegend';
import { ChartCard, DEFAULT_CHART_HEIGHT } from '@/screens/analysis/ChartCard';
import { getReturnRateValues } from '@/screens/analysis/pointValues';

/** Many courses make the chart taller, so that their labels still fit. */
const CHART_HEIGHT_PER_COURSE = 16;

export function BubbleCard({ report: { courses, mostStakedCourse } }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { getCourseLabel, formatTotals } = useAnalysisLabels();
  const selection = useSelection(courses, ({ courseId }) => courseId, mostStakedCourse);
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
      chartHeight={Math.max(DEFAULT_CHART_HEIGHT, courses.length * CHART_HEIGHT_PER_COURSE)}
      legend={
        <>
          <AppText variant="caption">{t('analysis.courses.caption')}</AppText>
          {courses.some(isAboveRateAxis) && <CappedRateLegend />}
        </>
      }
    >
      {(size) => <BubbleChart size={size} courses={courses} selection={selection} />}
    </ChartCard>
  );
}
