import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import {
  isDistanceMissing,
  listCommonConditions,
  type RaceConditions,
} from '@/domain/commonDistances';
import type { Race } from '@/domain/race';
import { useConditionsLabel } from '@/hooks/races/useRaceConditions';
import { useSetRaceConditions } from '@/hooks/races/useRaceMutations';
import type { RootScreenProps } from '@/navigation/routes';

/** The course's usual distances, for a race that has none. A second press clears the choice. */
export function DistanceChips({ race }: { race: Race }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'BetForm'>['navigation']>();
  const formatConditions = useConditionsLabel();
  const setConditions = useSetRaceConditions();
  // The chips stay after a choice, so that the user can correct it.
  const [initialRace] = useState(race);
  if (!isDistanceMissing(initialRace) && !isDistanceMissing(race)) {
    return null;
  }

  function isSelected({ surface, distanceM }: RaceConditions): boolean {
    return race.surface === surface && race.distanceM === distanceM;
  }

  function toggleConditions(conditions: RaceConditions) {
    const noConditions = { surface: initialRace.surface, distanceM: null };
    setConditions.mutate(
      { ...race, ...(isSelected(conditions) ? noConditions : conditions) },
      { onSuccess: (storedRace) => navigation.setParams({ race: storedRace }) },
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('entry.raceForm.commonDistances')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {listCommonConditions(race.courseId, initialRace.surface).map((conditions) => (
          <Chip
            key={formatConditions(conditions)}
            label={formatConditions(conditions)}
            isSelected={isSelected(conditions)}
            onPress={() => toggleConditions(conditions)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
      {setConditions.isError && (
        <Notice tone="error" message={t('entry.race.saveFailed')} style={styles.notice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.card, paddingBottom: 10 },
  chip: { paddingHorizontal: 10 },
  notice: { marginHorizontal: spacing.card, marginBottom: spacing.gap },
});
