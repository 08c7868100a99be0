import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { DiscardSheet } from '@/components/DiscardSheet';
import { RaceRow } from '@/components/RaceRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';

import { RaceConditionFields } from './RaceConditionFields';
import { RaceIdentityFields } from './RaceIdentityFields';
import { type RaceEditorOptions, useRaceEditor } from './useRaceEditor';

export function RaceForm({ header, ...options }: RaceEditorOptions & { header: ReactNode }) {
  const { t } = useTranslation();
  const { form, discardGuard, saveStatus, listedRace, submitForm } = useRaceEditor(options);
  const isEditing = options.race !== undefined;

  return (
    <FormProvider {...form}>
      <FormScreen
        header={header}
        footer={
          <>
            {saveStatus === 'failed' && (
              <Notice tone="error" message={t('entry.errors.saveFailed')} />
            )}
            <Button
              label={t(isEditing ? 'entry.raceForm.save' : 'common.actions.continue')}
              isBusy={saveStatus === 'saving'}
              onPress={submitForm}
            />
          </>
        }
      >
        {isEditing && (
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
        <RaceIdentityFields suggestedCourseIds={options.suggestedCourseIds} />
        {listedRace ? (
          <Field label={t(isEditing ? 'entry.raceForm.willMerge' : 'entry.raceForm.alreadyListed')}>
            <ListCard>
              <RaceRow race={listedRace} onPress={submitForm} />
            </ListCard>
          </Field>
        ) : (
          <RaceConditionFields />
        )}
      </FormScreen>
      <DiscardSheet guard={discardGuard} />
    </FormProvider>
  );
}
