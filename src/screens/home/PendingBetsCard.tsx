import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { applyOpacity, colors } from '@/constants/theme';
import type { BetTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

/** The pending bets of any date. It opens Results. */
export function PendingBetsCard({ totals }: { totals: BetTotals }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const navigation = useRootNavigation();

  return (
    <ListCard style={styles.card}>
      <ListRow
        title={t('home.pending.title', { count: totals.betCount })}
        subtitle={t('home.pending.message', { stake: formatYen(totals.stakeYen) })}
        leading={<IconBadge icon={IconHourglass} color={colors.warning} />}
        onPress={() => navigation.navigate('Results')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: applyOpacity(colors.warning, 0.55) },
});
