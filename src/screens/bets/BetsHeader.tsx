import IconCalendarMonth from '@tabler/icons-react-native/IconCalendarMonth';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '@/components/filter/FilterButton';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/app/useToday';
import { useBetListState } from '@/hooks/bets/useBetListState';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { SearchField } from './SearchField';

/** The title with the calendar, search and filter buttons, or the open search field. */
export function BetsHeader() {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const { dateRange } = usePeriod();
  const { searchText, calendar, updateState } = useBetListState();

  function toggleCalendar() {
    const monthDate = dateRange && dateRange.endDate < today ? dateRange.endDate : today;
    updateState({ calendar: calendar ? undefined : { monthDate } });
  }

  if (searchText !== undefined) {
    return (
      <TabHeader
        title={
          <SearchField
            onSearch={(text) => updateState({ searchText: text.trim() })}
            onClose={() => updateState({ searchText: undefined })}
          />
        }
        trailing={!isNarrow && <FilterButton />}
      />
    );
  }
  return (
    <TabHeader
      title={t('common.tabs.Bets')}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={IconCalendarMonth}
            label={t('bets.calendar.title')}
            isOn={calendar !== undefined}
            onPress={toggleCalendar}
          />
          <IconButton
            icon={IconSearch}
            label={t('bets.search.open')}
            onPress={() => updateState({ searchText: '' })}
          />
          <FilterButton />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
