import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import type { BetEditor } from './useBetEditor';

export function BetFormHeader({ editor }: { editor: BetEditor }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { savedBets, isFinished, finishAdding } = editor;
  const isEditing = editor.editedBet !== undefined;
  const savedBetCount = savedBets.length;
  const stepLabel = !isEditing && (
    <AppText variant="caption">{t('entry.step', { step: 2 })}</AppText>
  );
  // While the form has no changes, its main button is Done.
  const doneButton = savedBetCount > 0 && !isFinished && (
    <TextButton label={t('common.actions.done')} color={colors.accent} onPress={finishAdding} />
  );

  return (
    <ScreenHeader
      title={t(isEditing ? 'betForm.editTitle' : 'common.actions.addBet')}
      subtitle={
        savedBetCount > 0 ? t('betForm.savedBetCount', { count: savedBetCount }) : undefined
      }
      onBack={() => navigation.goBack()}
      trailing={doneButton || stepLabel}
    />
  );
}
