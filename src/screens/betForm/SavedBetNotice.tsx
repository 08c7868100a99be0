import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GradedRaceQuestion } from '@/components/GradedRaceQuestion';
import { joinDetails } from '@/components/ui/joinDetails';
import { Notice } from '@/components/ui/Notice';
import { type Bet, getGrossStake } from '@/domain/bet';
import { OVERSEAS_COURSE_ID, type Race } from '@/domain/race';
import { MAX_RACE_NUMBER } from '@/domain/raceNumber';
import { useRaceChoice } from '@/hooks/races/useRaceChoice';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RootScreenProps } from '@/navigation/routes';

import { ScrollTarget } from './ScrollTarget';

/** Overseas, a number alone identifies no race. */
function getNextRaceNumber({ courseId, raceNumber }: Race): number | null {
  return raceNumber !== null && raceNumber < MAX_RACE_NUMBER && courseId !== OVERSEAS_COURSE_ID
    ? raceNumber + 1
    : null;
}

/** Confirms "Save and add another", scrolls the form to itself, and offers the next race number. */
export function SavedBetNotice({ savedBet, race }: { savedBet: Bet; race: Race }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const navigation = useNavigation<RootScreenProps<'BetForm'>['navigation']>();
  const { chooseRace, question } = useRaceChoice(race.date, (nextRace) =>
    navigation.setParams({ race: nextRace }),
  );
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
    <ScrollTarget>
      <Notice
        tone="success"
        message={t('betForm.savedBet', { bet: betText })}
        action={nextRaceAction}
      />
      <GradedRaceQuestion question={question} />
    </ScrollTarget>
  );
}
