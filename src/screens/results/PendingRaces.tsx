import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { groupBetsByRace } from '@/domain/settlement';

import { PendingRaceCard } from './PendingRaceCard';
import { SettleButton } from './SettleButton';

interface PendingRacesProps {
  bets: Bet[];
  /** Can exceed bets.length, as bets holds only the latest pending bets. */
  pendingCount: number;
  onSettle: (bets: Bet[]) => void;
}

export function PendingRaces({ bets, pendingCount, onSettle }: PendingRacesProps) {
  const { t } = useTranslation();
  const races = groupBetsByRace(bets);

  if (races.length === 0) {
    return (
      <EmptyState
        icon={IconCircleCheck}
        color={colors.profit}
        title={t('results.nothingPending.title')}
        message={t('results.nothingPending.message')}
      />
    );
  }

  return (
    <>
      {pendingCount > bets.length && (
        <Notice tone="info" message={t('results.latestOnly', { count: bets.length })} />
      )}
      {races.map(({ race, bets: raceBets }) => (
        <PendingRaceCard key={race.id} race={race} bets={raceBets}>
          {/* With one race, the footer's button settles the same bets. */}
          {races.length > 1 && <SettleButton scope="race" bets={raceBets} onSettle={onSettle} />}
        </PendingRaceCard>
      ))}
      <AppText variant="caption" color={colors.text} align="center">
        {t('results.hint')}
      </AppText>
    </>
  );
}
