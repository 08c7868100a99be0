import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RaceNumberGrid } from '@/components/RaceNumberGrid';
import { TextField } from '@/components/ui/TextField';
import { OVERSEAS_COURSE_ID, type RaceDetails } from '@/domain/race';
import type { RaceFormInput } from '@/domain/raceForm';
import { parseCourseAndNumber, RACE_NUMBERS } from '@/domain/raceNumber';
import { isWholeDay } from '@/domain/raceReference';
import { MAX_RACE_NAME_LENGTH } from '@/domain/validation';
import { useLanguage } from '@/hooks/app/useLanguage';

import { CourseField } from './CourseField';

const TRAILING_DIGIT_PATTERN = /[0-9０-９]\s*$/;

interface RaceIdentityFieldsProps {
  /** The race that the form's current values describe. Its name is the placeholder. */
  details: RaceDetails;
  suggestedCourseIds: string[];
}

/** The course, name and number. A name such as `京都10R` selects the other two. */
export function RaceIdentityFields({ details, suggestedCourseIds }: RaceIdentityFieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field: courseField } = useController<RaceFormInput, 'courseId'>({ name: 'courseId' });
  const { field: numberField } = useController<RaceFormInput, 'raceNumber'>({ name: 'raceNumber' });
  const { field: nameField, fieldState: nameState } = useController<RaceFormInput, 'typedName'>({
    name: 'typedName',
  });
  const { ref: nameRef, value: name, onChange: setName } = nameField;
  const isOverseas = courseField.value === OVERSEAS_COURSE_ID;

  function setCourseAndNumber(courseId: string, raceNumber: number | null) {
    courseField.onChange(courseId);
    numberField.onChange(raceNumber);
  }

  function selectCourseAndNumber(courseId: string, raceNumber: number | null) {
    setCourseAndNumber(courseId, raceNumber);
    if (parseCourseAndNumber(name)) {
      setName('');
    }
  }

  function handleNameChange(typedName: string) {
    setName(typedName);
    const typedIdentity = parseCourseAndNumber(typedName);
    // A trailing digit may still become a name such as 3歳未勝利, so it does not select a number.
    if (typedIdentity && !TRAILING_DIGIT_PATTERN.test(typedName)) {
      setCourseAndNumber(typedIdentity.courseId ?? courseField.value, typedIdentity.raceNumber);
    }
  }

  return (
    <>
      <CourseField
        courseId={courseField.value}
        suggestedCourseIds={suggestedCourseIds}
        onChange={(courseId) => selectCourseAndNumber(courseId, numberField.value)}
      />
      <TextField
        ref={nameRef}
        label={t('entry.raceForm.name')}
        hint={t(isOverseas ? 'entry.raceForm.overseasHint' : 'entry.raceForm.nameHint')}
        placeholder={
          isWholeDay(details) ? t('entry.raceForm.namePlaceholder') : details.name[language]
        }
        value={name}
        onChangeText={handleNameChange}
        errorMessage={nameState.error && t('entry.errors.tooLong', { max: MAX_RACE_NAME_LENGTH })}
        autoCorrect={false}
        enterKeyHint="done"
        footer={
          <RaceNumberGrid
            raceNumbers={RACE_NUMBERS}
            selectedNumber={numberField.value}
            onSelect={(raceNumber) =>
              selectCourseAndNumber(
                courseField.value,
                raceNumber === numberField.value ? null : raceNumber,
              )
            }
          />
        }
      />
    </>
  );
}
