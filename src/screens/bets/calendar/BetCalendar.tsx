import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import { getMonthRange } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import type { CalendarPosition } from '@/hooks/bets/useBetListState';
import { useCalendarMonth } from '@/hooks/bets/useBetQueries';
import { usePagedBets } from '@/hooks/bets/usePagedBets';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { BetList } from '@/screens/bets/BetList';
import { DayHeader } from '@/screens/bets/DayHeader';

import { MonthCard } from './MonthCard';

const SKELETON_CARDS = [{ shape: 'rows', height: 126 }] as const;

/** One month of profits above the bets of its selected day. It ignores the shared period. */
export function BetCalendar({ position }: { position: CalendarPosition }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const { criteria, hasCriteria } = useSharedFilter();
  const monthRange = getMonthRange(position.monthDate);
  const monthQuery = useCalendarMonth(criteria, monthRange);
  const days = monthQuery.data?.days;
  // While monthRange loads, the data is still that of the month before the step.
  const { endDate } = monthQuery.data?.dateRange ?? monthRange;
  const lastPastDate = endDate < today ? endDate : today;
  const date = position.selectedDate ?? days?.at(-1)?.date ?? lastPastDate;
  const pagedBets = usePagedBets({ ...criteria, dateRange: { startDate: date, endDate: date } });

  return (
    <BetList
      pagedBets={pagedBets}
      dailyTotals={days}
      skeletonCards={SKELETON_CARDS}
      header={
        <MonthCard monthDate={position.monthDate} monthQuery={monthQuery} selectedDate={date} />
      }
      emptyState={
        <View>
          <DayHeader date={date} totals={undefined} />
          <Card>
            <AppText color={colors.secondaryText} align="center">
              {t(hasCriteria ? 'bets.calendar.noMatch' : 'bets.calendar.noBets')}
            </AppText>
          </Card>
        </View>
      }
      footer={
        <Button
          variant="secondary"
          icon={IconPlus}
          label={t('bets.calendar.addBet')}
          onPress={() => navigation.navigate('ChooseRace', { date })}
          style={styles.addButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: spacing.gap },
});
