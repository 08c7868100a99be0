import IconCalendarOff from '@tabler/icons-react-native/IconCalendarOff';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors, spacing } from '@/constants/theme';
import { type IsoDate, toLocalDate } from '@/domain/dates';
import { getCoveredYears } from '@/domain/masterData';
import { usePreviousRaceDate } from '@/hooks/races/useRaces';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface NoRacesCardProps {
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function NoRacesCard({ date, onSelectDate }: NoRacesCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const latestRaceDate = usePreviousRaceDate(date).data;
  const { firstYear, lastYear } = getCoveredYears('central');
  const year = toLocalDate(date).getFullYear();
  const reason = year < firstYear || year > lastYear ? 'outOfRange' : 'noRaces';

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`entry.chooseRace.${reason}.title`)}
        subtitle={t(`entry.chooseRace.${reason}.message`, { firstYear, lastYear })}
        leading={<IconBadge icon={IconCalendarOff} color={colors.info} />}
      />
      {latestRaceDate && (
        <Button
          size="compact"
          variant="secondary"
          label={t('entry.chooseRace.latestRaceDay', {
            date: formatDate(latestRaceDate, 'weekdayMonthDay'),
          })}
          onPress={() => onSelectDate(latestRaceDate)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.xs },
  button: { marginHorizontal: spacing.card, marginBottom: spacing.gap },
});
