import IconMapPinPlus from '@tabler/icons-react-native/IconMapPinPlus';
import IconPencilPlus from '@tabler/icons-react-native/IconPencilPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CourseSheet } from '@/components/CourseSheet';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

interface ChooseRaceActionsProps {
  onAddCourse: (courseId: string) => void;
  onEnterRace: () => void;
}

export function ChooseRaceActions({ onAddCourse, onEnterRace }: ChooseRaceActionsProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScreenFooter style={styles.footer}>
      <Button
        variant="secondary"
        size="compact"
        icon={isNarrow ? undefined : IconMapPinPlus}
        label={t('entry.chooseRace.otherCourse')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        size="compact"
        icon={isNarrow ? undefined : IconPencilPlus}
        label={t('entry.raceForm.addTitle')}
        onPress={onEnterRace}
        style={styles.button}
      />
      <CourseSheet
        isOpen={isSheetOpen}
        title={t('entry.chooseRace.otherCourse')}
        selectedCourseId={null}
        onSelect={onAddCourse}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
