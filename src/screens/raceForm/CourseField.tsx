import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseSheet } from '@/components/CourseSheet';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { getRacecourse } from '@/domain/masterData';
import { useLanguage } from '@/hooks/app/useLanguage';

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

  return (
    <Field label={t('entry.raceForm.course')}>
      <View style={styles.chips}>
        {shortcutIds.map((id) => (
          <Chip
            key={id}
            label={getRacecourse(id).name[language]}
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
      <CourseSheet
        isOpen={isSheetOpen}
        title={t('entry.raceForm.allCourses')}
        selectedCourseId={courseId}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
