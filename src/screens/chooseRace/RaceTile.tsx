import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, gradeColors, radii } from '@/constants/theme';
import type { Grade, RaceDetails } from '@/domain/race';
import { formatRaceLabel } from '@/domain/raceLabels';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';

const MARK_SIZE = 6;

interface RaceTileProps {
  race: RaceDetails;
  betCount: number;
  /** The grade of an unnumbered master race that this race may be. */
  possibleGrade: Grade | null;
  isSelected: boolean;
  onPress: () => void;
}

/** A race's number over its grade or its surface and distance. A dot marks the user's bets. */
export function RaceTile({ race, betCount, possibleGrade, isSelected, onPress }: RaceTileProps) {
  const { t } = useTranslation();
  const { surface, distanceM } = race;
  const grade = race.grade ?? possibleGrade;
  const gradeText = race.grade ?? (possibleGrade && `${possibleGrade}?`);
  const surfaceText = surface === null ? '' : t(`entry.race.surfaceInitials.${surface}`);
  const caption = gradeText ?? `${surfaceText}${distanceM ?? ''}`;
  const captionColor = grade === null ? colors.secondaryText : gradeColors[grade];
  const label = [
    formatRaceLabel(race, useLanguage()),
    useRaceConditions(race),
    betCount > 0 && t('entry.race.loggedBetCount', { count: betCount }),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.tile, isSelected && styles.selected]}>
        <AppText variant="label" color={isSelected ? colors.inverseText : colors.text}>
          {`${race.raceNumber}R`}
        </AppText>
        {caption !== '' && (
          <AppText
            variant="tabLabel"
            color={isSelected ? colors.inverseText : captionColor}
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
        {betCount > 0 && <View style={styles.mark} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The gap between tiles belongs to their touch targets, so that six fit on the smallest phone.
  target: { flex: 1, padding: 2 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 46,
    borderRadius: 12,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.selected },
  caption: { letterSpacing: -0.5 },
  mark: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
