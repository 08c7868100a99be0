import IconCalendarQuestion from '@tabler/icons-react-native/IconCalendarQuestion';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { UnpairedDay } from '@/import/matching/applyMatches';

interface UnpairedDaysCardProps {
  days: UnpairedDay[];
  onPress: () => void;
}

export function UnpairedDaysCard({ days, onPress }: UnpairedDaysCardProps) {
  const { t } = useTranslation();
  const betIds = new Set(days.flatMap((day) => day.bets.map((bet) => bet.id)));

  return (
    <ListCard>
      <ListRow
        title={t('csv.unpaired.count', { count: betIds.size })}
        subtitle={t('csv.unpaired.hint')}
        leading={<IconBadge icon={IconCalendarQuestion} color={colors.warning} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
