import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSaveHaptic } from '@/components/ui/haptics';
import type { RaceConditions } from '@/domain/commonDistances';
import type { Race } from '@/domain/race';
import { useSetRaceConditions } from '@/hooks/races/useRaceMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { Toast } from '@/hooks/ui/useToast';

/** Saves the surface and distance of a race. status is the latest result, with Undo on success. */
export function useRaceCompletion() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { mutate: updateRace } = useSetRaceConditions();
  const [status, setStatus] = useState<Toast | null>(null);

  function clearStatus() {
    setStatus(null);
  }

  function showFailure() {
    setStatus({ tone: 'error', message: t('entry.race.saveFailed') });
  }

  function restoreRace(race: Race) {
    updateRace(race, { onSuccess: clearStatus, onError: showFailure });
  }

  function completeRace(race: Race, { surface, distanceM }: RaceConditions) {
    function showSuccess() {
      playSaveHaptic();
      setStatus({
        tone: 'success',
        message: t('entry.completeRaces.saved', {
          surface: t(`common.surfaces.${surface}`),
          distance: formatDistance(distanceM),
        }),
        action: { label: t('common.actions.undo'), onPress: () => restoreRace(race) },
      });
    }

    updateRace({ ...race, surface, distanceM }, { onSuccess: showSuccess, onError: showFailure });
  }

  return { status, clearStatus, completeRace };
}
