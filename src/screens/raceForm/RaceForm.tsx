import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { DiscardSheet } from '@/components/DiscardSheet';
import { GradedRaceQuestion } from '@/components/GradedRaceQuestion';
import { RaceConditionFields } from '@/components/RaceConditionFields';
import { RaceRow } from '@/components/RaceRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import type { Race } from '@/domain/race';
import type { RaceFormInput } from '@/domain/raceForm';
import { isWholeDay } from '@/domain/raceReference';

import { GradeField } from './GradeField';
import { MergeQuestion } from './MergeQuestion';
import { RaceIdentityFields } from './RaceIdentityFields';
import { useRaceEditor } from './useRaceEditor';

interface RaceFormProps {
  header: ReactNode;
  defaultValues: RaceFormInput;
  /** The custom race to correct. Undefined adds a race. */
  race: Race | undefined;
  suggestedCourseIds: string[];
}

export function RaceForm({ header, defaultValues, race, suggestedCourseIds }: RaceFormProps) {
  const { t } = useTranslation();
  const editor = useRaceEditor(defaultValues, race);
  const { form, entry, saveStatus, submitForm } = editor;
  const { details, sameRace } = entry;

  return (
    <FormProvider {...form}>
      <FormScreen
        header={header}
        footer={
          <>
            {saveStatus === 'failed' && (
              <Notice tone="error" message={t('entry.errors.saveFailed')} />
            )}
            {isWholeDay(details) && (
              <AppText variant="caption" color={colors.text} align="center">
                {t('entry.raceForm.wholeDayHint')}
              </AppText>
            )}
            <Button
              label={t(race ? 'entry.raceForm.save' : 'common.actions.continue')}
              isBusy={saveStatus === 'saving'}
              onPress={submitForm}
            />
          </>
        }
      >
        {race && (
          <Field label={t('entry.chooseRace.date')} hint={t('entry.raceForm.editHint')}>
            <Controller
              control={form.control}
              name="date"
              render={({ field }) => (
                <DateField
                  label={t('entry.chooseRace.date')}
                  date={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
        )}
        <RaceIdentityFields details={sameRace ?? details} suggestedCourseIds={suggestedCourseIds} />
        {sameRace ? (
          <Field
            label={t(
              entry.betCount > 0 ? 'entry.raceForm.willMerge' : 'entry.raceForm.alreadyListed',
            )}
          >
            <ListCard>
              <RaceRow race={sameRace} onPress={submitForm} />
            </ListCard>
          </Field>
        ) : (
          <>
            <RaceConditionFields details={details} hasShortcuts />
            <Controller
              control={form.control}
              name="grade"
              render={({ field }) => (
                <GradeField grade={field.value ?? details.grade} onChange={field.onChange} />
              )}
            />
          </>
        )}
      </FormScreen>
      <GradedRaceQuestion question={editor.gradedQuestion} />
      <MergeQuestion
        targetRace={editor.mergeTarget}
        betCount={entry.betCount}
        onConfirm={editor.saveEntry}
        onCancel={editor.cancelMerge}
      />
      <DiscardSheet guard={editor.discardGuard} />
    </FormProvider>
  );
}
