import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { getRacecourse, RACECOURSES } from '@/domain/masterData';
import type { Racecourse } from '@/domain/race';
import { hasNumberedRaces } from '@/domain/raceDay';
import { useLanguage } from '@/hooks/app/useLanguage';

const GROUPS = ['central', 'local', 'elsewhere'] as const;

function getGroup({ id, organiser }: Racecourse): (typeof GROUPS)[number] {
  return organiser !== null && hasNumberedRaces(id) ? organiser : 'elsewhere';
}

interface CourseSheetProps extends Omit<SheetProps, 'children'> {
  selectedCourseId: string | null;
  onSelect: (courseId: string) => void;
}

/** Offers every course, and closes on a selection. */
export function CourseSheet({ selectedCourseId, onSelect, ...sheetProps }: CourseSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function selectCourse(courseId: string) {
    sheetProps.onClose();
    onSelect(courseId);
  }

  return (
    <Sheet {...sheetProps}>
      {GROUPS.map((group) => (
        <Field key={group} label={t(`entry.courseGroups.${group}`)}>
          <ChipGrid
            label={t(`entry.courseGroups.${group}`)}
            values={RACECOURSES.filter((course) => getGroup(course) === group).map(({ id }) => id)}
            selectedValue={selectedCourseId}
            getLabel={(courseId) => getRacecourse(courseId).name[language]}
            onSelect={selectCourse}
            maxColumnCount={language === 'ja' ? 5 : 4}
          />
        </Field>
      ))}
    </Sheet>
  );
}
