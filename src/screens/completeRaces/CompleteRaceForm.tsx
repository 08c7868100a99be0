import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceConditionFields } from '@/components/RaceConditionFields';
import { RaceSummary } from '@/components/RaceSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { spacing } from '@/constants/theme';
import { findOnlySurface, type RaceConditions } from '@/domain/commonDistances';
import type { RaceWithBetCount } from '@/domain/raceDay';
import { raceConditionsSchema } from '@/domain/raceForm';

import { CommonConditionsField } from './CommonConditionsField';

interface CompleteRaceFormProps {
  race: RaceWithBetCount;
  header: ReactNode;
  /** The result of the previous save. */
  notice: ReactNode;
  onComplete: (conditions: RaceConditions) => void;
  onSkip: () => void;
}

/** One tap saves a usual distance of the course. Any other is typed, and needs the Save button. */
export function CompleteRaceForm({
  race,
  header,
  notice,
  onComplete,
  onSkip,
}: CompleteRaceFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(raceConditionsSchema),
    defaultValues: { surface: race.surface ?? findOnlySurface(race.courseId), distance: '' },
  });
  const submitForm = form.handleSubmit(({ surface, distance }) =>
    onComplete({ surface, distanceM: distance }),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={header}
        footer={
          <>
            {notice}
            <View style={styles.actions}>
              <Button
                label={t('entry.completeRaces.skip')}
                variant="secondary"
                onPress={onSkip}
                style={styles.action}
              />
              <Button
                label={t('common.actions.save')}
                onPress={() => void submitForm()}
                style={styles.action}
              />
            </View>
          </>
        }
      >
        <RaceSummary race={race} betCount={race.betCount} />
        <CommonConditionsField race={race} onSelect={onComplete} />
        <AppText variant="caption" align="center">
          {t('entry.completeRaces.otherDistance')}
        </AppText>
        <RaceConditionFields details={race} hasShortcuts={false} />
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
