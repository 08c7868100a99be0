import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { ImportPreview } from '@/csv/preview/importPreview';
import type { PreviewStep } from '@/hooks/import/useCsvImport';

interface AnswersCardProps {
  preview: ImportPreview;
  onShowStep: (step: PreviewStep) => void;
}

/** The answers that the user gave. Each row leads back to its question. */
export function AnswersCard({ preview, onShowStep }: AnswersCardProps) {
  const { t } = useTranslation();
  const { raceQuestions, resultPairs, answers } = preview;
  if (raceQuestions.length === 0 && resultPairs.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {raceQuestions.length > 0 && (
        <ListRow
          title={t('csv.races.answer')}
          subtitle={t('csv.races.confirmedCount', {
            confirmedCount: raceQuestions.filter(({ raceNumber }) => raceNumber !== null).length,
            questionCount: raceQuestions.length,
          })}
          leading={<IconBadge icon={IconTrophy} color={colors.warning} />}
          onPress={() => onShowStep('races')}
        />
      )}
      {resultPairs.length > 0 && (
        <ListRow
          title={t('csv.results.answer')}
          subtitle={t(answers.areSameTickets ? 'csv.results.same' : 'csv.results.new')}
          leading={<IconBadge icon={IconArrowsExchange} color={colors.info} />}
          onPress={() => onShowStep('results')}
        />
      )}
    </ListCard>
  );
}
