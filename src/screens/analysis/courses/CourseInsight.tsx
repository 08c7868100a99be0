import { useTranslation } from 'react-i18next';

import { ComparisonInsight } from '@/components/analysis/ComparisonInsight';
import type { Insight } from '@/components/analysis/InsightCard';
import type { CourseReport } from '@/database/analysisReports';
import type { GroupTotals } from '@/database/totalsQueries';
import { getOutcome } from '@/domain/analysis/ranking';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';

export function CourseInsight({ report: { comparison, bestWinImpact } }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { getCourseLabel, formatTotals } = useAnalysisLabels();

  function getTitle(course: GroupTotals<'course'>, rank: 'best' | 'worst'): string {
    return t(`analysis.courses.insight.${rank}.${getOutcome(calculateProfit(course))}`, {
      course: getCourseLabel(course.courseId),
    });
  }

  function describeBestCourse(best: GroupTotals<'course'>): Insight {
    const message =
      bestWinImpact?.kind === 'allOfProfit' || bestWinImpact?.kind === 'partOfProfit'
        ? t(`analysis.courses.insight.${bestWinImpact.kind}`, {
            ...formatTotals(best),
            remainingRate: formatTotals(bestWinImpact.remainingTotals).returnRate,
          })
        : t('analysis.courses.insight.result', formatTotals(best));
    return { title: getTitle(best, 'best'), message };
  }

  function describeWorstCourse(worst: GroupTotals<'course'>): Insight {
    return {
      title: getTitle(worst, 'worst'),
      message: t('analysis.courses.insight.result', formatTotals(worst)),
    };
  }

  return (
    <ComparisonInsight
      measure="profit"
      comparison={comparison}
      subject={t('analysis.courses.insight.subject')}
      describeDifference={(best, worst) => [describeBestCourse(best), describeWorstCourse(worst)]}
    />
  );
}
