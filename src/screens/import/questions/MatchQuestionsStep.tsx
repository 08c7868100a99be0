import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/theme';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import { usePreviewLookups } from '@/hooks/import/usePreviewLookups';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { Match, MatchAnswer, MatchAnswers } from '@/import/matching/match';
import { PagedList } from '@/screens/import/PagedList';

import { MatchQuestionCard } from './MatchQuestionCard';

const BULK_ANSWERS = ['same', 'separate'] as const;

interface MatchQuestionsStepProps {
  draft: ImportDraft;
  initialQuestions: Match[];
  onConfirm: (answers: MatchAnswers) => void;
}

export function MatchQuestionsStep({
  draft,
  initialQuestions,
  onConfirm,
}: MatchQuestionsStepProps) {
  const { t } = useTranslation();
  const { preview, answers } = draft;
  const { describeMatch } = usePreviewLookups(preview);
  const [questions, setQuestions] = useState(initialQuestions);
  const [keepsOthersSeparate, setKeepsOthersSeparate] = useState(
    answers.matches.keepsOthersSeparate,
  );
  const certainCount = [...preview.duplicates, ...preview.updates].filter(
    ({ kind }) => kind === 'certain',
  ).length;
  const bulkAnswer = BULK_ANSWERS.find((candidate) =>
    questions.every(({ answer }) => answer === candidate),
  );
  useAnnouncement(t('csv.matches.title', { count: questions.length }));

  function answerQuestion(question: Match, answer: MatchAnswer) {
    setQuestions(questions.map((other) => (other === question ? { ...other, answer } : other)));
    setKeepsOthersSeparate(false);
  }

  function answerAll(answer: MatchAnswer) {
    setQuestions(questions.map((question) => ({ ...question, answer })));
    setKeepsOthersSeparate(answer === 'separate');
  }

  function confirmAnswers() {
    const byMatchId = new Map(answers.matches.byMatchId);
    questions.forEach(({ id, answer }) =>
      keepsOthersSeparate ? byMatchId.delete(id) : byMatchId.set(id, answer),
    );
    onConfirm({ byMatchId, keepsOthersSeparate });
  }

  return (
    <>
      <PagedList
        header={
          <>
            <AppText color={colors.secondaryText}>
              {certainCount > 0
                ? t('csv.matches.certainCount', { count: certainCount })
                : t('csv.matches.message')}
            </AppText>
            {questions.length > 1 && (
              <SegmentedControl
                label={t('csv.matches.all.label')}
                values={BULK_ANSWERS}
                selectedValue={bulkAnswer}
                getLabel={(answer) => t(`csv.matches.all.${answer}`)}
                onSelect={answerAll}
              />
            )}
          </>
        }
        items={questions}
        renderItem={(question) => (
          <MatchQuestionCard
            question={question}
            description={describeMatch(question)}
            onAnswer={(answer) => answerQuestion(question, answer)}
          />
        )}
      />
      <ScreenFooter>
        <Button label={t('common.actions.continue')} onPress={confirmAnswers} />
      </ScreenFooter>
    </>
  );
}
