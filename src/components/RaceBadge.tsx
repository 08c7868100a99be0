import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconBadge } from '@/components/ui/IconBadge';
import { colors } from '@/constants/theme';
import type { Grade, RaceDetails } from '@/domain/race';
import { isWholeDay } from '@/domain/raceIdentity';

export const GRADE_COLORS: Record<Grade, string> = {
  G1: colors.grade1,
  G2: colors.grade2,
  G3: colors.grade3,
  Jpn1: colors.grade1,
  Jpn2: colors.grade2,
  Jpn3: colors.grade3,
};

/** A race's grade in its saddlecloth colour, else its number, else an icon. */
export function RaceBadge({ race }: { race: RaceDetails }) {
  if (race.grade === null && race.raceNumber === null) {
    return <IconBadge icon={isWholeDay(race) ? IconCalendarEvent : IconFlag} />;
  }
  const color = race.grade === null ? colors.text : GRADE_COLORS[race.grade];

  return (
    <Badge color={color}>
      <AppText variant="caption" color={color} allowFontScaling={false} style={styles.text}>
        {race.grade ?? `${race.raceNumber}R`}
      </AppText>
    </Badge>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '800' },
});
