import { useTranslation } from 'react-i18next';

import { InsightCard } from '@/components/analysis/InsightCard';
import type { GroupTotals } from '@/database/totalsQueries';
import { JRA_PAYOUT_RATES } from '@/domain/analysis/payoutRates';
import { getOutcome } from '@/domain/analysis/ranking';
import { formatRate } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function BetTypeInsight({ group }: { group: GroupTotals<'betType'> }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { formatTotals } = useAnalysisLabels();

  const profitYen = calculateProfit(group);
  const title = t(`analysis.betTypes.insight.${getOutcome(profitYen)}`, {
    betType: t(`common.betTypes.${group.betType}`),
    amount: formatYen(Math.abs(profitYen)),
  });
  const jraRate = JRA_PAYOUT_RATES[group.betType];
  const message =
    jraRate === undefined
      ? t('analysis.betTypes.insight.result', formatTotals(group))
      : t('analysis.betTypes.insight.resultWithJraRate', {
          ...formatTotals(group),
          jraRate: formatRate(jraRate),
        });
  return <InsightCard insights={[{ title, message }]} />;
}
