import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { hasEditableNumber } from '@/domain/gradedNumbers';
import type { Race } from '@/domain/race';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { DistanceChips } from './race/DistanceChips';
import { RaceHeading } from './race/RaceHeading';
import { RaceNumberSheet } from './race/RaceNumberSheet';

/** The race of the bet, with the controls that choose another race and that correct this one. */
export function SelectedRaceCard({ race }: { race: Race }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);

  function getEditAction() {
    if (race.source === 'custom') {
      const onPress = () => navigation.navigate('RaceForm', { date: race.date, race });
      return { label: t('entry.raceForm.editTitle'), onPress };
    }
    return hasEditableNumber(race)
      ? { label: t('entry.raceNumber.edit'), onPress: () => setIsNumberSheetOpen(true) }
      : null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RaceHeading race={race} editAction={getEditAction()} />
        <TextButton
          label={t('entry.betForm.changeRace')}
          onPress={() => navigation.navigate('ChooseRace', { currentRace: race })}
        />
      </View>
      <DistanceChips key={race.id} race={race} />
      {isNumberSheetOpen && (
        <RaceNumberSheet race={race} onClose={() => setIsNumberSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.card },
});
