import { useTranslation } from 'react-i18next';

import type { Race } from '@/domain/race';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Returns the surface and distance of race as text, such as `Turf 2,500 m`. */
export function useRaceConditions({ surface, distanceM }: Race): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  if (distanceM === null) {
    return t('entry.race.noDistance');
  }
  const distance = formatDistance(distanceM);
  return surface === null
    ? distance
    : t('entry.race.conditions', { surface: t(`common.surfaces.${surface}`), distance });
}
