import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field as FormField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { colors, spacing } from '@/constants/theme';
import type { Column } from '@/csv/columns/listColumns';
import type { Field } from '@/domain/fileRows';

import { getChoiceLabel, getColumnName, getSamplesText } from './columnLabels';

interface FieldChooserProps {
  isOpen: boolean;
  column: Column;
  detectedFields: readonly (Field | null)[];
  onSelect: (field: Field | null) => void;
  onClose: () => void;
}

const FIELD_GROUPS = [
  { name: 'required', fields: ['date', 'stake', 'payout', 'profit'] },
  {
    name: 'race',
    fields: [
      'course',
      'raceName',
      'raceNumber',
      'surface',
      'distance',
      'grade',
      'raceClass',
      'weekday',
    ],
  },
  {
    name: 'bet',
    fields: [
      'betType',
      'selection',
      'refund',
      'status',
      'refundedStake',
      'payoutOrRefund',
      'outcome',
      'dividend',
    ],
  },
] as const;

/** These are offered only for a file whose headers name them, such as JRA's or an export. */
const DETECTED_ONLY_FIELDS: (Field | null)[] = [
  'raceClass',
  'weekday',
  'refundedStake',
  'payoutOrRefund',
  'outcome',
  'dividend',
];

export function FieldChooser({
  isOpen,
  column,
  detectedFields,
  onSelect,
  onClose,
}: FieldChooserProps) {
  const { t } = useTranslation();
  const title = t('csvFile.columns.chooserTitle', { column: getColumnName(column, t) });
  const isOffered = (field: Field | null) =>
    !DETECTED_ONLY_FIELDS.includes(field) || detectedFields.includes(field);

  function selectField(field: Field | null) {
    onSelect(field);
    onClose();
  }

  function renderChips(fields: readonly (Field | null)[]) {
    return (
      <View role="radiogroup" style={styles.chips}>
        {fields.filter(isOffered).map((field) => (
          <Chip
            key={field}
            label={getChoiceLabel(field, t)}
            isSelected={field === column.field}
            onPress={() => selectField(field)}
            style={styles.chip}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color={colors.secondaryText} numberOfLines={2}>
        {getSamplesText(column, t)}
      </AppText>
      {renderChips([null, 'note'])}
      {FIELD_GROUPS.map(({ name, fields }) => (
        <FormField
          key={name}
          label={t(`csvFile.columns.groups.${name}`)}
          hint={name === 'required' ? t('csvFile.columns.requiredHint') : undefined}
        >
          {renderChips(fields)}
        </FormField>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
