import type { Icon } from '@tabler/icons-react-native';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { isCalendarPeriod, PERIOD_KINDS, type PeriodKind } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { usePeriodLabel } from '@/hooks/bets/usePeriodLabel';

import { CustomRangeForm } from './CustomRangeForm';
import { PeriodStepper } from './PeriodStepper';

const STEPPER_LABEL_WIDTH = 80;

/** A chip that shows the shared period and opens a sheet to change it. A month or year steps. */
export function PeriodSelector({ icon }: { icon?: Icon }) {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const { period, setPeriod } = usePeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isEditingRange, setIsEditingRange] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const label = getPeriodLabel(period);
  // No option names an earlier month or year.
  const selectedKind = isCalendarPeriod(period) && period.startDate ? null : period.kind;

  function openSheet() {
    setIsEditingRange(false);
    setIsSheetOpen(true);
  }

  function selectKind(kind: PeriodKind) {
    if (kind === 'custom') {
      setIsEditingRange(true);
      return;
    }
    setPeriod({ kind });
    closeSheet();
  }

  return (
    <>
      {isCalendarPeriod(period) ? (
        <PeriodStepper
          period={period}
          label={label}
          minLabelWidth={STEPPER_LABEL_WIDTH}
          onLabelPress={openSheet}
        />
      ) : (
        <Chip
          label={label}
          accessibilityLabel={`${t('common.period.title')}: ${label}`}
          leadingIcon={icon}
          trailingIcon={IconChevronDown}
          maxLineCount={2}
          onPress={openSheet}
          style={styles.chip}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t(isEditingRange ? 'common.period.customRange' : 'common.period.title')}
        onClose={closeSheet}
      >
        {isEditingRange ? (
          <CustomRangeForm onApplied={closeSheet} />
        ) : (
          <OptionList
            values={PERIOD_KINDS}
            selectedValue={selectedKind}
            getLabel={(kind) =>
              kind === 'custom' ? t('common.period.customRange') : getPeriodLabel({ kind })
            }
            onSelect={selectKind}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
