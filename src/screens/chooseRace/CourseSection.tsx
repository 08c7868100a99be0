import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RaceRow } from '@/components/RaceRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { getRacecourse } from '@/domain/masterData';
import type { Race } from '@/domain/race';
import { hasNumberedRaces, type RaceDay } from '@/domain/raceDay';
import { useLanguage } from '@/hooks/app/useLanguage';

import { RaceGrid } from './RaceGrid';

interface CourseSectionProps {
  raceDay: RaceDay;
  courseId: string;
  currentRace: Race | undefined;
  onSelectRace: (race: Race) => void;
  /** A null raceNumber selects the whole day. */
  onSelectNumber: (courseId: string, raceNumber: number | null) => void;
}

/**
 * One course: a row for each graded race and each race that has no tile, then the tiles.
 * Memoized, so that the tiles do not render again while the bet form opens.
 */
export const CourseSection = memo(function CourseSection({
  raceDay,
  courseId,
  currentRace,
  onSelectRace,
  onSelectNumber,
}: CourseSectionProps) {
  const { t } = useTranslation();
  const courseName = getRacecourse(courseId).name[useLanguage()];
  const hasTiles = hasNumberedRaces(courseId);
  const rowRaces = raceDay.races
    .filter((race) => race.courseId === courseId)
    .filter((race) => race.source === 'master' || race.raceNumber === null || !hasTiles);

  return (
    <>
      <SectionHeader
        icon={IconMapPin}
        title={courseName}
        trailing={
          hasTiles && (
            <Touchable
              label={t('entry.chooseRace.wholeDayAt', { course: courseName })}
              onPress={() => onSelectNumber(courseId, null)}
              style={styles.wholeDayButton}
            >
              <IconPlus size={14} color={colors.secondaryText} />
              <AppText variant="control" color={colors.secondaryText}>
                {t('entry.chooseRace.wholeDay')}
              </AppText>
            </Touchable>
          )
        }
      />
      <Card
        style={[
          styles.card,
          hasTiles && styles.bottomPadding,
          rowRaces.length === 0 && styles.topPadding,
        ]}
      >
        {rowRaces.map((race) => (
          <RaceRow
            key={race.id}
            race={race}
            isSelected={race.id === currentRace?.id}
            onPress={() => onSelectRace(race)}
          />
        ))}
        {hasTiles && (
          <RaceGrid
            raceDay={raceDay}
            courseId={courseId}
            currentRace={currentRace}
            onSelect={(raceNumber) => onSelectNumber(courseId, raceNumber)}
          />
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  topPadding: { paddingTop: 10 },
  bottomPadding: { paddingBottom: 10 },
  // The touch target overlaps the gaps around the header, which keeps the height of its title.
  wholeDayButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.card,
    marginBottom: -spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.gap,
  },
});
