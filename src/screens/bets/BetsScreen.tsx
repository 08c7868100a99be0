import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

import { BetFilterBar } from './BetFilterBar';
import { BetList } from './BetList';
import { SearchField } from './SearchField';
import { useBetListFilter } from './useBetListFilter';

export function BetsScreen() {
  const { t } = useTranslation();
  const { params, updateParams } = useBetListFilter();

  return (
    <Screen>
      {params.searchText === undefined ? (
        <TabHeader
          title={t('common.tabs.Bets')}
          trailing={
            <IconButton
              icon={IconSearch}
              label={t('bets.search.open')}
              onPress={() => updateParams({ searchText: '' })}
            />
          }
        />
      ) : (
        <TabHeader
          title={
            <SearchField
              onSearch={(searchText) => updateParams({ searchText })}
              onClose={() => updateParams({ searchText: undefined })}
            />
          }
        />
      )}
      <BetFilterBar />
      <BetList />
    </Screen>
  );
}
