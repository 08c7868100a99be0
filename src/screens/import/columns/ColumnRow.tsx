import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { rowStyles } from '@/components/ui/rowStyles';
import { colors, spacing } from '@/constants/theme';
import type { Column } from '@/csv/columns/listColumns';

import { getChoiceLabel, getColumnName, getSamplesText } from './columnLabels';

export function ColumnRow({ column, onPress }: { column: Column; onPress: () => void }) {
  const { t } = useTranslation();
  const name = getColumnName(column, t);
  const label = getChoiceLabel(column.field, t);

  return (
    <View style={[rowStyles.row, styles.row]}>
      <View accessible style={rowStyles.text}>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {getSamplesText(column, t)}
        </AppText>
      </View>
      <Chip
        label={label}
        accessibilityLabel={t('csvFile.columns.choice', { column: name, field: label })}
        trailingIcon={IconChevronDown}
        maxLineCount={2}
        onPress={onPress}
        style={[styles.chip, column.field === null && styles.ignoredChip]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  chip: { maxWidth: '62%' },
  ignoredChip: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    backgroundColor: 'transparent',
  },
});
