import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';

import { DeleteBetButton } from './DeleteBetButton';
import type { BetEditor, SaveAction } from './useBetEditor';

export function BetFormActions({ editor }: { editor: BetEditor }) {
  const { t } = useTranslation();
  const { saveStatus, lastAction, editedBet, isFinished, submitForm } = editor;

  function getButtonProps(action: SaveAction, idleLabel: string): ButtonProps {
    const buttonStatus = action === lastAction ? saveStatus : 'idle';
    const isLocked = saveStatus === 'saving' || saveStatus === 'saved';
    return {
      label: buttonStatus === 'saved' ? t('betForm.saved') : idleLabel,
      icon: buttonStatus === 'saved' ? IconCheck : undefined,
      isBusy: buttonStatus === 'saving',
      isDisabled: isLocked && action !== lastAction,
      onPress: () => submitForm(action),
    };
  }

  return (
    <>
      {saveStatus === 'failed' && <Notice tone="error" message={t('entry.errors.saveFailed')} />}
      <View style={styles.row}>
        {editedBet ? (
          <DeleteBetButton
            bet={editedBet}
            onDeleted={editor.discardGuard.disableGuard}
            style={styles.button}
          />
        ) : (
          <Button
            variant="secondary"
            style={[styles.button, styles.wideButton]}
            {...getButtonProps('saveAndAddAnother', t('betForm.saveAndAddAnother'))}
          />
        )}
        {isFinished ? (
          <Button
            style={styles.button}
            label={t('common.actions.done')}
            onPress={editor.finishAdding}
          />
        ) : (
          <Button style={styles.button} {...getButtonProps('save', t('common.actions.save'))} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
  wideButton: { flex: 2.3 },
});
