import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import { Fragment } from 'react';

import { RaceRow } from '@/components/RaceRow';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RaceWithBetCount } from '@/database/raceQueries';
import { RACECOURSES } from '@/domain/masterData';
import type { Race } from '@/domain/race';
import { useLanguage } from '@/hooks/app/useLanguage';

interface RacesByCourseProps {
  races: RaceWithBetCount[];
  selectedRaceId: string | undefined;
  onSelect: (race: Race) => void;
}

export function RacesByCourse({ races, selectedRaceId, onSelect }: RacesByCourseProps) {
  const language = useLanguage();
  const activeCourses = RACECOURSES.filter((course) =>
    races.some((race) => race.courseId === course.id),
  );

  return activeCourses.map((course) => (
    <Fragment key={course.id}>
      <SectionHeader icon={IconMapPin} title={course.name[language]} />
      <ListCard>
        {races
          .filter((race) => race.courseId === course.id)
          .map((race) => (
            <RaceRow
              key={race.id}
              race={race}
              isSelected={race.id === selectedRaceId}
              onPress={() => onSelect(race)}
            />
          ))}
      </ListCard>
    </Fragment>
  ));
}
