import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RaceBadge } from '@/components/RaceBadge';
import { AppText } from '@/components/ui/AppText';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { getShortDateStyle } from '@/domain/dateFormat';
import { getRacecourse } from '@/domain/masterData';
import type { Race } from '@/domain/race';
import { useToday } from '@/hooks/app/useToday';
import { useRaceConditions } from '@/hooks/races/useRaceConditions';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** The race of the bet, with links to choose another race and to correct a custom race. */
export function SelectedRaceCard({ race }: { race: Race }) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const conditions = useRaceConditions(race);
  const dateText = formatDate(race.date, getShortDateStyle(race.date, useToday()));
  const courseName = getRacecourse(race.courseId).name[language];

  return (
    <ListCard>
      <ListRow
        title={race.name[language]}
        subtitle={joinDetails([dateText, courseName, conditions])}
        leading={<RaceBadge race={race} />}
        trailing={
          <TextButton
            label={t('entry.betForm.changeRace')}
            onPress={() => navigation.navigate('ChooseRace', { currentRace: race })}
          />
        }
      />
      {race.source === 'custom' && (
        <Touchable
          label={t('entry.raceForm.editTitle')}
          onPress={() => navigation.navigate('RaceForm', { date: race.date, race })}
          style={styles.editButton}
        >
          <IconPencil size={16} color={colors.secondaryText} />
          <AppText variant="control">{t('entry.raceForm.editTitle')}</AppText>
        </Touchable>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
