import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type Bet, getGrossStake } from '@/domain/bet';
import { formatRaceLabel } from '@/domain/raceLabels';
import { useDeleteBet, useRestoreBet } from '@/hooks/bets/useBetMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useToast } from '@/hooks/ui/useToast';

interface DeleteBetButtonProps extends Pick<ButtonProps, 'style'> {
  bet: Bet;
  /** Called before the screen closes. */
  onDeleted: () => void;
}

/** Deletes bet after a confirmation, closes the screen and offers Undo. */
export function DeleteBetButton({ bet, onDeleted, style }: DeleteBetButtonProps) {
  const { t } = useTranslation();
  const { language, formatYen } = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const deleteBet = useDeleteBet();
  const restoreBet = useRestoreBet();
  const [isConfirming, setIsConfirming] = useState(false);

  // Runs after this component unmounts, when the callbacks of `mutate` would no longer fire.
  function undoDeletion() {
    restoreBet.mutateAsync(bet.id).then(
      () => showToast({ tone: 'success', message: t('betForm.delete.restored') }),
      () =>
        showToast({
          tone: 'error',
          message: t('betForm.delete.restoreFailed'),
          action: { label: t('common.actions.retry'), onPress: undoDeletion },
        }),
    );
  }

  function confirmDeletion() {
    setIsConfirming(false);
    deleteBet.mutate(bet.id, {
      onSuccess: () => {
        onDeleted();
        navigation.goBack();
        showToast({
          tone: 'success',
          message: t('betForm.delete.deleted'),
          action: { label: t('common.actions.undo'), onPress: undoDeletion },
        });
      },
      onError: () => showToast({ tone: 'error', message: t('betForm.delete.failed') }),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={IconTrash}
        label={t('common.actions.delete')}
        isBusy={deleteBet.isPending}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('betForm.delete.title')}
        message={t('betForm.delete.message', {
          race: formatRaceLabel(bet.race, language),
          betType: t(`common.betTypes.${bet.betType}`),
          stake: formatYen(getGrossStake(bet)),
        })}
        confirmButton={{
          variant: 'danger',
          icon: IconTrash,
          label: t('betForm.delete.confirm'),
          onPress: confirmDeletion,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
