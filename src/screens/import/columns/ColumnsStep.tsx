import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import type { Column } from '@/csv/columns/listColumns';
import type { ColumnMapping } from '@/csv/columns/mapping';
import type { Table } from '@/csv/table/table';
import { useColumnMapping } from '@/hooks/columns/useColumnMapping';
import { describeMissingFields, getExcerpt } from '@/screens/import/fileMessages';

import { ColumnRow } from './ColumnRow';
import { DateOrderCard } from './DateOrderCard';
import { FieldChooser } from './FieldChooser';
import { RowCountLine, WarningLine } from './MappingStatus';

interface ColumnsStepProps {
  fileName: string;
  table: Table;
  initialMapping: ColumnMapping;
  /** Called only with a mapping that has no missing field. */
  onConfirm: (mapping: ColumnMapping) => void;
  onBack: () => void;
}

export function ColumnsStep({
  fileName,
  table,
  initialMapping,
  onConfirm,
  onBack,
}: ColumnsStepProps) {
  const { t } = useTranslation();
  const { mapping, setField, setOptions, ...details } = useColumnMapping(table, initialMapping);
  // The column outlives isOpen, so that the sheet keeps its content while it closes.
  const [chooser, setChooser] = useState<{ column: Column; isOpen: boolean } | null>(null);

  const rowNumber = table.firstRowIndex + 1;
  const headerText = mapping.hasHeader
    ? t('csvFile.columns.headerRow', { rowNumber })
    : t('csvFile.columns.noHeader');
  const dateWarning = details.lacksDateOrder ? t('csvFile.columns.dateOrderMissing') : null;
  const warning =
    details.missingFields.length > 0
      ? describeMissingFields(details.missingFields, t)
      : dateWarning;

  return (
    <>
      <ScreenHeader
        title={t('csvFile.columns.title')}
        subtitle={joinDetails([getExcerpt(fileName), headerText])}
        onBack={onBack}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {details.dateOrderQuestion && (
          <DateOrderCard
            question={details.dateOrderQuestion}
            selectedOrder={mapping.dateOrder}
            onSelect={(dateOrder) => setOptions({ dateOrder })}
          />
        )}
        <ListCard>
          {details.columns.map((column) => (
            <ColumnRow
              key={column.index}
              column={column}
              onPress={() => setChooser({ column, isOpen: true })}
            />
          ))}
        </ListCard>
        {details.blankRowCount > 0 && (
          <ListCard>
            <SwitchRow
              title={t('csvFile.columns.repeat')}
              subtitle={t('csvFile.columns.repeatHint', { count: details.blankRowCount })}
              isOn={mapping.repeatsBlankCells}
              onChange={(repeatsBlankCells) => setOptions({ repeatsBlankCells })}
            />
          </ListCard>
        )}
        {!details.isHeaderCertain && (
          <ListCard>
            <SwitchRow
              title={t('csvFile.columns.hasHeader', { rowNumber })}
              subtitle={t('csvFile.columns.hasHeaderHint')}
              isOn={mapping.hasHeader}
              onChange={(hasHeader) => setOptions({ hasHeader })}
            />
          </ListCard>
        )}
      </ScrollView>
      <ScreenFooter>
        {warning ? (
          <WarningLine message={warning} />
        ) : (
          <RowCountLine
            table={table}
            mapping={mapping}
            unassignedFields={details.unassignedFields}
          />
        )}
        <Button
          label={t('csvFile.columns.preview')}
          isDisabled={warning !== null}
          onPress={() => onConfirm(mapping)}
        />
      </ScreenFooter>
      {chooser && (
        <FieldChooser
          {...chooser}
          detectedFields={details.detectedFields}
          onSelect={(field) => setField(chooser.column.index, field)}
          onClose={() => setChooser({ ...chooser, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
