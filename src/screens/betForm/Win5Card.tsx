import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { getShortDateStyle } from '@/domain/dateFormat';
import type { Race } from '@/domain/race';
import { useToday } from '@/hooks/app/useToday';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** Replaces the race card for WIN5, which takes only the date of race. */
export function Win5Card({ race }: { race: Race }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const date = formatDate(race.date, getShortDateStyle(race.date, useToday()));

  return (
    <ListCard>
      <ListRow
        title={t('betForm.win5.title', { date })}
        subtitle={t('betForm.win5.message')}
        leading={<IconBadge icon={IconCalendar} color={colors.info} />}
        trailing={
          <TextButton
            label={t('betForm.win5.changeDate')}
            onPress={() => navigation.navigate('ChooseRace', { currentRace: race })}
          />
        }
      />
    </ListCard>
  );
}
