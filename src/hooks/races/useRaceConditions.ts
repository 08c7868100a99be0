import { useTranslation } from 'react-i18next';

import type { RaceConditions } from '@/domain/commonDistances';
import type { RaceDetails } from '@/domain/race';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Returns the surface and distance of race, such as `Turf 2,500 m`, or false with neither. */
export function useRaceConditions({ surface, distanceM }: RaceDetails): string | false {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const text = t('entry.race.conditions', {
    surface: surface === null ? '' : t(`common.surfaces.${surface}`),
    distance: distanceM === null ? '' : formatDistance(distanceM),
  }).trim();
  return text !== '' && text;
}

/** Returns a function that formats the label of a chip, such as `Dirt 1,800`. */
export function useConditionsLabel(): (conditions: RaceConditions) => string {
  const { t } = useTranslation();
  return ({ surface, distanceM }) => t(`entry.race.chipConditions.${surface}`, { distanceM });
}
