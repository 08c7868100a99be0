import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/DiscardSheet';
import { QueryContent } from '@/components/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { groupBetsByRace, type PayoutTexts } from '@/domain/settlement';
import { usePendingBets } from '@/hooks/bets/usePendingBets';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RootScreenProps } from '@/navigation/routes';

import { PendingRaceCard } from './PendingRaceCard';
import { SettleButton } from './SettleButton';
import { SettlementStatus } from './SettlementStatus';
import { type ResultsEditor, useResultsEditor } from './useResultsEditor';

const SKELETON_CARDS = [{ shape: 'rows', height: 260 }] as const;

export function ResultsScreen({ navigation }: RootScreenProps<'Results'>) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const editor = useResultsEditor();
  const pendingQuery = usePendingBets();
  const { bets = [], totals } = pendingQuery.data ?? {};
  const hasBets = bets.length > 0;
  const summary =
    totals && hasBets
      ? t('results.summary', { count: totals.betCount, stake: formatYen(totals.stakeYen) })
      : undefined;

  function closeScreen() {
    navigation.goBack();
  }

  return (
    <FormProvider {...editor.form}>
      <FormScreen
        header={
          <ScreenHeader
            title={t('results.title')}
            subtitle={summary}
            backKind="close"
            onBack={closeScreen}
          />
        }
        footer={
          <>
            <SettlementStatus editor={editor} />
            {hasBets && <SettleButton scope="all" bets={bets} onSettle={editor.submitBets} />}
            {!hasBets && pendingQuery.isSuccess && (
              <Button label={t('common.actions.done')} onPress={closeScreen} />
            )}
          </>
        }
      >
        <QueryContent query={pendingQuery} skeletonCards={SKELETON_CARDS}>
          {(data) => (
            <PendingRaces bets={data.bets} pendingCount={data.totals.betCount} editor={editor} />
          )}
        </QueryContent>
      </FormScreen>
      <UnsettledPayoutGuard bets={bets} />
    </FormProvider>
  );
}

interface PendingRacesProps {
  bets: Bet[];
  pendingCount: number;
  editor: ResultsEditor;
}

function PendingRaces({ bets, pendingCount, editor }: PendingRacesProps) {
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
          {/* With one race, the footer's button does the same. */}
          {races.length > 1 && (
            <SettleButton scope="race" bets={raceBets} onSettle={editor.submitBets} />
          )}
        </PendingRaceCard>
      ))}
      <AppText variant="caption" color={colors.text} align="center">
        {t('results.hint')}
      </AppText>
    </>
  );
}

/** Asks before the screen closes with a payout that is typed and not settled. */
function UnsettledPayoutGuard({ bets }: { bets: Bet[] }) {
  const payoutTexts = useWatch<PayoutTexts>();
  const guard = useDiscardGuard(bets.some((bet) => payoutTexts[bet.id]));

  return <DiscardSheet guard={guard} />;
}
