import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { CRITERION_FIELDS, type CriterionField } from '@/domain/filterCriteria';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

import { CriterionSection } from './CriterionSection';

function FilterCriteria() {
  const [openField, setOpenField] = useState<CriterionField | null>(null);

  return (
    <View>
      {CRITERION_FIELDS.map((field) => (
        <CriterionSection
          key={field}
          field={field}
          isOpen={field === openField}
          onToggle={() => setOpenField(field === openField ? null : field)}
        />
      ))}
    </View>
  );
}

function FilterActions({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { hasCriteria, setCriteria } = useSharedFilter();

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('filter.clear')}
        isDisabled={!hasCriteria}
        onPress={() => setCriteria({})}
        style={styles.action}
      />
      <Button label={t('common.actions.done')} onPress={onDone} style={styles.action} />
    </View>
  );
}

/** Edits the shared filter. Each choice applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('filter.title')}
      onClose={onClose}
      footer={<FilterActions onDone={onClose} />}
    >
      <FilterCriteria />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
