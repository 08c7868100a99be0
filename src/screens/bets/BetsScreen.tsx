import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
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
          title={<SearchField onSearch={(searchText) => updateParams({ searchText })} />}
          trailing={
            <IconButton
              icon={IconX}
              label={t('bets.search.close')}
              onPress={() => updateParams({ searchText: undefined })}
            />
          }
        />
      )}
      <BetFilterBar />
      <BetList />
    </Screen>
  );
}
