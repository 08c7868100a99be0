import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { BET_TYPES, type BetType } from '@/domain/bet';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

const BET_TYPE_OPTIONS = [undefined, ...BET_TYPES];

/** A shortcut to the bet type of the shared filter. Once one is set, its removable chip shows it. */
export function BetTypeChip() {
  const { t } = useTranslation();
  const { criteria, setCriteria } = useSharedFilter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getBetTypeLabel(option: BetType | undefined): string {
    return option ? t(`common.betTypes.${option}`) : t('filter.allBetTypes');
  }

  return (
    <>
      {criteria.betType === undefined && (
        <Chip
          label={t('filter.allBetTypes')}
          accessibilityLabel={`${t('common.figures.betType')}: ${t('filter.allBetTypes')}`}
          trailingIcon={IconChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('common.figures.betType')}
        values={BET_TYPE_OPTIONS}
        selectedValue={criteria.betType}
        getLabel={getBetTypeLabel}
        onSelect={(betType) => setCriteria({ ...criteria, betType })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
