import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/DiscardSheet';
import { QueryContent } from '@/components/QueryContent';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Bet } from '@/domain/bet';
import type { PayoutTexts } from '@/domain/settlement';
import { usePendingBets } from '@/hooks/bets/usePendingBets';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { RootScreenProps } from '@/navigation/routes';

import { PendingRaces } from './PendingRaces';
import { SettleButton } from './SettleButton';
import { SettlementStatus } from './SettlementStatus';
import { useResultsEditor } from './useResultsEditor';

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
            <PendingRaces
              bets={data.bets}
              pendingCount={data.totals.betCount}
              onSettle={editor.submitBets}
            />
          )}
        </QueryContent>
      </FormScreen>
      <UnsettledPayoutGuard bets={bets} />
    </FormProvider>
  );
}

/** Asks before the screen closes with a payout that is typed and not settled. */
function UnsettledPayoutGuard({ bets }: { bets: Bet[] }) {
  const payoutTexts = useWatch<PayoutTexts>();
  const guard = useDiscardGuard(bets.some((bet) => payoutTexts[bet.id]));

  return <DiscardSheet guard={guard} />;
}
