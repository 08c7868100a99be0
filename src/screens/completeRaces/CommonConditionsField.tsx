import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { listCommonConditions, type RaceConditions } from '@/domain/commonDistances';
import { type Race, SURFACES } from '@/domain/race';
import { useConditionsLabel } from '@/hooks/races/useRaceConditions';

const MAX_CHIP_COUNT = 12;

interface CommonConditionsFieldProps {
  race: Race;
  onSelect: (conditions: RaceConditions) => void;
}

function compareConditions(first: RaceConditions, second: RaceConditions): number {
  const surfaceOrder = SURFACES.indexOf(first.surface) - SURFACES.indexOf(second.surface);
  return surfaceOrder || first.distanceM - second.distanceM;
}

/** A button for each of the most frequent surfaces and distances at the course of race. */
export function CommonConditionsField({ race, onSelect }: CommonConditionsFieldProps) {
  const { t } = useTranslation();
  const formatConditions = useConditionsLabel();
  const options = listCommonConditions(race.courseId, race.surface)
    .slice(0, MAX_CHIP_COUNT)
    .sort(compareConditions);

  return (
    <Field label={t('entry.raceForm.commonDistances')} hint={t('entry.completeRaces.hint')}>
      <View style={styles.grid}>
        {options.map((conditions) => (
          <View key={formatConditions(conditions)} style={styles.cell}>
            <Chip
              label={formatConditions(conditions)}
              onPress={() => onSelect(conditions)}
              style={styles.chip}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '50%', padding: 3 },
  chip: { paddingHorizontal: spacing.xs },
});
