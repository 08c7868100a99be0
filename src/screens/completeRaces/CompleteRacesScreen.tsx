import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useNextIncompleteRace } from '@/hooks/races/useIncompleteRaces';
import type { RootScreenProps } from '@/navigation/routes';

import { CompleteRaceForm } from './CompleteRaceForm';
import { CompletionSummary } from './CompletionSummary';
import { useRaceCompletion } from './useRaceCompletion';

const SKELETON_CARDS = [
  { shape: 'rows', height: 68 },
  { shape: 'text', height: 72 },
  { shape: 'text', height: 136 },
] as const;

/** Asks for the surface and distance of each race that lacks a distance, one race at a time. */
export function CompleteRacesScreen({ navigation }: RootScreenProps<'CompleteRaces'>) {
  const { t } = useTranslation();
  const [skippedCount, setSkippedCount] = useState(0);
  const query = useNextIncompleteRace(skippedCount);
  const { status, clearStatus, completeRace } = useRaceCompletion();
  const race = query.isSuccess ? query.data.race : undefined;
  const races = t('common.raceCount', { count: (query.data?.raceCount ?? 0) - skippedCount });
  const notice = status && <Notice {...status} />;
  const header = (
    <ScreenHeader
      title={t('entry.completeRaces.title')}
      subtitle={race && t('entry.completeRaces.remaining', { races })}
      onBack={() => navigation.goBack()}
    />
  );

  function changeSkippedCount(count: number) {
    clearStatus();
    setSkippedCount(count);
  }

  return race ? (
    <CompleteRaceForm
      key={race.id}
      race={race}
      header={header}
      notice={notice}
      onComplete={(conditions) => completeRace(race, conditions)}
      onSkip={() => changeSkippedCount(skippedCount + 1)}
    />
  ) : (
    <Screen>
      {header}
      <ScrollView contentContainerStyle={styles.content}>
        <QueryContent query={query} skeletonCards={SKELETON_CARDS}>
          {({ raceCount }) => (
            <CompletionSummary
              skippedCount={raceCount}
              onDone={() => navigation.goBack()}
              onReviewSkipped={() => changeSkippedCount(0)}
            />
          )}
        </QueryContent>
        {notice}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
