import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { getMonthRange, shiftMonth } from '@/domain/period';
import { sumTotals } from '@/domain/totals';
import { useToday } from '@/hooks/app/useToday';
import { useBetListState } from '@/hooks/bets/useBetListState';
import type { useCalendarMonth } from '@/hooks/bets/useBetQueries';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { TotalsFigures } from '@/screens/bets/TotalsFigures';

import { MonthGrid } from './MonthGrid';

const SKELETON_CARDS = [{ shape: 'chart', height: 400 }] as const;

interface MonthCardProps {
  monthDate: IsoDate;
  monthQuery: ReturnType<typeof useCalendarMonth>;
  selectedDate: IsoDate;
}

export function MonthCard({ monthDate, monthQuery, selectedDate }: MonthCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const { updateState } = useBetListState();

  function stepMonth(step: -1 | 1) {
    updateState({ calendar: { monthDate: shiftMonth(monthDate, step) } });
  }

  // The title comes from the data, so that it never names one month above the days of another.
  return (
    <QueryContent query={monthQuery} skeletonCards={SKELETON_CARDS}>
      {({ dateRange, days }) => (
        <Card style={[styles.card, isNarrow && styles.narrowCard]}>
          <View style={styles.header}>
            <IconButton
              variant="plain"
              icon={IconChevronLeft}
              label={t('filter.previous.month')}
              onPress={() => stepMonth(-1)}
            />
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" align="center">
                {formatDate(dateRange.startDate, 'yearMonth')}
              </AppText>
              <AppText variant="caption" align="center">
                {t('common.betCount', { count: sumTotals(days).betCount })}
              </AppText>
            </View>
            <IconButton
              variant="plain"
              icon={IconChevronRight}
              label={t('filter.next.month')}
              isDisabled={getMonthRange(monthDate).endDate >= today}
              onPress={() => stepMonth(1)}
            />
          </View>
          <MonthGrid
            monthRange={dateRange}
            days={days}
            selectedDate={selectedDate}
            onSelect={(date) => updateState({ calendar: { monthDate: date, selectedDate: date } })}
          />
          <View style={[styles.totals, isNarrow && styles.narrowTotals]}>
            <Divider />
            <TotalsFigures totals={sumTotals(days)} />
          </View>
        </Card>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.gap },
  // Seven touch targets of 44 pt need the screen's margins at a width of 320 pt.
  narrowCard: { marginHorizontal: -16, paddingHorizontal: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  totals: { gap: 10, marginTop: spacing.xs, paddingHorizontal: spacing.sm },
  narrowTotals: { paddingHorizontal: spacing.card },
});
