import IconFilter from '@tabler/icons-react-native/IconFilter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii } from '@/constants/theme';
import { listActiveCriteria } from '@/domain/filterCriteria';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

import { FilterSheet } from './FilterSheet';

/** Opens the sheet of the shared filter. A dot marks that a criterion is set. */
export function FilterButton({ shape = 'icon' }: { shape?: 'icon' | 'chip' }) {
  const { t } = useTranslation();
  const { criteria, hasCriteria } = useSharedFilter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const label = hasCriteria
    ? t('filter.titleWithCount', { count: listActiveCriteria(criteria).length })
    : t('filter.title');

  return (
    <View>
      {shape === 'icon' ? (
        <IconButton icon={IconFilter} label={label} onPress={openSheet} />
      ) : (
        <Chip
          label={t('filter.title')}
          accessibilityLabel={label}
          leadingIcon={IconFilter}
          onPress={openSheet}
        />
      )}
      {hasCriteria && <View style={styles.dot} />}
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
