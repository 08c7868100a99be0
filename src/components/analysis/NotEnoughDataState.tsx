import type { Icon } from '@tabler/icons-react-native';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';

import { ShowAllTimeButton } from '@/components/period/ShowAllTimeButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** Says why a report is empty, and offers to widen the period and the filter. */
export function NotEnoughDataState({ icon }: { icon: Icon }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { criteria, hasCriteria, setCriteria } = useSharedFilter();

  function getMessage(): string {
    if (criteria.result === 'refunded') {
      return t('analysis.empty.refunded');
    }
    return t(hasCriteria ? 'analysis.empty.noMatch' : 'analysis.empty.message');
  }

  return (
    <EmptyState icon={icon} title={t('analysis.empty.title')} message={getMessage()}>
      {hasCriteria ? (
        <Button label={t('filter.clear')} onPress={() => setCriteria({})} />
      ) : (
        <Button
          label={t('common.actions.addBet')}
          icon={IconPlus}
          onPress={() => navigation.navigate('ChooseRace')}
        />
      )}
      <ShowAllTimeButton />
    </EmptyState>
  );
}
