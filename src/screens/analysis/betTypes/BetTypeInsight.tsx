import { useTranslation } from 'react-i18next';

import type { GroupTotals } from '@/database/totalsQueries';
import { JRA_PAYOUT_RATES } from '@/domain/analysis/payoutRates';
import { getOutcome } from '@/domain/analysis/ranking';
import { formatRate } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { InsightCard } from '@/screens/analysis/InsightCard';

export function BetTypeInsight({ group }: { group: GroupTotals<'betType'> }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const { formatTotals } = useAnalysisLabels();

  const title = t(`analysis.betTypes.insight.${getOutcome(group)}`, {
    betType: t(`common.betTypes.${group.betType}`),
    amount: formatYen(Math.abs(calculateProfit(group))),
  });
  const message = t('analysis.betTypes.insight.message', {
    ...formatTotals(group),
    jraRate: formatRate(JRA_PAYOUT_RATES[group.betType] ?? null),
  });
  return <InsightCard insights={[{ title, message }]} />;
}
