import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { sizes, spacing } from '@/constants/theme';
import { isCalendarPeriod, PERIOD_KINDS, type PeriodKind } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { usePeriodLabel } from '@/hooks/bets/usePeriodLabel';

import { CustomRangeForm } from './CustomRangeForm';
import { PeriodStepper } from './PeriodStepper';

const STEPPER_LABEL_WIDTHS = { month: 68, year: sizes.touchTarget };

/** Selects the shared period from a row of chips. The caller shows the dates of a custom range. */
export function PeriodChips() {
  const { t } = useTranslation();
  const today = useToday();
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
              // The name of the current month or year is shorter than "This month" or "This year".
              label={getPeriodLabel({ ...period, startDate: period.startDate ?? today })}
              minLabelWidth={STEPPER_LABEL_WIDTHS[period.kind]}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
