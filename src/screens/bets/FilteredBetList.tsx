import type { ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import type { BetFilter } from '@/domain/bet';
import { sumTotals } from '@/domain/totals';
import { useDailyTotals } from '@/hooks/bets/useBetQueries';
import { usePagedBets } from '@/hooks/bets/usePagedBets';

import { BetList } from './BetList';
import { BetListSummary } from './BetListSummary';

const SUMMARY_SKELETON_CARD = { shape: 'figures', height: 104 } as const;
const SKELETON_CARDS = [
  SUMMARY_SKELETON_CARD,
  { shape: 'rows', height: 126 },
  { shape: 'rows', height: 190 },
  { shape: 'rows', height: 126 },
] as const;

interface FilteredBetListProps {
  filter: BetFilter;
  emptyState: ReactElement;
}

/** The bets that match filter, below their totals. */
export function FilteredBetList({ filter, emptyState }: FilteredBetListProps) {
  const pagedBets = usePagedBets(filter);
  const dailyTotalsQuery = useDailyTotals(filter);
  const hasRows = pagedBets.query.isSuccess && pagedBets.query.data.bets.length > 0;

  return (
    <BetList
      pagedBets={pagedBets}
      dailyTotals={dailyTotalsQuery.data}
      skeletonCards={SKELETON_CARDS}
      emptyState={emptyState}
      header={
        hasRows ? (
          <QueryContent query={dailyTotalsQuery} skeletonCards={[SUMMARY_SKELETON_CARD]}>
            {(dailyTotals) => <BetListSummary totals={sumTotals(dailyTotals)} />}
          </QueryContent>
        ) : null
      }
    />
  );
}
