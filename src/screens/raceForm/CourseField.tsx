import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { getRacecourse, RACECOURSES } from '@/domain/masterData';
import type { Organiser } from '@/domain/race';
import { useLanguage } from '@/hooks/app/useLanguage';

const ORGANISERS = ['central', 'local'] as const;

function listCourseIds(organiser: Organiser): string[] {
  return RACECOURSES.filter((course) => course.organiser === organiser).map((course) => course.id);
}

interface CourseFieldProps {
  courseId: string;
  suggestedCourseIds: string[];
  onChange: (courseId: string) => void;
}

/** Chips for the suggested courses, and a sheet with all of them. */
export function CourseField({ courseId, suggestedCourseIds, onChange }: CourseFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shortcutIds = suggestedCourseIds.includes(courseId)
    ? suggestedCourseIds
    : [...suggestedCourseIds.slice(0, -1), courseId];

  function selectCourse(id: string) {
    onChange(id);
    setIsSheetOpen(false);
  }

  function getCourseName(id: string): string {
    return getRacecourse(id).name[language];
  }

  return (
    <Field label={t('entry.raceForm.course')}>
      <View style={styles.chips}>
        {shortcutIds.map((id) => (
          <Chip
            key={id}
            label={getCourseName(id)}
            isSelected={id === courseId}
            onPress={() => onChange(id)}
            style={styles.shortcut}
          />
        ))}
        <Chip
          label={t('entry.raceForm.all')}
          accessibilityLabel={t('entry.raceForm.allCourses')}
          trailingIcon={IconChevronDown}
          onPress={() => setIsSheetOpen(true)}
          style={styles.shortcut}
        />
      </View>
      <Sheet
        isOpen={isSheetOpen}
        title={t('entry.raceForm.allCourses')}
        onClose={() => setIsSheetOpen(false)}
      >
        {ORGANISERS.map((organiser) => (
          <Field key={organiser} label={t(`entry.raceForm.organisers.${organiser}`)}>
            <ChipGrid
              label={t(`entry.raceForm.organisers.${organiser}`)}
              values={listCourseIds(organiser)}
              selectedValue={courseId}
              getLabel={getCourseName}
              onSelect={selectCourse}
              maxColumnCount={3}
            />
          </Field>
        ))}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
