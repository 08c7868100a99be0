import IconGauge from '@tabler/icons-react-native/IconGauge';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useBudget } from '@/hooks/budget/useBudget';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

export function BudgetRow() {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const navigation = useRootNavigation();
  const limitYen = useBudget().data?.limitYen ?? null;

  return (
    <ListRow
      title={t('budget.title')}
      subtitle={
        limitYen === null
          ? t('budget.notSet')
          : t('budget.perMonth', { limit: formatYen(limitYen) })
      }
      leading={<IconBadge icon={IconGauge} color={colors.warning} />}
      onPress={() => navigation.navigate('Budget', { limitYen })}
    />
  );
}
