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
  const { data: budget, isPending } = useBudget();
  const subtitle = budget
    ? t('budget.perMonth', { limit: formatYen(budget.limitYen) })
    : t('budget.notSet');

  return (
    <ListRow
      title={t('budget.title')}
      subtitle={isPending ? t('common.loading') : subtitle}
      leading={<IconBadge icon={IconGauge} color={colors.warning} />}
      onPress={() => navigation.navigate('Budget')}
    />
  );
}
