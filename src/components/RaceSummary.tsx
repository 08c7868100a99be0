import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DetailList } from '@/components/ui/DetailList';
import { ListCard } from '@/components/ui/ListCard';
import { rowStyles } from '@/components/ui/rowStyles';
import type { Race } from '@/domain/race';
import { getRaceLocation } from '@/domain/raceLabels';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { RaceBadge } from './RaceBadge';

/** A card that identifies race in full. */
export function RaceSummary({ race, betCount }: { race: Race; betCount?: number }) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const details: (string | false)[] = [
    formatDate(race.date, 'yearMonthDay'),
    getRaceLocation(race, language) ?? false,
    useRaceConditions(race),
    betCount !== undefined && t('common.betCount', { count: betCount }),
  ];

  return (
    <ListCard>
      <View style={rowStyles.row}>
        <RaceBadge race={race} />
        <View style={rowStyles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {race.name[language]}
          </AppText>
          <DetailList details={details} />
        </View>
      </View>
    </ListCard>
  );
}
