import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { RaceWithBetCount } from '@/domain/raceDay';
import { parseRaceNumber } from '@/domain/raceNumber';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';

import { RaceBadge } from './RaceBadge';

interface RaceRowProps {
  race: RaceWithBetCount;
  isSelected?: boolean;
  onPress: () => void;
}

/** A race under the heading or the field that names its course. */
export function RaceRow({ race, isSelected = false, onPress }: RaceRowProps) {
  const { t } = useTranslation();
  const name = race.name[useLanguage()];
  const isNumberInName = parseRaceNumber(name) !== null;
  const subtitle = joinDetails([
    race.raceNumber !== null && !isNumberInName && `${race.raceNumber}R`,
    useRaceConditions(race),
    race.betCount > 0 && t('entry.race.loggedBetCount', { count: race.betCount }),
    race.betCount === 0 && race.source === 'custom' && t('entry.race.addedByUser'),
  ]);

  return (
    <ListRow
      title={name}
      subtitle={subtitle || undefined}
      accessibilityLabel={[name, race.grade, subtitle].filter(Boolean).join(', ')}
      leading={<RaceBadge race={race} />}
      trailing={isSelected ? <IconCheck size={20} color={colors.accent} /> : undefined}
      onPress={onPress}
    />
  );
}
