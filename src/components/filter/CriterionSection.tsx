import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import {
  CRITERION_VALUES,
  type CriterionField,
  type CriterionValue,
} from '@/domain/filterCriteria';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

import { useCriterionLabel } from './useCriterionLabel';

interface CriterionSectionProps {
  field: CriterionField;
  isOpen: boolean;
  onToggle: () => void;
}

/** One row of the filter sheet: the value of field, and its choices while the row is open. */
export function CriterionSection({ field, isOpen, onToggle }: CriterionSectionProps) {
  const { t } = useTranslation();
  const { criteria, setCriteria } = useSharedFilter();
  const getCriterionLabel = useCriterionLabel();
  const title = t(`filter.fields.${field}`);
  const selectedValue = criteria[field];
  const ToggleIcon = isOpen ? IconChevronUp : IconChevronDown;

  function getLabel(value: CriterionValue | undefined): string {
    return value === undefined ? t('filter.any') : getCriterionLabel(field, value);
  }

  function selectValue(value: CriterionValue | undefined) {
    setCriteria({ ...criteria, [field]: value });
    onToggle();
  }

  return (
    <View style={styles.section}>
      <Touchable
        label={`${title}: ${getLabel(selectedValue)}`}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.header}
      >
        <AppText variant="largeBody" style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant={selectedValue ? 'label' : 'body'}
          color={selectedValue ? colors.accent : colors.secondaryText}
        >
          {getLabel(selectedValue)}
        </AppText>
        <ToggleIcon size={18} color={colors.secondaryText} />
      </Touchable>
      {isOpen && (
        <View role="radiogroup" aria-label={title} style={styles.choices}>
          {[undefined, ...CRITERION_VALUES[field]].map((value) => (
            <Chip
              key={value ?? ''}
              label={getLabel(value)}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.button },
  title: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: spacing.card },
});
