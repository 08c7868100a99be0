import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PeriodSelector } from '@/components/period/PeriodSelector';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { applyOpacity, colors, opacities, spacing } from '@/constants/theme';
import { BET_TYPES, type BetType } from '@/domain/bet';

import { useBetListFilter } from './useBetListFilter';

const BET_TYPE_OPTIONS = [undefined, ...BET_TYPES];

/** The filter chips. A chip is hidden while the scope overrides its field. */
export function BetFilterBar() {
  const { t } = useTranslation();
  const { params, updateParams } = useBetListFilter();
  const { scope, betType } = params;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getBetTypeLabel(option: BetType | undefined): string {
    return option ? t(`common.betTypes.${option}`) : t('bets.filters.allBetTypes');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {scope && (
        <Chip
          label={scope.label}
          accessibilityLabel={t('bets.filters.remove', { label: scope.label })}
          leadingIcon={IconFilter}
          trailingIcon={IconX}
          onPress={() => updateParams({ scope: undefined })}
          style={styles.scopeChip}
        />
      )}
      {!scope?.filter.dateRange && <PeriodSelector icon={IconCalendar} />}
      {!scope?.filter.betType && (
        <Chip
          label={getBetTypeLabel(betType)}
          accessibilityLabel={`${t('common.figures.betType')}: ${getBetTypeLabel(betType)}`}
          leadingIcon={IconTicket}
          trailingIcon={IconChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('common.figures.betType')}
        values={BET_TYPE_OPTIONS}
        selectedValue={betType}
        getLabel={getBetTypeLabel}
        onSelect={(option) => updateParams({ betType: option })}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  scopeChip: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, opacities.tint),
  },
});
