import IconChartRadar from '@tabler/icons-react-native/IconChartRadar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BetTypeReport } from '@/database/analysisReports';
import { JRA_PAYOUT_RATES } from '@/domain/analysis/payoutRates';
import { sortByReturnRate } from '@/domain/analysis/ranking';
import { formatRate } from '@/domain/numberFormat';
import { useBetTypeReport } from '@/hooks/analysis/useAnalysisReports';
import { ReportView } from '@/screens/analysis/ReportView';
import { TotalsTable } from '@/screens/analysis/TotalsTable';

import { BetTypeInsight } from './BetTypeInsight';
import { RadarCard } from './RadarCard';

const BetTypesContent = memo(function BetTypesContent({ report }: { report: BetTypeReport }) {
  const { t } = useTranslation();

  return (
    <>
      <RadarCard report={report} />
      <BetTypeInsight group={report.largestResultType} />
      <TotalsTable
        title={t('analysis.betTypes.table')}
        groups={sortByReturnRate(report.betTypes)}
        describeGroup={({ betType }) => ({
          title: t(`common.betTypes.${betType}`),
          filter: { betType },
          reference: t('analysis.betTypes.jraRate', {
            jraRate: formatRate(JRA_PAYOUT_RATES[betType] ?? null),
          }),
        })}
        footnote={t('analysis.betTypes.jraNote')}
      />
    </>
  );
});

export function BetTypesView({ isVisible }: { isVisible: boolean }) {
  return (
    <ReportView
      query={useBetTypeReport(isVisible)}
      emptyIcon={IconChartRadar}
      content={BetTypesContent}
    />
  );
}
