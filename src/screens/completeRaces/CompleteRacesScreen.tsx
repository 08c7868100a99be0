import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import { useNextIncompleteRace } from '@/hooks/useNextIncompleteRace';
import type { RootScreenProps } from '@/navigation/routes';

import { CompleteRaceForm } from './CompleteRaceForm';

const SKELETON_HEIGHTS = [68, 220];

/** Asks for the surface and distance of each race that lacks a distance, one race at a time. */
export function CompleteRacesScreen({ navigation }: RootScreenProps<'CompleteRaces'>) {
  const { t } = useTranslation();
  const [skippedCount, setSkippedCount] = useState(0);
  const query = useNextIncompleteRace(skippedCount);
  const close = () => navigation.goBack();
  const headerProps = { title: t('analysis.completeRaces.title'), onBack: close };

  if (query.isSuccess && query.data.race) {
    const races = t('common.raceCount', { count: query.data.raceCount - skippedCount });
    return (
      <CompleteRaceForm
        key={query.data.race.id}
        race={query.data.race}
        header={
          <ScreenHeader
            {...headerProps}
            subtitle={t('analysis.completeRaces.remaining', { races })}
          />
        }
        onSkip={() => setSkippedCount(skippedCount + 1)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView contentContainerStyle={styles.content}>
        <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {({ raceCount }) =>
            raceCount === 0 ? (
              <EmptyState
                icon={IconCircleCheck}
                color={colors.profit}
                title={t('analysis.completeRaces.finished.title')}
                message={t('analysis.completeRaces.finished.message')}
              >
                <Button label={t('common.actions.done')} onPress={close} />
              </EmptyState>
            ) : (
              <EmptyState
                icon={IconRulerMeasure}
                title={t('analysis.completeRaces.skipped.title')}
                message={t('analysis.completeRaces.skipped.message', {
                  races: t('common.raceCount', { count: raceCount }),
                })}
              >
                <Button label={t('common.actions.done')} onPress={close} />
                <Button
                  label={t('analysis.completeRaces.skipped.review')}
                  variant="secondary"
                  onPress={() => setSkippedCount(0)}
                />
              </EmptyState>
            )
          }
        </QueryContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
