import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';

interface CompletionSummaryProps {
  skippedCount: number;
  onDone: () => void;
  onReviewSkipped: () => void;
}

/** The state after the last race. */
export function CompletionSummary({
  skippedCount,
  onDone,
  onReviewSkipped,
}: CompletionSummaryProps) {
  const { t } = useTranslation();
  const doneButton = <Button label={t('common.actions.done')} onPress={onDone} />;

  if (skippedCount === 0) {
    return (
      <EmptyState
        icon={IconCircleCheck}
        color={colors.profit}
        title={t('entry.completeRaces.finished.title')}
        message={t('entry.completeRaces.finished.message')}
      >
        {doneButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={IconRulerMeasure}
      title={t('entry.completeRaces.skipped.title')}
      message={t('entry.completeRaces.skipped.message', {
        races: t('common.raceCount', { count: skippedCount }),
      })}
    >
      {doneButton}
      <Button
        label={t('entry.completeRaces.skipped.review')}
        variant="secondary"
        onPress={onReviewSkipped}
      />
    </EmptyState>
  );
}
