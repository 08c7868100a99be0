import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { AppText } from '@/components/ui/AppText';
import { DetailList } from '@/components/ui/DetailList';
import { rowStyles } from '@/components/ui/rowStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { isDistanceMissing } from '@/domain/commonDistances';
import { getShortDateStyle } from '@/domain/dateFormat';
import type { Race } from '@/domain/race';
import { getRaceLocation } from '@/domain/raceLabels';
import { useToday } from '@/hooks/app/useToday';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

interface RaceHeadingProps {
  race: Race;
  /** Makes the heading a button, marked with a pencil. */
  editAction: { label: string; onPress: () => void } | null;
}

export function RaceHeading({ race, editAction }: RaceHeadingProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const title = race.name[language];
  const details: (string | false)[] = [
    formatDate(race.date, getShortDateStyle(race.date, useToday())),
    getRaceLocation(race, language) ?? false,
    useRaceConditions(race),
    isDistanceMissing(race) && t('entry.betForm.optionalDistance'),
  ];
  const content = (
    <>
      <RaceBadge race={race} />
      <View style={rowStyles.text}>
        <View style={styles.titleLine}>
          <AppText variant={isNarrow ? 'label' : 'heading'} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {editAction && (
            <View>
              <IconPencil size={16} color={colors.secondaryText} />
            </View>
          )}
        </View>
        <DetailList details={details} />
      </View>
    </>
  );

  return editAction ? (
    <Touchable
      {...editAction}
      accessibilityValue={{ text: [title, ...details].filter(Boolean).join(', ') }}
      style={[rowStyles.row, styles.heading]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[rowStyles.row, styles.heading]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, paddingRight: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
