import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import type { BetFormInput } from '@/domain/formSchemas';
import { countCharacters, MAX_NOTE_LENGTH } from '@/domain/validation';

export function NoteField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BetFormInput, 'note'>({ name: 'note' });
  const { ref, value, onChange } = field;

  // There is no maxLength, because it would truncate pasted text silently.
  return (
    <TextField
      ref={ref}
      label={t('betForm.note')}
      hint={`${countCharacters(value)} / ${MAX_NOTE_LENGTH}`}
      placeholder={t('betForm.notePlaceholder')}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error && t('entry.errors.tooLong', { max: MAX_NOTE_LENGTH })}
      textVariant="body"
      multiline
    />
  );
}
