import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/ui/useFormatters';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

interface DayButtonProps {
  date: IsoDate;
  meetingCount: number;
  isFuture: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A day of the strip, with a dot for each course that races. A future day has no fill. */
export function DayButton({ date, meetingCount, isFuture, isSelected, onPress }: DayButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const textColor = isSelected ? colors.inverseText : undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDate(date, 'weekdayMonthDay')}, ${t('entry.chooseRace.meetingCount', { count: meetingCount })}`}
      onPress={onPress}
      style={[styles.day, isFuture && styles.future, isSelected && styles.selected]}
    >
      <AppText variant="caption" color={textColor}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="figure" color={textColor}>
        {formatDate(date, 'day')}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(meetingCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.tile,
    backgroundColor: colors.chip,
  },
  future: { borderColor: colors.border, backgroundColor: 'transparent' },
  selected: { backgroundColor: colors.selected },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE, marginBottom: 2 },
  dot: { width: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.accent },
});
