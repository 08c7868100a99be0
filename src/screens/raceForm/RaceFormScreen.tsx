import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/LoadFailure';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { createEmptyRaceInput, toRaceFormInput } from '@/domain/raceForm';
import { useSuggestedCourseIds } from '@/hooks/races/useRaces';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RootScreenProps } from '@/navigation/routes';

import { RaceForm } from './RaceForm';

const SKELETON_CARDS = [
  { shape: 'text', height: 72 },
  { shape: 'text', height: 184 },
  { shape: 'text', height: 72 },
] as const;

/** Loads the course suggestions, the first of which is the form's default course. */
export function RaceFormScreen({ navigation, route }: RootScreenProps<'RaceForm'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, courseId, race } = route.params;
  const suggestionsQuery = useSuggestedCourseIds(date);
  const header = (
    <ScreenHeader
      title={t(race ? 'entry.raceForm.editTitle' : 'entry.raceForm.addTitle')}
      subtitle={race ? undefined : formatDate(date, 'full')}
      onBack={() => navigation.goBack()}
    />
  );

  if (!suggestionsQuery.data) {
    return (
      <FormScreen header={header} footer={null}>
        {suggestionsQuery.isError ? (
          <LoadFailure onRetry={() => void suggestionsQuery.refetch()} />
        ) : (
          <Skeleton cards={SKELETON_CARDS} />
        )}
      </FormScreen>
    );
  }
  const defaultValues = race
    ? toRaceFormInput(race)
    : createEmptyRaceInput(date, courseId ?? suggestionsQuery.data[0]);
  return (
    <RaceForm
      header={header}
      defaultValues={defaultValues}
      race={race}
      suggestedCourseIds={suggestionsQuery.data}
    />
  );
}
