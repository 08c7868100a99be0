import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import type { BetEditor } from './useBetEditor';

export function BetFormHeader({ editor, isEditing }: { editor: BetEditor; isEditing: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { savedBets, showInBetList } = editor;
  const lastSavedBet = savedBets.at(-1);
  const stepLabel = !isEditing && (
    <AppText variant="caption">{t('entry.step', { step: 2 })}</AppText>
  );
  // After "Save and add another", Save would add one more ticket. Done leaves without adding one.
  const doneButton = lastSavedBet && (
    <TextButton
      label={t('common.actions.done')}
      color={colors.accent}
      onPress={() => showInBetList(lastSavedBet)}
    />
  );

  return (
    <ScreenHeader
      title={t(isEditing ? 'betForm.editTitle' : 'common.actions.addBet')}
      subtitle={lastSavedBet && t('betForm.savedBetCount', { count: savedBets.length })}
      onBack={() => navigation.goBack()}
      trailing={doneButton ?? stepLabel}
    />
  );
}
