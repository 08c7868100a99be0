import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BetCountLink } from '@/components/analysis/BetCountLink';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Touchable } from '@/components/ui/Touchable';
import { getProfitColor, spacing } from '@/constants/theme';
import type { ProfitReport } from '@/database/analysisReports';
import type { DatedTotals } from '@/domain/analysis/profitSeries';
import { getOutcome } from '@/domain/analysis/ranking';
import type { DateRange } from '@/domain/dates';
import { formatProfit } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useShowBets } from '@/hooks/analysis/useShowBets';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface ExtremeRowProps {
  label: string;
  value: string;
  color?: string;
  betCount: number;
  dateRange: DateRange;
}

function ExtremeRow({ label, value, color, betCount, dateRange }: ExtremeRowProps) {
  const { t } = useTranslation();
  const showBets = useShowBets();
  const dates = useFormatters().formatDateRange(dateRange);

  return (
    <Touchable
      label={`${label} ${value}, ${dates}, ${t('common.betCount', { count: betCount })}`}
      onPress={() => showBets({ label: dates, filter: { dateRange } })}
      style={styles.row}
    >
      <View style={styles.names}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption">{dates}</AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="smallFigure" color={color}>
          {value}
        </AppText>
        <BetCountLink betCount={betCount} />
      </View>
    </Touchable>
  );
}

function DayRow({ rank, day }: { rank: 'bestDay' | 'worstDay'; day: DatedTotals }) {
  const { t } = useTranslation();
  const profitYen = calculateProfit(day);

  return (
    <ExtremeRow
      label={t(`analysis.profit.${rank}.${getOutcome(profitYen)}`)}
      value={formatProfit(profitYen)}
      color={getProfitColor(profitYen)}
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
    <ListCard>
      <DayRow rank="bestDay" day={bestDay} />
      {worstDay.date !== bestDay.date && <DayRow rank="worstDay" day={worstDay} />}
      {maxDrawdown && (
        <ExtremeRow
          label={t('analysis.profit.maxDrawdown')}
          value={formatYen(maxDrawdown.amountYen)}
          betCount={maxDrawdown.betCount}
          dateRange={maxDrawdown.dateRange}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  names: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
});
