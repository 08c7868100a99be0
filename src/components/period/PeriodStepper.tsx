import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { type CalendarPeriod, stepPeriod } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import { usePeriod } from '@/hooks/bets/usePeriod';

/** How far each arrow's touch target extends over the label. */
const ARROW_OVERLAP = 17;

interface PeriodStepperProps {
  period: CalendarPeriod;
  label: string;
  /** Fits every label, so that the arrows stay in one position between steps. */
  minLabelWidth: number;
  /** When true, the label is the checked radio button of a row of chips. */
  isSelected?: boolean;
  onLabelPress: () => void;
}

/** A chip that names the shared month or year, between arrows that step it back and forward. */
export function PeriodStepper({
  period,
  label,
  minLabelWidth,
  isSelected,
  onLabelPress,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { setPeriod } = usePeriod();
  const color = isSelected ? colors.inverseText : colors.text;

  function applyStep(step: -1 | 1) {
    playSelectionHaptic();
    setPeriod(stepPeriod(period, step, today));
  }

  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      <Touchable
        label={t(`filter.previous.${period.kind}`)}
        onPress={() => applyStep(-1)}
        style={[styles.arrow, styles.previous]}
      >
        <IconChevronLeft size={16} color={color} />
      </Touchable>
      <Touchable
        role={isSelected ? 'radio' : 'button'}
        aria-checked={isSelected}
        label={isSelected ? label : `${t('common.period.title')}: ${label}`}
        onPress={onLabelPress}
        style={[styles.label, { minWidth: minLabelWidth }]}
      >
        <AppText variant="control" color={color} align="center">
          {label}
        </AppText>
      </Touchable>
      <Touchable
        label={t(`filter.next.${period.kind}`)}
        isDisabled={period.startDate === undefined}
        onPress={() => applyStep(1)}
        style={[styles.arrow, styles.next]}
      >
        <IconChevronRight size={16} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: 3 },
  arrow: { zIndex: 1, width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  previous: { marginRight: -ARROW_OVERLAP, paddingRight: ARROW_OVERLAP - 4 },
  next: { marginLeft: -ARROW_OVERLAP, paddingLeft: ARROW_OVERLAP - 4 },
});
