import IconChartRadar from '@tabler/icons-react-native/IconChartRadar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/analysis/ReportView';
import type { RowDescription } from '@/components/analysis/TotalsRow';
import { TotalsTable } from '@/components/analysis/TotalsTable';
import type { BetTypeReport } from '@/database/analysisReports';
import { JRA_PAYOUT_RATES } from '@/domain/analysis/payoutRates';
import { sortByProfit } from '@/domain/analysis/ranking';
import { formatRate } from '@/domain/numberFormat';
import { useBetTypeReport } from '@/hooks/analysis/useAnalysisReports';

import { BetTypeInsight } from './BetTypeInsight';
import { RadarCard } from './RadarCard';

const BetTypesContent = memo(function BetTypesContent({ report }: { report: BetTypeReport }) {
  const { t } = useTranslation();

  function describeBetType({ betType }: BetTypeReport['largestResultType']): RowDescription {
    const jraRate = JRA_PAYOUT_RATES[betType];
    return {
      title: t(`common.betTypes.${betType}`),
      filter: { betType },
      reference:
        jraRate === undefined
          ? undefined
          : t('analysis.betTypes.jraRate', { jraRate: formatRate(jraRate) }),
    };
  }

  return (
    <>
      <RadarCard report={report} />
      <BetTypeInsight group={report.largestResultType} />
      <TotalsTable
        title={t('analysis.betTypes.table')}
        groups={sortByProfit(report.betTypes)}
        describeGroup={describeBetType}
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
