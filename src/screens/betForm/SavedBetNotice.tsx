import { useNavigation } from '@react-navigation/native';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradedRaceQuestion } from '@/components/GradedRaceQuestion';
import { FormScrollContext } from '@/components/ui/FormScrollContext';
import { joinDetails } from '@/components/ui/joinDetails';
import { Notice } from '@/components/ui/Notice';
import { type Bet, getGrossStake } from '@/domain/bet';
import { OVERSEAS_COURSE_ID, type Race } from '@/domain/race';
import { MAX_RACE_NUMBER } from '@/domain/raceIdentity';
import { useRaceChoice } from '@/hooks/races/useRaceChoice';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RootScreenProps } from '@/navigation/routes';

/** Overseas, a number alone identifies no race. */
function getNextRaceNumber({ courseId, raceNumber }: Race): number | null {
  return raceNumber !== null && raceNumber < MAX_RACE_NUMBER && courseId !== OVERSEAS_COURSE_ID
    ? raceNumber + 1
    : null;
}

/** Confirms "Save and add another", scrolls the form to itself, and offers the race after race. */
export function SavedBetNotice({ savedBet, race }: { savedBet: Bet; race: Race }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const navigation = useNavigation<RootScreenProps<'BetForm'>['navigation']>();
  const { chooseRace, question } = useRaceChoice(race.date, (nextRace) =>
    navigation.setParams({ race: nextRace }),
  );
  const scrollToField = use(FormScrollContext);
  const viewRef = useRef<View>(null);
  const betText = joinDetails([
    t(`common.betTypes.${savedBet.betType}`),
    formatYen(getGrossStake(savedBet)),
  ]);
  const raceNumber = getNextRaceNumber(race);
  const nextRaceAction =
    raceNumber === null
      ? undefined
      : {
          label: t('betForm.nextRace', { raceNumber }),
          onPress: () => chooseRace(race.courseId, raceNumber),
        };

  return (
    <View ref={viewRef} onLayout={() => viewRef.current && scrollToField?.(viewRef.current)}>
      <Notice
        tone="success"
        message={t('betForm.savedBet', { bet: betText })}
        action={nextRaceAction}
      />
      <GradedRaceQuestion question={question} />
    </View>
  );
}
