import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/DateField';
import { Button } from '@/components/ui/Button';
import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
  setRangeBound,
} from '@/domain/customRange';
import { useToday } from '@/hooks/app/useToday';
import { usePeriod } from '@/hooks/bets/usePeriod';

const RANGE_BOUNDS = ['startDate', 'endDate'] as const;

/** Edits a date range, and makes it the shared period on Apply. */
export function CustomRangeForm({ onApplied }: { onApplied: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { period, setPeriod } = usePeriod();
  const [dateRange, setDateRange] = useState(
    period.kind === 'custom' ? period.dateRange : getPresetRange('lastWeek', today),
  );

  function applyRange() {
    setPeriod({ kind: 'custom', dateRange });
    onApplied();
  }

  return (
    <View style={styles.form}>
      <ChipGrid
        label={t('common.period.presets')}
        values={RANGE_PRESETS}
        selectedValue={findRangePreset(dateRange, today)}
        getLabel={(preset) => t(`common.period.${preset}`)}
        onSelect={(preset) => setDateRange(getPresetRange(preset, today))}
        maxColumnCount={RANGE_PRESETS.length}
      />
      {RANGE_BOUNDS.map((bound) => (
        <Field key={bound} label={t(`common.period.${bound}`)}>
          <DateField
            isInline
            label={t(`common.period.${bound}`)}
            date={dateRange[bound]}
            onChange={(date) => setDateRange(setRangeBound(dateRange, bound, date))}
          />
        </Field>
      ))}
      <Button label={t('common.period.apply')} onPress={applyRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.card, paddingTop: spacing.sm },
});
