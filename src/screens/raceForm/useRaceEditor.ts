import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import type { CourseSuggestions } from '@/domain/courseSuggestions';
import type { IsoDate } from '@/domain/dates';
import { type RaceFormInput, type RaceFormOutput, raceFormSchema } from '@/domain/formSchemas';
import type { Language } from '@/domain/language';
import { formatInteger } from '@/domain/numberFormat';
import type { Race, RaceDetails } from '@/domain/race';
import { createRaceReference, findSameRace } from '@/domain/raceIdentity';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useRaceDay, useSaveCustomRace } from '@/hooks/races/useRaces';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';

export interface RaceEditorOptions {
  date: IsoDate;
  /** The custom race to correct. Undefined adds a race. */
  race: Race | undefined;
  suggestedCourseIds: CourseSuggestions;
}

function createFormInput(
  { date, race, suggestedCourseIds }: RaceEditorOptions,
  language: Language,
): RaceFormInput {
  return {
    date,
    courseId: race?.courseId ?? suggestedCourseIds[0],
    raceNumber: race?.raceNumber ?? null,
    typedName: race?.name[language] ?? '',
    surface: race?.surface ?? null,
    distanceM: race?.distanceM ? formatInteger(race.distanceM) : '',
    grade: race?.grade ?? null,
  };
}

function toRaceDetails({ surface, distanceM, grade, ...identity }: RaceFormOutput): RaceDetails {
  return { ...createRaceReference(identity), surface, distanceM, grade, raceClass: null };
}

/** The state and actions of the manual race form. */
export function useRaceEditor(options: RaceEditorOptions) {
  const navigation = useRootNavigation();
  const saveCustomRace = useSaveCustomRace(options.race?.id);
  const { saveStatus, runSave } = useSaveStatus();
  const form = useForm({
    resolver: zodResolver(raceFormSchema),
    defaultValues: createFormInput(options, useLanguage()),
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const [date, courseId, raceNumber, typedName] = useWatch({
    control: form.control,
    name: ['date', 'courseId', 'raceNumber', 'typedName'],
  });
  const racesOnDate = useRaceDay(date).data?.races ?? [];
  const sameRace = findSameRace(
    createRaceReference({ date, courseId, raceNumber, typedName }),
    racesOnDate.filter((race) => race.id !== options.race?.id),
  );
  // A race that lacks its surface or distance still needs those fields.
  const listedRace = sameRace?.surface && sameRace.distanceM ? sameRace : null;

  function saveRace(details: RaceDetails) {
    return runSave(async () => {
      const race = await saveCustomRace.mutateAsync(details);
      discardGuard.disableGuard();
      // Returns to the bet form when one is open, and replaces this screen with one otherwise.
      navigation.popTo('BetForm', { race }, { merge: true });
    });
  }

  function submitForm() {
    if (listedRace) {
      void saveRace(listedRace);
    } else {
      void form.handleSubmit((output) => saveRace(toRaceDetails(output)))();
    }
  }

  return { form, discardGuard, saveStatus, listedRace, submitForm };
}
