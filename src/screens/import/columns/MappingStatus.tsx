import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import type { ColumnMapping } from '@/csv/columns/mapping';
import type { Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';
import { useRowCount } from '@/hooks/columns/useRowCount';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { describeInvalidRow, joinFieldLabels } from '@/screens/import/fileMessages';

const ICON_SIZE = 20;

interface StatusLineProps {
  icon: ReactNode;
  message: string;
  detail?: string;
}

function StatusLine({ icon, message, detail }: StatusLineProps) {
  useAnnouncement(message);

  return (
    <View accessible style={styles.status}>
      <View style={styles.line}>
        <View>{icon}</View>
        <AppText variant="control" style={styles.message}>
          {message}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="caption" color={colors.text} align="center" numberOfLines={2}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function WarningLine(props: Omit<StatusLineProps, 'icon'>) {
  return (
    <StatusLine icon={<IconAlertCircle size={ICON_SIZE} color={colors.warning} />} {...props} />
  );
}

interface RowCountLineProps {
  table: Table;
  mapping: ColumnMapping;
  unassignedFields: Field[];
}

/** The live count of readable rows, with the first row's error or else the unassigned fields. */
export function RowCountLine({ table, mapping, unassignedFields }: RowCountLineProps) {
  const { t } = useTranslation();
  const rowCount = useRowCount(table, mapping);

  if (rowCount === null) {
    const spinner = <ActivityIndicator aria-hidden color={colors.text} />;
    return <StatusLine icon={spinner} message={t('csvFile.columns.counting')} />;
  }
  const { readableCount, totalCount, firstInvalidRow: row } = rowCount;
  const message = t('csvFile.columns.readable', { readableCount, count: totalCount });
  if (row) {
    const reason = describeInvalidRow(row, t);
    const detail = t('csvFile.columns.firstError', { rowNumber: row.rowNumber, reason });
    return <WarningLine message={message} detail={detail} />;
  }
  if (unassignedFields.length > 0) {
    const fields = joinFieldLabels(unassignedFields, t);
    return <WarningLine message={message} detail={t('csvFile.columns.unassigned', { fields })} />;
  }
  return (
    <StatusLine
      icon={<IconCircleCheck size={ICON_SIZE} color={colors.profit} />}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  status: { gap: 2, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
