import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Race } from '@/domain/race';
import { formatRaceLabel } from '@/domain/raceLabels';
import { useLanguage } from '@/hooks/app/useLanguage';

interface MergeQuestionProps {
  /** The race that would receive the bets. Null hides the question. */
  targetRace: Race | null;
  betCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function MergeQuestion({ targetRace, betCount, onConfirm, onCancel }: MergeQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!targetRace) {
    return null;
  }
  const values = { count: betCount, race: formatRaceLabel(targetRace, language) };

  return (
    <ConfirmSheet
      isOpen
      title={t('entry.merge.title')}
      message={t('entry.merge.message', values)}
      confirmButton={{ label: t('entry.merge.confirm', values), onPress: onConfirm }}
      onClose={onCancel}
    />
  );
}
