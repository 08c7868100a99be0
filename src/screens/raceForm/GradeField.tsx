import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { InlineLabel } from '@/components/ui/InlineLabel';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { type Grade, GRADES } from '@/domain/race';

const GRADE_OPTIONS = [null, ...GRADES];

interface GradeFieldProps {
  grade: Grade | null;
  onChange: (grade: Grade | null) => void;
}

export function GradeField({ grade, onChange }: GradeFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('entry.raceForm.grade');
  const getGradeLabel = (option: Grade | null) => option ?? t('entry.raceForm.noGrade');

  return (
    <>
      <Touchable label={`${label}: ${getGradeLabel(grade)}`} onPress={() => setIsSheetOpen(true)}>
        <FieldFrame isCompact>
          <InlineLabel label={label} />
          <AppText variant="heading" align="right" style={styles.grade}>
            {getGradeLabel(grade)}
          </AppText>
          <IconChevronDown size={20} color={colors.text} />
        </FieldFrame>
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        title={label}
        values={GRADE_OPTIONS}
        selectedValue={grade}
        getLabel={getGradeLabel}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grade: { flex: 1 },
});
