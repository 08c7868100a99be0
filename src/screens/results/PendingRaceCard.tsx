import { Fragment, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import { getShortDateStyle } from '@/domain/dateFormat';
import { formatRaceLabel, getBetsTitle, getRaceLocation } from '@/domain/raceLabels';
import type { RaceBets } from '@/domain/settlement';
import { useToday } from '@/hooks/app/useToday';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { PendingTicketRow } from './PendingTicketRow';

/** A race and its pending tickets. Its children follow them. */
export function PendingRaceCard({ race, bets, children }: PropsWithChildren<RaceBets>) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const today = useToday();
  const conditions = useRaceConditions(race);
  const details: (string | false)[] = [
    race.date === today
      ? t('results.today')
      : formatDate(race.date, getShortDateStyle(race.date, today)),
    getRaceLocation(race, language) ?? false,
    race.distanceM !== null && conditions,
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RaceBadge race={race} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {getBetsTitle(race, bets, language)}
          </AppText>
          <DetailList details={details} />
        </View>
      </View>
      {bets.map((bet) => (
        <Fragment key={bet.id}>
          <Divider />
          <PendingTicketRow bet={bet} raceName={formatRaceLabel(race, language)} />
        </Fragment>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
});
