import { useTranslation } from 'react-i18next';

import type { CourseReport } from '@/database/analysisReports';
import type { GroupTotals } from '@/database/totalsQueries';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/useAnalysisLabels';
import { ComparisonInsight } from '@/screens/analysis/ComparisonInsight';
import type { Insight } from '@/screens/analysis/InsightCard';

export function CourseInsight({ report: { comparison, bestWinImpact } }: { report: CourseReport }) {
  const { t } = useTranslation();
  const { getCourseLabel, formatTotals } = useAnalysisLabels();

  function describeBestCourse(best: GroupTotals<'course'>): Insight {
    const outcome = calculateProfit(best) > 0 ? 'largestGain' : 'smallestLoss';
    const message =
      bestWinImpact?.kind === 'allOfProfit' || bestWinImpact?.kind === 'partOfProfit'
        ? t(`analysis.courses.insight.${bestWinImpact.kind}`, {
            ...formatTotals(best),
            remainingRate: formatTotals(bestWinImpact.remainingTotals).returnRate,
          })
        : t('analysis.courses.insight.result', formatTotals(best));
    return {
      title: t(`analysis.courses.insight.${outcome}`, { course: getCourseLabel(best.courseId) }),
      message,
    };
  }

  function describeWorstCourse(worst: GroupTotals<'course'>): Insight {
    const outcome = calculateProfit(worst) < 0 ? 'largestLoss' : 'smallestGain';
    return {
      title: t(`analysis.courses.insight.${outcome}`, { course: getCourseLabel(worst.courseId) }),
      message: t('analysis.courses.insight.result', formatTotals(worst)),
    };
  }

  return (
    <ComparisonInsight
      comparison={comparison}
      subject={t('analysis.courses.insight.subject')}
      describeDifference={(best, worst) => [describeBestCourse(best), describeWorstCourse(worst)]}
    />
  );
}
