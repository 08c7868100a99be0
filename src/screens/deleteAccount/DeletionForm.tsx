import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { normalizeWidth } from '@/domain/textFolding';
import type { DeletionState } from '@/hooks/session/useAccountDeletion';

const CONFIRMATION_WORD = 'DELETE';

interface DeletionFormProps extends PropsWithChildren {
  header: ReactNode;
  /** The locale section that holds the labels of the field and the button. */
  textKey: 'deletion' | 'orphanedRecords';
  state: DeletionState;
  isExporting: boolean;
  onSubmit: () => void;
}

/** Shows children above the confirmation field. onSubmit is reachable only while it holds DELETE. */
export function DeletionForm({
  header,
  textKey,
  state,
  isExporting,
  onSubmit,
  children,
}: DeletionFormProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isDeleting = state.status === 'deleting';
  // A Japanese keyboard can produce full-width letters.
  const typedWord = normalizeWidth(typedText).trim();
  const isConfirmed = typedWord === CONFIRMATION_WORD;
  const hasWrongCase = !isConfirmed && typedWord.toUpperCase() === CONFIRMATION_WORD;
  const buttonLabels = {
    idle: t(`account.${textKey}.submit`),
    deleting: t('account.deletion.deleting'),
    failed: t('common.actions.retry'),
  };

  function handleSubmit() {
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {state.status === 'failed' && (
            <Notice tone="error" message={t(`account.deletion.failures.${state.failure}`)} />
          )}
          <Button
            variant="danger"
            icon={IconTrash}
            label={buttonLabels[state.status]}
            isBusy={isDeleting}
            isDisabled={!isConfirmed || isExporting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {children}
      <TextField
        label={t(`account.${textKey}.confirmationLabel`, { word: CONFIRMATION_WORD })}
        errorMessage={hasWrongCase ? t('account.deletion.wrongCase') : undefined}
        value={typedText}
        onChangeText={setTypedText}
        readOnly={isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
