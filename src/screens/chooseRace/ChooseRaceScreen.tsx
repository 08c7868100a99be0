import IconPencilPlus from '@tabler/icons-react-native/IconPencilPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DateField } from '@/components/DateField';
import { QueryContent } from '@/components/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import type { Race } from '@/domain/race';
import { useToday } from '@/hooks/app/useToday';
import { useEntryDate } from '@/hooks/bets/useEntryDate';
import { useRaceDay } from '@/hooks/races/useRaces';
import type { RootScreenProps } from '@/navigation/routes';

import { DayStrip } from './DayStrip';
import { NoRacesCard } from './NoRacesCard';
import { RacesByCourse } from './RacesByCourse';

export function ChooseRaceScreen({ navigation, route }: RootScreenProps<'ChooseRace'>) {
  const { t } = useTranslation();
  const today = useToday();
  const currentRace = route.params?.currentRace;
  const { getEntryDate } = useEntryDate();
  const [selectedDate, setSelectedDate] = useState(() => currentRace?.date ?? getEntryDate());
  // With no selection, the date advances with today.
  const date = selectedDate ?? today;
  const raceDayQuery = useRaceDay(date);

  function selectRace(race: Race) {
    // Returns to the bet form when one is open, and opens one otherwise.
    navigation.navigate('BetForm', { race }, { pop: true, merge: true });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('entry.chooseRace.title')}
        backKind={currentRace ? 'back' : 'close'}
        onBack={() => navigation.goBack()}
        trailing={
          !currentRace && <AppText variant="caption">{t('entry.step', { step: 1 })}</AppText>
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <DateField
          label={t('entry.chooseRace.date')}
          date={date}
          onChange={setSelectedDate}
          trailing={
            date !== today && (
              <Chip
                label={t('entry.chooseRace.today')}
                onPress={() => setSelectedDate(undefined)}
                style={styles.todayChip}
              />
            )
          }
        />
        <DayStrip selectedDate={date} onSelect={setSelectedDate} />
        <QueryContent query={raceDayQuery} skeletonCards={[{ shape: 'rows', height: 140 }]}>
          {({ races, latestRaceDate }) =>
            races.length === 0 ? (
              <NoRacesCard
                date={date}
                latestRaceDate={latestRaceDate}
                onSelectDate={setSelectedDate}
              />
            ) : (
              <RacesByCourse races={races} selectedRaceId={currentRace?.id} onSelect={selectRace} />
            )
          }
        </QueryContent>
      </ScrollView>
      <ScreenFooter>
        <ListCard style={styles.notListedCard}>
          <ListRow
            title={t('entry.raceForm.addTitle')}
            subtitle={t('entry.chooseRace.notListedHint')}
            leading={<IconBadge icon={IconPencilPlus} color={colors.accent} />}
            onPress={() => navigation.navigate('RaceForm', { date })}
          />
        </ListCard>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The footer follows a short list directly, and stays on screen below a long one.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  todayChip: { borderRadius: 11 },
  notListedCard: { borderStyle: 'dashed', borderColor: colors.strongBorder },
});
