import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconBadge } from '@/components/ui/IconBadge';
import { colors, gradeColors } from '@/constants/theme';
import type { RaceDetails } from '@/domain/race';
import { isWholeDay } from '@/domain/raceReference';

/** A race's grade in its saddlecloth colour, else its number, else an icon. */
export function RaceBadge({ race }: { race: RaceDetails }) {
  if (race.grade === null && race.raceNumber === null) {
    return <IconBadge icon={isWholeDay(race) ? IconCalendarEvent : IconFlag} />;
  }
  const color = race.grade === null ? colors.text : gradeColors[race.grade];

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
