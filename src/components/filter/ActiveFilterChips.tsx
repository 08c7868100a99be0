import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { applyOpacity, colors, opacities, spacing } from '@/constants/theme';
import { listActiveCriteria } from '@/domain/filterCriteria';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

import { useCriterionLabel } from './useCriterionLabel';

/**
 * A row of children, then one removable chip for each criterion of the shared filter. It wraps, so
 * that every criterion stays visible, and renders nothing when it would be empty.
 */
export function ActiveFilterChips({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { criteria, hasCriteria, setCriteria } = useSharedFilter();
  const getCriterionLabel = useCriterionLabel();

  if (!hasCriteria && !children) {
    return null;
  }
  return (
    <View style={styles.row}>
      {children}
      {listActiveCriteria(criteria).map(({ field, value }) => {
        const label = getCriterionLabel(field, value);
        return (
          <Chip
            key={field}
            label={label}
            accessibilityLabel={t('filter.remove', { label })}
            trailingIcon={IconX}
            onPress={() => setCriteria({ ...criteria, [field]: undefined })}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  chip: {
    paddingRight: 10,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, opacities.tint),
  },
});
