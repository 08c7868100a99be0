import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { Race } from '@/domain/race';
import type { RaceAnswers, RaceQuestion } from '@/import/races/raceQuestions';
import { PagedList } from '@/screens/import/PagedList';

import { QuestionHeader } from './QuestionHeader';
import { RaceQuestionRow } from './RaceQuestionRow';

interface RaceQuestionsStepProps {
  initialQuestions: RaceQuestion[];
  onConfirm: (answers: RaceAnswers) => void;
}

/** Gives raceNumber to race, and takes it from any other race of the same date and course. */
function assignRaceNumber(questions: RaceQuestion[], race: Race, raceNumber: number | null) {
  return questions.map((question) => {
    if (question.race === race) {
      return { ...question, raceNumber };
    }
    const isSameMeeting =
      question.race.date === race.date && question.race.courseId === race.courseId;
    return isSameMeeting && question.raceNumber === raceNumber
      ? { ...question, raceNumber: null }
      : question;
  });
}

export function RaceQuestionsStep({ initialQuestions, onConfirm }: RaceQuestionsStepProps) {
  const { t } = useTranslation();
  const [questions, setQuestions] = useState(initialQuestions);

  function confirmAnswers() {
    onConfirm(Object.fromEntries(questions.map(({ race, raceNumber }) => [race.id, raceNumber])));
  }

  return (
    <>
      <PagedList
        header={<QuestionHeader title={t('csv.races.title')} message={t('csv.races.message')} />}
        items={questions}
        renderItem={(question, position) => (
          <CardSegment {...position}>
            <RaceQuestionRow
              question={question}
              onSelect={(raceNumber) =>
                setQuestions(assignRaceNumber(questions, question.race, raceNumber))
              }
            />
          </CardSegment>
        )}
      />
      <ScreenFooter>
        <Button label={t('common.actions.continue')} onPress={confirmAnswers} />
      </ScreenFooter>
    </>
  );
}
