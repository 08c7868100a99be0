import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { countCharacters, MAX_NOTE_LENGTH } from '@/domain/validation';

import { useBetField, useUpdateFields } from './useBetFields';

export function NoteField() {
  const { t } = useTranslation();
  const updateFields = useUpdateFields();
  const { fieldRef, value, errorReason } = useBetField('note');

  // There is no maxLength, because it would truncate pasted text silently.
  return (
    <TextField
      ref={fieldRef}
      label={t('betForm.note')}
      isCompact
      placeholder={t('betForm.notePlaceholder')}
      value={value}
      onChangeText={(note) => updateFields({ note })}
      errorMessage={errorReason && t('entry.errors.tooLong', { max: MAX_NOTE_LENGTH })}
      textVariant="body"
      multiline
      footer={
        value !== '' && (
          <AppText variant="caption" color={colors.text} align="right">
            {`${countCharacters(value)} / ${MAX_NOTE_LENGTH}`}
          </AppText>
        )
      }
    />
  );
}
