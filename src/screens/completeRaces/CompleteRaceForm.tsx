import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DistanceField } from '@/components/DistanceField';
import { RaceBadge } from '@/components/RaceBadge';
import { SurfaceField } from '@/components/SurfaceField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors, spacing } from '@/constants/theme';
import type { RaceWithBetCount } from '@/database/raceQueries';
import { getRacecourse } from '@/domain/masterData';
import type { Surface } from '@/domain/race';
import { parseDistance } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface CompleteRaceFormProps {
  race: RaceWithBetCount;
  header: ReactNode;
  /** The result of the previous save. It replaces the hint. */
  notice: ReactNode;
  onComplete: (surface: Surface, distanceM: number) => void;
  onSkip: () => void;
}

/** Saves as soon as a tap completes both values. Only a typed distance needs the Save button. */
export function CompleteRaceForm({
  race,
  header,
  notice,
  onComplete,
  onSkip,
}: CompleteRaceFormProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const [surface, setSurface] = useState(race.surface);
  const [distanceText, setDistanceText] = useState('');
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const parsedDistance = parseDistance(distanceText);
  const distanceM = parsedDistance.isValid ? parsedDistance.value : null;
  const raceDetails = [
    formatDate(race.date, 'yearMonthDay'),
    getRacecourse(race.courseId).name[language],
    t('common.betCount', { count: race.betCount }),
  ];

  function saveIfComplete(nextSurface: Surface | null, nextDistanceM: number | null) {
    if (nextSurface !== null && nextDistanceM !== null) {
      onComplete(nextSurface, nextDistanceM);
    }
  }

  function selectSurface(nextSurface: Surface) {
    setSurface(nextSurface);
    saveIfComplete(nextSurface, distanceM);
  }

  function submitForm() {
    setHasPressedSave(true);
    saveIfComplete(surface, distanceM);
  }

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {notice ?? (
            <AppText variant="caption" color={colors.text} align="center">
              {t('analysis.completeRaces.hint')}
            </AppText>
          )}
          <View style={styles.actions}>
            <Button
              label={t('analysis.completeRaces.skip')}
              variant="secondary"
              onPress={onSkip}
              style={styles.action}
            />
            <Button label={t('common.actions.save')} onPress={submitForm} style={styles.action} />
          </View>
        </>
      }
    >
      <ListCard>
        <ListRow
          title={race.name[language]}
          subtitle={joinDetails(raceDetails)}
          leading={<RaceBadge race={race} />}
        />
      </ListCard>
      <SurfaceField
        surface={surface}
        onChange={selectSurface}
        isInvalid={hasPressedSave && surface === null}
      />
      <DistanceField
        courseId={race.courseId}
        surface={surface}
        text={distanceText}
        onChangeText={setDistanceText}
        onShortcutPress={(shortcutDistanceM) => saveIfComplete(surface, shortcutDistanceM)}
        isInvalid={hasPressedSave && distanceM === null}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
