import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconColumns3 from '@tabler/icons-react-native/IconColumns3';
import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { groupBy } from '@/domain/groupBy';
import type { ImportDraft, ReadFile } from '@/hooks/import/importPipeline';
import type { DraftStep } from '@/hooks/import/useImportDraft';
import { getExcerpt } from '@/screens/import/fileMessages';

interface AnswersCardProps {
  draft: ImportDraft;
  onShowStep: (step: DraftStep) => void;
}

/** The answers and mappings that the preview was computed with. Each row opens its step. */
export function AnswersCard({ draft, onShowStep }: AnswersCardProps) {
  const { t } = useTranslation();
  const { files, preview } = draft;
  const { raceQuestions, matchQuestions } = preview;
  const separateCount = matchQuestions.filter(({ answer }) => answer === 'separate').length;
  // Files with the same headers share one mapping.
  const layoutFiles = [...groupBy(files, (file) => file.mappingKey ?? file.id).values()].flatMap(
    (group) => group.slice(0, 1),
  );

  function describeColumns({ name, ignoredHeaders }: ReadFile): string {
    const headers = ignoredHeaders.map(getExcerpt).join(t('csvFile.listSeparator'));
    const text = headers === '' ? t('csv.columns.allRead') : t('csv.columns.ignored', { headers });
    return layoutFiles.length === 1 ? text : `${name}\n${text}`;
  }

  return (
    <ListCard>
      {matchQuestions.length > 0 && (
        <ListRow
          title={t('csv.matches.answer')}
          subtitle={t('csv.matches.answerCounts', {
            sameCount: matchQuestions.length - separateCount,
            separateCount,
          })}
          leading={<IconBadge icon={IconArrowsExchange} color={colors.info} />}
          onPress={() => onShowStep({ name: 'matches', draft, questions: matchQuestions })}
        />
      )}
      {raceQuestions.length > 0 && (
        <ListRow
          title={t('csv.races.answer')}
          subtitle={t('csv.races.confirmedCount', {
            confirmedCount: raceQuestions.filter(({ raceNumber }) => raceNumber !== null).length,
            questionCount: raceQuestions.length,
          })}
          leading={<IconBadge icon={IconTrophy} color={colors.warning} />}
          onPress={() => onShowStep({ name: 'races', draft })}
        />
      )}
      {layoutFiles.map((file) => (
        <ListRow
          key={file.id}
          title={t('csvFile.columns.title')}
          subtitle={describeColumns(file)}
          leading={<IconBadge icon={IconColumns3} color={colors.grade1} />}
          onPress={() => onShowStep({ name: 'columns', file, files })}
        />
      ))}
    </ListCard>
  );
}
