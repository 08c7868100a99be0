import { useTranslation } from 'react-i18next';

import { InsightCard } from '@/components/analysis/InsightCard';
import type { ProfitReport } from '@/database/analysisReports';
import { formatRate } from '@/domain/numberFormat';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function BiggestWinInsight({ report: { totals, winImpact } }: { report: ProfitReport }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { formatTotals } = useAnalysisLabels();

  function getTitle(): string {
    switch (winImpact.kind) {
      case 'noProfit':
        return t('analysis.profit.insight.noProfit', { amount: formatYen(winImpact.winProfitYen) });
      case 'partOfProfit':
        return t('analysis.profit.insight.partOfProfit', {
          share: formatRate(winImpact.profitPercentage),
        });
      default:
        return t(`analysis.profit.insight.${winImpact.kind}`);
    }
  }

  const message =
    'remainingTotals' in winImpact
      ? t('analysis.profit.insight.withoutWin', {
          ...formatTotals(winImpact.remainingTotals),
          overallRate: formatTotals(totals).returnRate,
        })
      : t('analysis.profit.insight.result', formatTotals(totals));

  return <InsightCard insights={[{ title: getTitle(), message }]} />;
}
