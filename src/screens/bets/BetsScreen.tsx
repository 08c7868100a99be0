import IconCalendar from '@tabler/icons-react-native/IconCalendar';

import { ActiveFilterChips } from '@/components/filter/ActiveFilterChips';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { Screen } from '@/components/ui/Screen';
import { useBetListState } from '@/hooks/bets/useBetListState';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

import { BetsHeader } from './BetsHeader';
import { BetTypeChip } from './BetTypeChip';
import { BetCalendar } from './calendar/BetCalendar';
import { EmptyBetList } from './EmptyBetList';
import { FilteredBetList } from './FilteredBetList';

export function BetsScreen() {
  const { filter } = useSharedFilter();
  const { searchText, calendar, resetCount } = useBetListState();

  return (
    <Screen>
      <BetsHeader />
      {calendar && searchText === undefined ? (
        <>
          <ActiveFilterChips />
          <BetCalendar key={resetCount} position={calendar} />
        </>
      ) : (
        <>
          <ActiveFilterChips>
            <PeriodSelector icon={IconCalendar} />
            <BetTypeChip />
          </ActiveFilterChips>
          <FilteredBetList
            key={resetCount}
            filter={searchText ? { ...filter, searchText } : filter}
            emptyState={<EmptyBetList />}
          />
        </>
      )}
    </Screen>
  );
}
