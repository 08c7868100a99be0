import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { rowStyles } from '@/components/ui/rowStyles';
import { colors, spacing } from '@/constants/theme';
import type { InvalidRow } from '@/domain/fileRows';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { describeInvalidRow } from './fileMessages';

interface InvalidRowItemProps {
  row: InvalidRow;
  /** Given when the import has several files. */
  fileName?: string;
}

export function InvalidRowItem({ row, fileName }: InvalidRowItemProps) {
  const { t } = useTranslation();
  const { formatDate, formatYen } = useFormatters();
  const dateText = row.date && formatDate(row.date, 'compactYearMonthDay');
  const details = [dateText, row.raceText, fileName].filter(Boolean).join(' · ');

  return (
    <View accessible style={rowStyles.row}>
      <IconBadge icon={IconAlertTriangle} color={colors.loss} />
      <View style={rowStyles.text}>
        <View style={styles.titleLine}>
          <AppText variant="heading">
            {t('csvFile.rowNumber', { rowNumber: row.rowNumber })}
          </AppText>
          {row.stakeYen !== null && <AppText variant="label">{formatYen(row.stakeYen)}</AppText>}
        </View>
        {details !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {details}
          </AppText>
        )}
        <AppText variant="caption" color={colors.errorText}>
          {describeInvalidRow(row, t)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
