import { useCallback, useMemo, useState } from 'react';

import type { IsoDate } from '@/domain/dates';
import { findPossibleMasterRace } from '@/domain/gradedNumbers';
import type { Race } from '@/domain/race';
import { createNumberedRace } from '@/domain/raceCompletion';
import { findSameRace } from '@/domain/raceIdentity';

import { useCreateRace } from './useCreateRace';
import { useRaceDay } from './useRaces';

/** Asks whether masterRace, which has no number, is race raceNumber of its meeting. */
export interface GradedQuestion {
  masterRace: Race;
  raceNumber: number;
  /** Receives masterRace with its confirmed number, or null for the answer no. */
  onAnswer: (confirmedRace: Race | null) => void;
  onCancel: () => void;
}

/**
 * Resolves a course and number on date to a stored race or a new one, and passes it to onChoose.
 * While question is not null, render it with GradedRaceQuestion.
 */
export function useRaceChoice(date: IsoDate, onChoose: (race: Race) => void) {
  const raceDayQuery = useRaceDay(date);
  const createRace = useCreateRace();
  const [question, setQuestion] = useState<GradedQuestion | null>(null);

  // The previous date stays on screen until the races of date are read.
  const raceDay = useMemo(
    () => raceDayQuery.data ?? { date, races: [] },
    [raceDayQuery.data, date],
  );

  /** A null raceNumber chooses the whole day. */
  const chooseRace = useCallback(
    (courseId: string, raceNumber: number | null) => {
      const details = createNumberedRace({ date: raceDay.date, courseId, raceNumber });
      const storedRace = findSameRace(details, raceDay.races);
      const masterRace = findPossibleMasterRace(details, raceDay.races);
      if (storedRace || !masterRace || raceNumber === null) {
        onChoose(storedRace ?? createRace(details));
        return;
      }
      setQuestion({
        masterRace,
        raceNumber,
        onAnswer: (confirmedRace) => {
          setQuestion(null);
          onChoose(confirmedRace ?? createRace(details));
        },
        onCancel: () => setQuestion(null),
      });
    },
    [raceDay, createRace, onChoose],
  );

  return { raceDayQuery, chooseRace, question };
}
