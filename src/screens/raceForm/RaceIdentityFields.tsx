import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { TextField } from '@/components/ui/TextField';
import type { RaceFormInput } from '@/domain/formSchemas';
import { OVERSEAS_COURSE_ID } from '@/domain/race';
import { createCustomRaceName, MAX_RACE_NUMBER, parseRaceNumber } from '@/domain/raceIdentity';
import { MAX_RACE_NAME_LENGTH } from '@/domain/validation';
import { useLanguage } from '@/hooks/app/useLanguage';

import { CourseField } from './CourseField';

const RACE_NUMBERS = Array.from({ length: MAX_RACE_NUMBER }, (_, index) => index + 1);
const TRAILING_DIGIT_PATTERN = /[0-9０-９]\s*$/;

/** The course, name and number. Until the user types a name, it is generated from the other two. */
export function RaceIdentityFields({ suggestedCourseIds }: { suggestedCourseIds: string[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field: courseField } = useController<RaceFormInput, 'courseId'>({ name: 'courseId' });
  const { field: numberField } = useController<RaceFormInput, 'raceNumber'>({ name: 'raceNumber' });
  const { field: nameField, fieldState: nameState } = useController<RaceFormInput, 'typedName'>({
    name: 'typedName',
  });
  const { ref: nameRef, value: name, onChange: setName } = nameField;
  const nameErrorMessage =
    nameState.error?.message === 'tooLong'
      ? t('entry.errors.tooLong', { max: MAX_RACE_NAME_LENGTH })
      : t('entry.errors.nameRequired');

  function setCourseAndNumber(courseId: string, raceNumber: number | null) {
    courseField.onChange(courseId);
    numberField.onChange(raceNumber);
    if (name.trim() === '' || parseRaceNumber(name) !== null) {
      setName(createCustomRaceName({ courseId, raceNumber, typedName: '' }).name[language]);
    }
  }

  function handleNameChange(typedName: string) {
    setName(typedName);
    // A trailing digit may still become a name such as 3歳未勝利, so it does not select a number.
    if (!TRAILING_DIGIT_PATTERN.test(typedName)) {
      numberField.onChange(parseRaceNumber(typedName) ?? numberField.value);
    }
  }

  return (
    <>
      <CourseField
        courseId={courseField.value}
        suggestedCourseIds={suggestedCourseIds}
        onChange={(courseId) => setCourseAndNumber(courseId, numberField.value)}
      />
      <TextField
        ref={nameRef}
        label={t('entry.raceForm.name')}
        hint={
          courseField.value === OVERSEAS_COURSE_ID ? t('entry.raceForm.overseasHint') : undefined
        }
        placeholder={t('entry.raceForm.namePlaceholder')}
        value={name}
        onChangeText={handleNameChange}
        errorMessage={nameState.error && nameErrorMessage}
        autoCorrect={false}
        enterKeyHint="done"
        shortcuts={
          <ChipGrid
            label={t('entry.raceForm.number')}
            values={RACE_NUMBERS}
            selectedValue={numberField.value}
            getLabel={(raceNumber) => `${raceNumber}R`}
            onSelect={(raceNumber) =>
              setCourseAndNumber(
                courseField.value,
                raceNumber === numberField.value ? null : raceNumber,
              )
            }
            maxColumnCount={6}
          />
        }
      />
    </>
  );
}
