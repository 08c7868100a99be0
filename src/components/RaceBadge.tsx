import IconFlag from '@tabler/icons-react-native/IconFlag';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconBadge } from '@/components/ui/IconBadge';
import { colors } from '@/constants/theme';
import type { Grade } from '@/domain/race';

const GRADE_COLORS: Record<Grade, string> = {
  G1: colors.grade1,
  G2: colors.grade2,
  G3: colors.grade3,
  Jpn1: colors.grade1,
  Jpn2: colors.grade2,
  Jpn3: colors.grade3,
};

/** A race's grade in its saddlecloth colour, or a flag when it has no grade. */
export function RaceBadge({ grade }: { grade: Grade | null }) {
  if (grade === null) {
    return <IconBadge icon={IconFlag} />;
  }

  return (
    <Badge color={GRADE_COLORS[grade]}>
      <AppText
        variant="caption"
        color={GRADE_COLORS[grade]}
        allowFontScaling={false}
        style={styles.grade}
      >
        {grade}
      </AppText>
    </Badge>
  );
}

const styles = StyleSheet.create({
  grade: { fontWeight: '800' },
});
