import { useTranslation } from 'react-i18next';

import { playSaveHaptic } from '@/components/ui/haptics';
import type { Race, Surface } from '@/domain/race';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveCustomRace } from '@/hooks/useRaces';
import { useToast } from '@/hooks/useToast';

/** Returns a function that saves the surface and distance of race, and offers Undo in a toast. */
export function useCompleteRace(race: Race): (surface: Surface, distanceM: number) => void {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const showToast = useToast();
  // The callbacks of mutate do not run once the next race's form has replaced this one.
  const { mutateAsync: updateRace } = useSaveCustomRace(race.id);

  function showFailure() {
    showToast({ tone: 'error', message: t('analysis.completeRaces.saveFailed') });
  }

  function restoreRace() {
    updateRace(race).catch(showFailure);
  }

  function showSuccess(surface: Surface, distanceM: number) {
    playSaveHaptic();
    showToast({
      tone: 'success',
      message: t('analysis.completeRaces.saved', {
        surface: t(`common.surfaces.${surface}`),
        distance: formatDistance(distanceM),
      }),
      action: { label: t('common.actions.undo'), onPress: restoreRace },
    });
  }

  return (surface, distanceM) => {
    updateRace({ ...race, surface, distanceM }).then(
      () => showSuccess(surface, distanceM),
      showFailure,
    );
  };
}
