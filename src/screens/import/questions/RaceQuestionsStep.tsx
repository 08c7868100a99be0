import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { findMergedRace } from '@/domain/gradedNumbers';
import type { Race } from '@/domain/race';
import type { StoredRecords } from '@/domain/storedRecords';
import type { RaceAnswers, RaceQuestion } from '@/import/races/raceQuestions';
import { PagedList } from '@/screens/import/PagedList';

import { QuestionHeader } from './QuestionHeader';
import { RaceQuestionRow } from './RaceQuestionRow';

interface RaceQuestionsStepProps {
  initialQuestions: RaceQuestion[];
  stored: StoredRecords;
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

function countMergedBets({ races, bets }: StoredRecords, question: RaceQuestion): number {
  const mergedRace = findMergedRace(question.race, question.raceNumber, races);
  return mergedRace ? bets.filter((bet) => bet.raceId === mergedRace.id).length : 0;
}

export function RaceQuestionsStep({ initialQuestions, stored, onConfirm }: RaceQuestionsStepProps) {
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
              mergedBetCount={countMergedBets(stored, question)}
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
