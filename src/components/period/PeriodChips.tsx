import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { isCalendarPeriod, PERIOD_KINDS, type PeriodKind } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { usePeriodLabel } from '@/hooks/bets/usePeriodLabel';

import { CustomRangeForm } from './CustomRangeForm';
import { PeriodStepper } from './PeriodStepper';

/** Selects the shared period from a row of chips. The caller shows the dates of a custom range. */
export function PeriodChips() {
  const { t } = useTranslation();
  const { period, setPeriod } = usePeriod();
  const getPeriodLabel = usePeriodLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function selectKind(kind: PeriodKind) {
    if (kind === 'custom') {
      setIsSheetOpen(true);
    } else {
      setPeriod({ kind });
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('common.period.title')} style={styles.row}>
        {PERIOD_KINDS.map((kind) =>
          isCalendarPeriod(period) && kind === period.kind ? (
            <PeriodStepper
              key={kind}
              period={period}
              isSelected
              onLabelPress={() => selectKind(kind)}
            />
          ) : (
            <Chip
              key={kind}
              label={kind === 'custom' ? t('common.period.custom') : getPeriodLabel({ kind })}
              isSelected={kind === period.kind}
              onPress={() => selectKind(kind)}
              style={styles.chip}
            />
          ),
        )}
      </View>
      <Sheet isOpen={isSheetOpen} title={t('common.period.customRange')} onClose={closeSheet}>
        <CustomRangeForm onApplied={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  chip: { flexGrow: 1, paddingHorizontal: 2 },
});
