import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { getProfitColor, spacing } from '@/constants/theme';
import type { ProfitReport } from '@/database/analysisReports';
import type { DatedTotals } from '@/domain/analysis/profitSeries';
import type { DateRange } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { BetCountLink } from '@/screens/analysis/BetCountLink';
import { useShowBets } from '@/screens/analysis/useShowBets';

import { useDateScope } from './useDateScope';

interface FigureProps {
  label: string;
  value: string;
  color?: string;
}

interface ExtremeFigureProps extends FigureProps {
  betCount: number;
  dateRange: DateRange;
}

function Figure({ label, value, color }: FigureProps) {
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.figure}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant={isNarrow ? 'smallFigure' : 'figure'} color={color}>
        {value}
      </AppText>
    </View>
  );
}

function ExtremeFigure({ label, value, color, betCount, dateRange }: ExtremeFigureProps) {
  const { t } = useTranslation();
  const showBets = useShowBets();
  const scope = useDateScope(dateRange);

  return (
    <Touchable
      label={`${label} ${value}, ${scope.label}, ${t('common.betCount', { count: betCount })}`}
      onPress={() => showBets(scope)}
      style={styles.figure}
    >
      <Figure label={label} value={value} color={color} />
      <BetCountLink betCount={betCount} />
    </Touchable>
  );
}

function DayFigure({ label, day }: { label: string; day: DatedTotals }) {
  return (
    <ExtremeFigure
      label={label}
      value={formatProfit(calculateProfit(day))}
      color={getProfitColor(calculateProfit(day))}
      betCount={day.betCount}
      dateRange={{ startDate: day.date, endDate: day.date }}
    />
  );
}

export function ProfitExtremes({
  report: { bestDay, worstDay, maxDrawdown },
}: {
  report: ProfitReport;
}) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();

  return (
    <Card style={styles.card}>
      <DayFigure label={t('analysis.profit.bestDay')} day={bestDay} />
      <DayFigure label={t('analysis.profit.worstDay')} day={worstDay} />
      {maxDrawdown ? (
        <ExtremeFigure
          label={t('analysis.profit.maxDrawdown')}
          value={formatYen(maxDrawdown.amountYen)}
          betCount={maxDrawdown.betCount}
          dateRange={maxDrawdown.dateRange}
        />
      ) : (
        <Figure label={t('analysis.profit.maxDrawdown')} value={formatYen(0)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.gap,
  },
  figure: { gap: 2 },
});
