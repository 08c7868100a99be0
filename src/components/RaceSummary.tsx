import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { Race } from '@/domain/race';
import { getRaceLocation } from '@/domain/raceLabels';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { RaceBadge } from './RaceBadge';

/** A card that identifies race in full. */
export function RaceSummary({ race, betCount }: { race: Race; betCount?: number }) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const subtitle = joinDetails([
    formatDate(race.date, 'yearMonthDay'),
    getRaceLocation(race, language) ?? false,
    useRaceConditions(race),
    betCount !== undefined && t('common.betCount', { count: betCount }),
  ]);

  return (
    <ListCard>
      <ListRow
        title={race.name[language]}
        subtitle={subtitle}
        leading={<RaceBadge race={race} />}
      />
    </ListCard>
  );
}
