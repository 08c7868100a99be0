import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { GradedRaceQuestion } from '@/components/GradedRaceQuestion';
import { QueryContent } from '@/components/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import type { Race } from '@/domain/race';
import { hasNumberedRaces, type RaceDay } from '@/domain/raceDay';
import { useToday } from '@/hooks/app/useToday';
import { useEntryDate } from '@/hooks/bets/useEntryDate';
import { useRaceChoice } from '@/hooks/races/useRaceChoice';
import type { RootScreenProps } from '@/navigation/routes';

import { ChooseRaceActions } from './ChooseRaceActions';
import { CourseSection } from './CourseSection';
import { DateSelector } from './DateSelector';
import { NoRacesCard } from './NoRacesCard';

const SKELETON_CARDS = [
  { shape: 'rows', height: 174 },
  { shape: 'rows', height: 174 },
] as const;

export function ChooseRaceScreen({ navigation, route }: RootScreenProps<'ChooseRace'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { currentRace, date: initialDate } = route.params ?? {};
  const { getEntryDate } = useEntryDate();
  const [selectedDate, setSelectedDate] = useState(
    () => currentRace?.date ?? initialDate ?? getEntryDate(),
  );
  // With no selection, the date advances with today.
  const date = selectedDate ?? today;
  const [addedCourseIds, setAddedCourseIds] = useState<string[]>([]);
  // Returns to the bet form when one is open, and opens one otherwise.
  const selectRace = useCallback(
    (race: Race) => navigation.navigate('BetForm', { race }, { pop: true, merge: true }),
    [navigation],
  );
  const { raceDayQuery, chooseRace, question } = useRaceChoice(date, selectRace);
  const scrollViewRef = useRef<ScrollView>(null);

  function selectDate(newDate: IsoDate | undefined) {
    setSelectedDate(newDate);
    setAddedCourseIds([]);
  }

  function addCourse(courseId: string) {
    if (hasNumberedRaces(courseId)) {
      setAddedCourseIds([courseId, ...addedCourseIds]);
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else {
      navigation.navigate('RaceForm', { date, courseId });
    }
  }

  function renderRaceDay(raceDay: RaceDay) {
    // raceDay.courseIds lacks the course of a currentRace that is not stored yet.
    const currentCourseIds = currentRace?.date === raceDay.date ? [currentRace.courseId] : [];
    const courseIds = new Set([
      ...addedCourseIds,
      ...raceDay.courseIds,
      ...currentCourseIds.filter(hasNumberedRaces),
    ]);
    if (courseIds.size === 0) {
      return <NoRacesCard date={raceDay.date} onSelectDate={selectDate} />;
    }
    return [...courseIds].map((courseId) => (
      <CourseSection
        key={courseId}
        raceDay={raceDay}
        courseId={courseId}
        currentRace={currentRace}
        onSelectRace={selectRace}
        onSelectNumber={chooseRace}
      />
    ));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('entry.chooseRace.title')}
        backKind={currentRace ? 'back' : 'close'}
        onBack={() => navigation.goBack()}
        trailing={
          !currentRace && <AppText variant="caption">{t('entry.step', { step: 1 })}</AppText>
        }
      />
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <DateSelector date={date} onChange={selectDate} />
        <QueryContent query={raceDayQuery} skeletonCards={SKELETON_CARDS}>
          {renderRaceDay}
        </QueryContent>
      </ScrollView>
      <ChooseRaceActions
        onAddCourse={addCourse}
        onEnterRace={() => navigation.navigate('RaceForm', { date, courseId: addedCourseIds[0] })}
      />
      <GradedRaceQuestion question={question} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
