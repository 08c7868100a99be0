import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { formatCourseAndNumber } from '@/domain/raceLabels';
import { useLanguage } from '@/hooks/app/useLanguage';
import type { GradedQuestion } from '@/hooks/races/useRaceChoice';
import { useConfirmRaceNumber } from '@/hooks/races/useRaceMutations';

import { RaceSummary } from './RaceSummary';

function QuestionSheet({ masterRace, raceNumber, onAnswer, onCancel }: GradedQuestion) {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirmNumber = useConfirmRaceNumber();
  const names = {
    race: masterRace.name[language],
    location: formatCourseAndNumber({ courseId: masterRace.courseId, raceNumber }, language),
  };

  function answerYes() {
    confirmNumber.mutate(
      { race: masterRace, raceNumber, shouldLeaveBets: false },
      { onSuccess: ({ race }) => onAnswer(race) },
    );
  }

  return (
    <Sheet isOpen title={t('entry.gradedQuestion.title', names)} onClose={onCancel}>
      <RaceSummary race={masterRace} />
      <AppText color={colors.secondaryText}>{t('entry.gradedQuestion.message')}</AppText>
      {confirmNumber.isError && <Notice tone="error" message={t('entry.race.saveFailed')} />}
      <Button
        label={t('entry.gradedQuestion.yes')}
        isBusy={confirmNumber.isPending}
        onPress={answerYes}
      />
      <Button
        variant="secondary"
        label={t('entry.gradedQuestion.no')}
        isDisabled={confirmNumber.isPending}
        onPress={() => onAnswer(null)}
      />
    </Sheet>
  );
}

/** Asks whether a chosen number is a graded race whose number is not published, and stores a yes. */
export function GradedRaceQuestion({ question }: { question: GradedQuestion | null }) {
  return question && <QuestionSheet {...question} />;
}
