import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BetRow } from '@/components/BetRow';
import { EmptyPeriodState } from '@/components/EmptyPeriodState';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { getShortDateStyle } from '@/domain/dateFormat';
import type { BetTotals } from '@/domain/totals';
import { useToday } from '@/hooks/app/useToday';
import { useBetListNavigation } from '@/hooks/bets/useBetListNavigation';
import { useBetListState } from '@/hooks/bets/useBetListState';

import { TodayProfit } from './TodayProfit';

interface LatestBetsProps {
  bets: Bet[];
  todayTotals: BetTotals;
  savedRowRef: Ref<View>;
}

export function LatestBets({ bets, todayTotals, savedRowRef }: LatestBetsProps) {
  const { t } = useTranslation();
  const { showAllBets } = useBetListNavigation();
  const today = useToday();
  const { savedBetId } = useBetListState();

  if (bets.length === 0) {
    return <EmptyPeriodState />;
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('home.latestBets')}
        </AppText>
        {todayTotals.betCount > 0 && <TodayProfit totals={todayTotals} />}
        <TextButton label={t('home.seeAll')} onPress={showAllBets} />
      </View>
      <ListCard>
        {bets.map((bet) => (
          <View key={bet.id} ref={bet.id === savedBetId ? savedRowRef : null}>
            <BetRow
              bet={bet}
              dateStyle={getShortDateStyle(bet.race.date, today)}
              isHighlighted={bet.id === savedBetId}
            />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap },
  title: { marginRight: 'auto' },
});
