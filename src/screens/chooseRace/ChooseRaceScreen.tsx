import IconPencilPlus from '@tabler/icons-react-native/IconPencilPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DateField } from '@/components/DateField';
import { QueryContent } from '@/components/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { centerStripRange, updateStripRange } from '@/domain/dayStrip';
import type { Race } from '@/domain/race';
import { useRaceDay } from '@/hooks/useRaces';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';

import { DayStrip } from './DayStrip';
import { NoRacesCard } from './NoRacesCard';
import { RacesByCourse } from './RacesByCourse';

export function ChooseRaceScreen({ navigation, route }: RootScreenProps<'ChooseRace'>) {
  const { t } = useTranslation();
  const today = useToday();
  const currentRace = route.params?.currentRace;
  const [date, setDate] = useState(currentRace?.date ?? today);
  const [stripRange, setStripRange] = useState(() => centerStripRange(date, today));
  const raceDayQuery = useRaceDay(date);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;

  function selectDate(selectedDate: IsoDate) {
    setDate(selectedDate);
    setStripRange(updateStripRange(stripRange, selectedDate, today));
  }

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
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <DateField
          label={t('entry.chooseRace.date')}
          date={date}
          onChange={selectDate}
          trailing={
            date !== today && (
              <Chip
                label={t('entry.chooseRace.today')}
                onPress={() => selectDate(today)}
                style={styles.todayChip}
              />
            )
          }
        />
        <DayStrip dateRange={stripRange} selectedDate={date} onSelect={selectDate} />
        <QueryContent query={raceDayQuery} skeletonHeights={[140]}>
          {({ races, latestRaceDate }) =>
            races.length === 0 ? (
              <NoRacesCard date={date} latestRaceDate={latestRaceDate} onSelectDate={selectDate} />
            ) : (
              <RacesByCourse races={races} selectedRaceId={currentRace?.id} onSelect={selectRace} />
            )
          }
        </QueryContent>
        <ListCard style={styles.notListedCard}>
          <ListRow
            title={t('entry.raceForm.addTitle')}
            subtitle={t('entry.chooseRace.notListedHint')}
            leading={<IconBadge icon={IconPencilPlus} color={colors.accent} />}
            onPress={() => navigation.navigate('RaceForm', { date })}
          />
        </ListCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  todayChip: { borderRadius: 11 },
  notListedCard: { marginTop: spacing.sm, borderStyle: 'dashed', borderColor: colors.strongBorder },
});
